import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE = {
  reachabilityMethod: 'GET',
  // Any answer will do: a server in trouble is not a phone that is offline.
  reachabilityTest: async () => true,
  reachabilityShortTimeout: 16_000,
  // netinfo repeats a good probe too, and has no setting for never.
  reachabilityLongTimeout: 30 * 60_000,
  useNativeReachability: false,
};

// The server is probed only from a failed call until it answers again, so an idle app asks for nothing.
let inDoubt = false;
let backgroundPaused = false;

/** Unknown, which netinfo gives as null, is not offline. */
function reportConnection({ isConnected, isInternetReachable }) {
  if (isInternetReachable) inDoubt = false;
  const probeFailed = inDoubt && isInternetReachable === false;
  onlineManager.setOnline(isConnected !== false && !probeFailed);
}

/**
 * Tells React Query whether the app is in front and whether the server can be reached.
 * @returns {() => void} stops watching
 */
export function watchConnectivity(baseUrl) {
  let stopListening = null;

  // Configuring netinfo anew is the only way to stop its probe's timer.
  function setListening(listening) {
    if (listening === Boolean(stopListening)) return;
    stopListening?.();
    NetInfo.configure({
      ...PROBE,
      reachabilityUrl: `${baseUrl}/health`,
      reachabilityShouldRun: () => listening && inDoubt,
    });
    stopListening = listening ? NetInfo.addEventListener(reportConnection) : null;
  }

  function followAppState(state) {
    const inFront = state !== 'background';
    setListening(inFront);
    focusManager.setFocused(inFront);
  }

  followAppState(AppState.currentState);
  const appState = AppState.addEventListener('change', followAppState);
  return () => {
    appState.remove();
    setListening(false);
  };
}

export function doubtConnection() {
  if (backgroundPaused || !onlineManager.isOnline()) return;
  inDoubt = true;
  NetInfo.refresh();
}

export function confirmConnection() {
  inDoubt = false;
  onlineManager.setOnline(true);
}

/**
 * For a screen during which the app must ask for nothing.
 * @returns {() => void} allows them again
 */
export function pauseBackgroundCalls() {
  backgroundPaused = true;
  inDoubt = false;
  // With no doubt left, this cancels a probe that is due and starts none.
  NetInfo.refresh();
  return () => {
    backgroundPaused = false;
  };
}

export const mayCallUnasked = () => !backgroundPaused && onlineManager.isOnline() && focusManager.isFocused();

const subscribe = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
