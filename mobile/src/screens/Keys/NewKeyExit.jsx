import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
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

  function leave() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  if (!heldAction) return null;
  const question = unsettled ? 'leave.unsettled' : 'leave.unsent';
  return (
    <Dialog
      title={t(`${question}.title`)}
      message={t(`${question}.message`)}
      confirm={{ variant: 'dangerTint', label: t(`${question}.confirm`), onPress: leave }}
      cancelLabel={t('leave.stay')}
      onCancel={() => setHeldAction(null)}
    />
  );
}
