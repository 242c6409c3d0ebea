import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAway = () => ['inactive', 'background'].includes(AppState.currentState);

/**
 * Guards the screen while mounted, and says when a secret must not be drawn.
 * @returns {{ isCovered: boolean, guardFailed: boolean, showAnyway: () => void }}
 */
export function useSecretCover() {
  const { screenGuard } = useServices();
  const [guard, setGuard] = useState('rising');
  // iOS blurs only as the app leaves, which misses a secret that arrives once it has left.
  const away = useSyncExternalStore(subscribeToAppState, isAway);

  useEffect(() => {
    const raised = screenGuard.raise().then(
      () => setGuard('raised'),
      () => setGuard('failed'),
    );
    return () => {
      raised.then(() => screenGuard.lower());
    };
  }, [screenGuard]);

  return {
    isCovered: away || guard === 'rising' || guard === 'failed',
    guardFailed: guard === 'failed',
    showAnyway: () => setGuard('waived'),
  };
}
