import { useCallback, useSyncExternalStore } from 'react';

// The server's time comes in whole seconds and arrives late, so a smaller difference says nothing.
const TOLERANCE_MS = 3000;

let offsetMs = 0;
const listeners = new Set();

/** A moment that the device's clock gave, by the server's. They are the same until the server has answered. */
export const toServerTime = (deviceMs) => deviceMs + offsetMs;

export const serverNow = () => toServerTime(Date.now());

export function syncClock(serverMs) {
  if (Math.abs(serverMs - serverNow()) < TOLERANCE_MS) return;
  offsetMs = serverMs - Date.now();
  listeners.forEach((listener) => listener());
}

function subscribeToSteps(stepMs, onStep) {
  let timer;
  function step() {
    clearTimeout(timer);
    timer = setTimeout(step, stepMs - (serverNow() % stepMs));
    onStep();
  }
  step();
  listeners.add(step);
  return () => {
    clearTimeout(timer);
    listeners.delete(step);
  };
}

/** `serverNow()` rounded down to `stepMs`. The component renders again at each step. */
export function useNow(stepMs = 10_000) {
  const subscribe = useCallback((onStep) => subscribeToSteps(stepMs, onStep), [stepMs]);
  return useSyncExternalStore(subscribe, () => Math.floor(serverNow() / stepMs) * stepMs);
}
