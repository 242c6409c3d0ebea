import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';

/** Asks before going back would lose a typed name. */
export function DiscardQuestion({ hasText }) {
  const { t } = useTranslation('domains');
  const navigation = useNavigation();
  const [wayBack, setWayBack] = useState(null);

  usePreventRemove(hasText, ({ data: { action } }) => {
    // The added domain's screen replaces the form.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setWayBack(action);
  });

  function answer(isDiscarded) {
    setWayBack(null);
    if (isDiscarded) navigation.dispatch(wayBack);
  }

  return (
    wayBack && (
      <Dialog
        title={t('discard.title')}
        message={t('discard.message')}
        confirm={{ variant: 'dangerTint', label: t('discard.confirm'), onPress: () => answer(true) }}
        cancelLabel={t('discard.stay')}
        onCancel={() => answer(false)}
      />
    )
  );
}
