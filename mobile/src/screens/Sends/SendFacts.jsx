import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/format';

// To the second and with the zone, for comparing with a server's log.
const EXACT = { second: '2-digit', timeZoneName: 'short' };

function SendingKey({ apiKey, isLoading }) {
  const { t } = useTranslation('sends');
  if (!apiKey)
    return isLoading ? (
      <Skeleton className="h-[22px] w-1/2" />
    ) : (
      <Text tone="muted">{t('detail.keyUnknown')}</Text>
    );
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text className="max-w-full">{apiKey.name}</Text>
      <Text variant="small" font="mono" tone="muted">{`${apiKey.prefix}…`}</Text>
      {apiKey.revokedAt && <Badge label={t('detail.keyRevoked')} />}
    </View>
  );
}

/** A row holds all of these but `apiKey`, which comes with the detail's own answer. */
export function SendFacts({ send, apiKey, isLoading }) {
  const { t } = useTranslation('sends', { keyPrefix: 'detail' });
  const format = useFormat();
  return (
    <>
      <Card className="gap-3">
        <Fact label={t('recipient')} value={send.to} />
        <Fact label={t('sender')} value={send.from} />
        <Fact label={t('subject')} value={send.subject} />
      </Card>
      <Card className="gap-3">
        <Fact label={t('created')} value={format.dateTime(send.createdAt, EXACT)} />
        <Fact label={t('lastEvent')} value={format.dateTime(send.lastEventAt, EXACT)} />
        <Fact label={t('key')}>
          <SendingKey apiKey={apiKey} isLoading={isLoading} />
        </Fact>
        <View className="flex-row items-center gap-2">
          <Fact label={t('messageId')} className="flex-1">
            <Text selectable variant="small" font="mono">
              {send.id}
            </Text>
          </Fact>
          <CopyButton text={send.id} label={t('copyId')} className="-mr-2" />
        </View>
      </Card>
    </>
  );
}
