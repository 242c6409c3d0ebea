import { useIsFocused } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PullToRefresh } from '../../components/PullToRefresh';
import { Screen } from '../../components/Screen';
import { selectSendFilter } from '../../features/Sends/sendFilterSlice';
import { useNow } from '../../services/Clock/serverClock';
import { useOpenSendDetail } from '../../services/Sends/openedSends';
import { useSendList } from '../../services/Sends/useSendList';
import { useFormat } from '../../utils/format';
import { ListEnd } from './ListEnd';
import { ListSummary } from './ListSummary';
import { NewsPill } from './NewsPill';
import { NoRows } from './NoRows';
import { SearchHeader } from './SearchHeader';
import { SendRow } from './SendRow';
import { StatusChips } from './StatusChips';
import { useReadingPosition } from './useReadingPosition';

// The title and search scroll away, and the chips, which come next, stay.
const STICKY_CHIPS = [1];

// So that a chip answers at once, a new filter first draws one screen of cells, reusing those that are there.
const FIRST_CELLS = 8;
// Under the card of causes, fewer fill it.
const FIRST_CELLS_WITH_CAUSES = 6;
const keyOf = ({ id }, index) => (index < FIRST_CELLS ? String(index) : id);

function SendList() {
  const filter = useSelector(selectSendFilter);
  const { isReading, goToTop, listProps } = useReadingPosition(filter);
  const list = useSendList(filter, { hold: isReading });
  const openDetail = useOpenSendDetail();
  const isFocused = useIsFocused();
  const format = useFormat();
  const now = useNow();

  function restart() {
    goToTop();
    return list.refresh();
  }

  const chips = (
    <View>
      <StatusChips status={filter.status} counts={list.counts} />
      {list.news && <NewsPill news={list.news} onPress={goToTop} />}
    </View>
  );
  const causes = list.counts?.causes[filter.status] ?? [];
  const summary = <ListSummary filter={filter} causes={causes} newest={list.newest} onRefresh={restart} />;
  const cells = [{ element: chips }, { element: summary }, ...list.rows];
  const firstCells = causes.length > 0 ? FIRST_CELLS_WITH_CAUSES : FIRST_CELLS;

  return (
    <FlatList
      {...listProps}
      testID="send-list"
      data={list.isSettled ? cells : cells.slice(0, firstCells)}
      keyExtractor={keyOf}
      initialNumToRender={FIRST_CELLS}
      renderItem={({ item }) =>
        item.element ?? <SendRow send={item} age={format.relative(item.createdAt, now)} onOpen={openDetail} />
      }
      ListHeaderComponent={SearchHeader}
      ListFooterComponent={
        <View className="px-4 pb-4">
          {list.rows.length > 0 || list.hasMore ? (
            <ListEnd
              hasMore={list.hasMore}
              error={list.pageError}
              total={list.rows.length}
              onRetry={list.loadMore}
            />
          ) : (
            <NoRows filter={filter} query={list.newest} />
          )}
        </View>
      }
      stickyHeaderIndices={STICKY_CHIPS}
      // Android clips by default, and can crash when a list with a sticky row then changes.
      removeClippedSubviews={false}
      refreshControl={<PullToRefresh onRefresh={list.refresh} style={{ zIndex: 1 }} />}
      onEndReached={isFocused && list.isSettled && !list.pageError ? list.loadMore : undefined}
      onEndReachedThreshold={1.5}
      windowSize={5}
      scrollEventThrottle={50}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function SendsScreen() {
  return (
    <Screen overlap scroll={false}>
      <SendList />
    </Screen>
  );
}
