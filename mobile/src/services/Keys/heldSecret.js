import { useSyncExternalStore } from 'react';

// The one place where a new key's secret is kept, from the server's answer until Done.
let secret = null;
const listeners = new Set();

export function holdSecret(value) {
  secret = value;
  listeners.forEach((listener) => listener());
}

export const dropSecret = () => holdSecret(null);

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useHeldSecret = () => useSyncExternalStore(subscribe, () => secret);

export const useHoldsSecret = () => useSyncExternalStore(subscribe, () => secret !== null);
