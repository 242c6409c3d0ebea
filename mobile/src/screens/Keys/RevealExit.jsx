import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { LeaveDialog } from '../../components/LeaveDialog';
import { ROUTES } from '../../constants/routes';
import { dropSecret, useHoldsSecret } from '../../services/Keys/heldSecret';

/** Keeps the reveal open while the secret is held, asks on any Back, and leaves once the secret is dropped. */
export function RevealExit({ isSignedIn }) {
  const navigation = useNavigation();
  const holdsSecret = useHoldsSecret();
  const [isAsking, setAsking] = useState(false);

  usePreventRemove(holdsSecret, () => setAsking(true));

  // With the session gone no screen lies under this one, and Android's Back would close the app.
  useEffect(() => {
    if (isSignedIn) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setAsking(true);
      return true;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  useEffect(() => {
    if (holdsSecret) return;
    if (isSignedIn) navigation.popTo(ROUTES.Tabs, { screen: ROUTES.Keys });
    else navigation.replace(ROUTES.SignIn);
  }, [navigation, holdsSecret, isSignedIn]);

  // However the screen goes, the secret goes with it.
  useEffect(() => dropSecret, []);

  if (!isAsking || !holdsSecret) return null;
  return <LeaveDialog question="keys:reveal.back" onLeave={dropSecret} onClose={() => setAsking(false)} />;
}
