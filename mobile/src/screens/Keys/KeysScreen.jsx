import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { ROUTES } from '../../constants/routes';
import { seemsStranded } from '../../features/Keys/keyAttempts';
import { useKeyAttempts } from '../../services/Keys/attemptNotes';
import { useKeys } from '../../services/Keys/keyQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { KeyRow } from './KeyRow';
import { RevokeDialog } from './RevokeDialog';

export function KeysScreen({ navigation }) {
  const { t } = useTranslation('keys');
  const keys = useKeys();
  const attempts = useKeyAttempts();
  const isOnline = useIsOnline();
  const [keyToRevoke, setKeyToRevoke] = useState(null);
  const list = useRef(null);
  useScrollToTop(list);

  function openNewKey() {
    // That is where the new key will be on return.
    list.current.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate(ROUTES.NewKey);
  }
  const newKeyButton = { icon: 'add', disabled: !isOnline, onPress: openNewKey };

  const notices = (
    <View className="gap-3">
      <OfflineBanner savedAt={keys.dataUpdatedAt} />
      {attempts.open && (
        <Banner
          tone="warning"
          title={t('list.unsettledTitle', { name: attempts.open.form.name })}
          message={t('list.unsettled')}
          onPress={openNewKey}
        />
      )}
    </View>
  );

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('title')}
          action={<Button compact variant="onHeader" label={t('new.title')} {...newKeyButton} />}
        />
      }
    >
      <FlatList
        ref={list}
        data={keys.data?.items}
        renderItem={({ item }) => (
          <KeyRow
            apiKey={item}
            isStranded={seemsStranded(item, attempts)}
            onOpen={() => navigation.navigate(ROUTES.KeyDetail, { id: item.id })}
            onRevoke={() => setKeyToRevoke(item)}
          />
        )}
        contentContainerClassName="gap-3 p-4"
        refreshControl={<PullToRefresh onRefresh={keys.refetch} />}
        ListHeaderComponent={!isOnline || attempts.open ? notices : null}
        ListEmptyComponent={
          <QueryView query={keys}>
            {() => (
              <EmptyState
                icon="key-outline"
                title={t('list.emptyTitle')}
                message={t('list.empty')}
                action={{ label: t('list.createFirst'), ...newKeyButton }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<LastUpdated at={keys.dataUpdatedAt} onRefresh={keys.refetch} />}
      />
      {keyToRevoke && (
        <RevokeDialog
          apiKey={keyToRevoke}
          keys={keys.data?.items ?? []}
          onClose={() => setKeyToRevoke(null)}
        />
      )}
    </Screen>
  );
}
