import { normalizeDomainName } from '@postlark/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/Account/accountQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { showToast } from '../../utils/toast';

function ConfirmRemoval({ name, removal, onCancel }) {
  const { t } = useTranslation('domains');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { control } = useForm({ defaultValues: { typed: '' } });
  const isConfirmed = normalizeDomainName(useWatch({ control, name: 'typed' })) === name;

  function leave() {
    navigation.goBack();
    showToast(t('remove.done'));
  }

  return (
    <Dialog
      title={t('remove.title')}
      message={t('remove.warning')}
      error={isOnline && removal.error}
      confirm={{
        variant: 'danger',
        label: t('remove.action'),
        busy: removal.isPending,
        disabled: !isConfirmed || !isOnline,
        onPress: () => removal.mutate(undefined, { onSuccess: leave }),
      }}
      onCancel={onCancel}
    >
      <Field
        control={control}
        name="typed"
        label={t('remove.label', { name })}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <OfflineBanner />
    </Dialog>
  );
}

/** @param {{ name: string, removal: object }} props `removal` is from `useRemoveDomain` */
export function RemoveDomain({ name, removal }) {
  const { t } = useTranslation('domains');
  const isMember = useAccount().data?.role === 'member';
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);

  function cancel() {
    removal.reset();
    setAsking(false);
  }

  return (
    <>
      <Button
        variant="dangerTint"
        icon="trash-outline"
        label={t('remove.action')}
        disabled={isMember || !isOnline}
        onPress={() => setAsking(true)}
        className="mt-2"
      />
      {isMember && (
        <Text variant="small" tone="muted" className="text-center">
          {t('remove.ownerOnly')}
        </Text>
      )}
      {isAsking && <ConfirmRemoval name={name} removal={removal} onCancel={cancel} />}
    </>
  );
}
