import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { isLastFullAccessKey } from '../../features/Keys/keyRules';
import { useRevokeKey } from '../../services/Keys/keyQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { showToast } from '../../utils/toast';
import { LastUsed } from './LastUsed';

export function RevokeDialog({ apiKey, keys, onClose }) {
  const { t } = useTranslation('keys');
  const isOnline = useIsOnline();
  const revocation = useRevokeKey();

  function onSuccess() {
    onClose();
    showToast(t('revoke.done'));
  }

  return (
    <Dialog
      title={t('revoke.title', { name: apiKey.name })}
      message={t('revoke.message')}
      error={isOnline && revocation.error}
      confirm={{
        variant: 'danger',
        label: t('revoke.confirm'),
        busy: revocation.isPending,
        disabled: !isOnline,
        onPress: () => revocation.mutate(apiKey, { onSuccess }),
      }}
      onCancel={onClose}
    >
      <View accessible className="gap-1 rounded-card bg-page px-4 py-3">
        <Text font="mono">{apiKey.prefix}…</Text>
        <LastUsed apiKey={apiKey} variant="small" />
      </View>
      {isLastFullAccessKey(apiKey, keys) && (
        <Banner tone="warning" title={t('revoke.lastFullTitle')} message={t('revoke.lastFull')} />
      )}
      <OfflineBanner message={t('revoke.offline')} />
    </Dialog>
  );
}
