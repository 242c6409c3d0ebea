import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveDialog } from '../../components/LeaveDialog';
import { ROUTES } from '../../constants/routes';
import { showToast } from '../../utils/toast';

/** Every way off the New key form: on to the secret, or back, which waits for a call and asks before a loss. */
export function NewKeyExit({ creation, hasText }) {
  const { t } = useTranslation('keys');
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const { running, unsettled, newKey, gaveUp } = creation;

  usePreventRemove(!newKey && !gaveUp && (hasText || Boolean(unsettled)), ({ data }) => {
    if (running) showToast(t('leave.wait'), { tone: 'neutral' });
    else setHeldAction(data.action);
  });

  // After the render that lifts the hold above.
  useEffect(() => {
    if (newKey) navigation.replace(ROUTES.KeyReveal, { name: newKey.name, permission: newKey.permission });
    else if (gaveUp) navigation.goBack();
  }, [navigation, newKey, gaveUp]);

  if (!heldAction) return null;
  return (
    <LeaveDialog
      question={unsettled ? 'keys:leave.unsettled' : 'keys:leave.unsent'}
      onLeave={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
