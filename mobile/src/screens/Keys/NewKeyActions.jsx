import { MAX_ACTIVE_KEYS } from '@postlark/contract';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { isKeyLimitError } from '../../features/Keys/keyRules';
import { describeError } from '../../services/Api/describeError';
import { useIsOnline } from '../../services/Query/connectivity';

function Failure({ error }) {
  const { t } = useTranslation('keys');
  // That one is shown beside the name.
  if (error.name === 'key_name_taken') return null;
  if (error.name === 'not_unlocked')
    return <Banner announce icon="lock-closed" message={t('new.notUnlocked')} />;
  const message = isKeyLimitError(error) ? t('new.atLimit', { max: MAX_ACTIVE_KEYS }) : describeError(error);
  return <Banner announce tone="danger" message={message} />;
}

function submitLabel(unsettled) {
  if (!unsettled) return 'new.create';
  return unsettled.key ? 'new.replace' : 'common:actions.tryAgain';
}

export function NewKeyActions({ creation, onSubmit }) {
  const { t } = useTranslation('keys');
  const isOnline = useIsOnline();
  const { error, unsettled, running, newKey, giveUp } = creation;
  return (
    <>
      {error && isOnline && <Failure error={error} />}
      <Button
        label={t(submitLabel(unsettled))}
        busy={running === 'create' || Boolean(newKey)}
        disabled={!isOnline || running === 'giveUp'}
        onPress={onSubmit}
      />
      {unsettled && (
        <Button
          compact
          variant="secondary"
          label={t(unsettled.key ? 'new.revokeOnly' : 'new.giveUp')}
          busy={running === 'giveUp'}
          disabled={!isOnline || running === 'create'}
          onPress={giveUp}
        />
      )}
    </>
  );
}
