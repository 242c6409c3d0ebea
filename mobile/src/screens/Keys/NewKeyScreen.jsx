import { characterCount, KEY_NAME_MAX, normalizeKeyName } from '@postlark/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/Field';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAccount } from '../../services/Account/accountQueries';
import { useKeyCreation } from '../../services/Keys/useKeyCreation';
import { NewKeyActions } from './NewKeyActions';
import { NewKeyExit } from './NewKeyExit';
import { PermissionPicker } from './PermissionPicker';
import { useNewKeyForm } from './useNewKeyForm';

function UnsettledNotice({ attempt: { form, key } }) {
  const { t } = useTranslation('keys');
  const notice = key ? 'new.stranded' : 'new.unanswered';
  return (
    <Banner
      announce
      tone="warning"
      title={t(`${notice}.title`)}
      message={t(`${notice}.message`, { name: form.name, prefix: key?.prefix })}
    />
  );
}

export function NewKeyScreen() {
  const { t } = useTranslation('keys');
  const creation = useKeyCreation();
  const { control, submit } = useNewKeyForm(creation);
  const name = normalizeKeyName(useWatch({ control, name: 'name' }));
  const isBusy = creation.running !== null;
  // For the next screen's command, since that screen makes no request.
  useAccount();

  return (
    <Screen
      header={<StackHeader title={t('new.title')} />}
      footer={<NewKeyActions creation={creation} onSubmit={submit} />}
    >
      <OfflineBanner message={t('new.offline')} />
      {creation.unsettled && <UnsettledNotice attempt={creation.unsettled} />}
      <Field
        control={control}
        name="name"
        label={t('new.name')}
        hint={t('new.nameHint')}
        counter={`${characterCount(name)} / ${KEY_NAME_MAX}`}
        autoFocus={!creation.unsettled}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isBusy}
      />
      <PermissionPicker control={control} disabled={isBusy} />
      <NewKeyExit creation={creation} hasText={name !== ''} />
    </Screen>
  );
}
