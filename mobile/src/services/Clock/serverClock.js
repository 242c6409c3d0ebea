import { useCallback, useSyncExternalStore } from 'react';

// The server's time comes in whole seconds and arrives late, so a smaller difference says nothing.
const TOLERANCE_MS = 3000;

let offsetMs = 0;
const listeners = new Set();

/** The time in milliseconds by the server's clock, or by the device's until the server has answered. */
export const serverNow = () => Date.now() + offsetMs;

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
