import { useTranslation } from 'react-i18next';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOpenedSends, useSendDetail } from '../../services/Sends/openedSends';
import { SendFacts } from './SendFacts';
import { SendOutcome } from './SendOutcome';

export function SendDetailScreen({ route }) {
  const { t } = useTranslation('sends');
  const detail = useSendDetail(route.params.id);
  const send = useOpenedSends()[route.params.id];
  return (
    <Screen header={<StackHeader title={t('detail.title')} />} onRefresh={detail.refetch}>
      <OfflineBanner savedAt={detail.dataUpdatedAt} />
      {send && <SendOutcome send={send} />}
      {send && <SendFacts send={send} apiKey={detail.data?.key} isLoading={detail.isFetching} />}
      <LastUpdated at={detail.dataUpdatedAt} onRefresh={detail.refetch} />
    </Screen>
  );
}
