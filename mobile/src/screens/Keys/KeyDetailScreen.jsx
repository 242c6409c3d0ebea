import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { isActive } from '../../features/Keys/keyRules';
import { useKeys } from '../../services/Keys/keyQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { useFormat } from '../../utils/format';
import { KeyPlate } from './KeyPlate';
import { RevokeDialog } from './RevokeDialog';

function KeyFacts({ apiKey }) {
  const { t } = useTranslation('keys');
  const { dateTime } = useFormat();
  const { name, prefix, permission, createdAt, lastUsedAt, revokedAt } = apiKey;
  return (
    <>
      {revokedAt && (
        <Banner
          icon="ban"
          title={t('list.revoked', { date: dateTime(revokedAt) })}
          message={t('detail.revoked')}
        />
      )}
      <KeyPlate name={name} permission={permission}>
        <Text selectable variant="heading" font="mono" tone={revokedAt ? 'on-ink-muted' : 'brand'}>
          {prefix}…
        </Text>
        <Text variant="small" tone="on-ink-muted">
          {t('detail.prefixOnly')}
        </Text>
      </KeyPlate>
      <Card className="gap-4">
        <Fact label={t('permission.label')} value={t(`permissionHint.${permission}`)} />
        <Fact label={t('detail.created')} value={dateTime(createdAt)} />
        <Fact label={t('detail.lastUsed')} value={lastUsedAt ? dateTime(lastUsedAt) : t('detail.never')} />
      </Card>
    </>
  );
}

export function KeyDetailScreen({ route }) {
  const { t } = useTranslation('keys');
  const keys = useKeys();
  const isOnline = useIsOnline();
  const [isRevoking, setRevoking] = useState(false);
  const apiKey = keys.data?.items.find(({ id }) => id === route.params.id);

  return (
    <Screen
      header={<StackHeader title={t('detail.title')} />}
      onRefresh={keys.refetch}
      footer={
        apiKey &&
        isActive(apiKey) && (
          <Button
            variant="dangerTint"
            label={t('revoke.action')}
            disabled={!isOnline}
            onPress={() => setRevoking(true)}
          />
        )
      }
    >
      <OfflineBanner savedAt={keys.dataUpdatedAt} />
      <QueryView query={keys}>
        {() =>
          apiKey ? (
            <KeyFacts apiKey={apiKey} />
          ) : (
            <EmptyState icon="key-outline" tone="neutral" message={t('common:errors.not_found')} />
          )
        }
      </QueryView>
      <LastUpdated at={keys.dataUpdatedAt} onRefresh={keys.refetch} />
      {isRevoking && apiKey && (
        <RevokeDialog apiKey={apiKey} keys={keys.data.items} onClose={() => setRevoking(false)} />
      )}
    </Screen>
  );
}
