import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE = {
  reachabilityMethod: 'GET',
  // Any answer will do: a server in trouble is not a phone that is offline.
  reachabilityTest: async () => true,
  reachabilityShortTimeout: 16_000,
  // Rare, since a failed call prompts a probe of its own.
  reachabilityLongTimeout: 30 * 60_000,
  useNativeReachability: false,
};

/** Unknown, which netinfo gives as null, is not offline. */
const reportConnection = ({ isConnected, isInternetReachable }) =>
  onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);

/**
 * Tells React Query whether the app is in front and whether the server can be reached.
 * @returns {() => void} stops watching
 */
export function watchConnectivity(baseUrl) {
  let stopListening = null;

  // Configuring netinfo anew is the only way to stop its probe's timer.
  function setProbing(probing) {
    if (probing === Boolean(stopListening)) return;
    stopListening?.();
    NetInfo.configure({
      ...PROBE,
      reachabilityUrl: `${baseUrl}/health`,
      reachabilityShouldRun: () => probing,
    });
    stopListening = probing ? NetInfo.addEventListener(reportConnection) : null;
  }

  function followAppState(state) {
    const inFront = state !== 'background';
    setProbing(inFront);
    focusManager.setFocused(inFront);
  }

  followAppState(AppState.currentState);
  const appState = AppState.addEventListener('change', followAppState);
  return () => {
    appState.remove();
    setProbing(false);
  };
}

export function recheckConnection() {
  if (onlineManager.isOnline()) NetInfo.refresh();
}

const subscribe = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
