import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';
import {Platform, RefreshControl, StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {useRefresh} from '../../hooks/useRefresh';
import {useUpdateScreen} from '../../hooks/useScreen';
import {useColors} from '../../hooks/useTheme';
import {DRAG_WATCHERS} from '../../state/touches';
import {itemsOf} from '../../utils/pages';
import EmptyState from './EmptyState';
import ListFooter from './ListFooter';
import OfflineBanner from './OfflineBanner';
import QueryState from './QueryState';

// By then a TallHeader's title has gone under the bar.
const SCROLLED_PAST_TITLE = 40;
// Anchoring would shift a list whose rows change places.
const NO_ANCHORING = {disabled: true};

const idOf = item => item.id;

const fetchMore = async query => {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    // Asking during a refetch would either cancel it or be dropped.
    if (query.isFetching) {
      await query.refetch({cancelRefetch: false});
    }
    query.fetchNextPage({cancelRefetch: false});
  }
};

/**
 * Every list of the app: a query or an infinite query, with its states,
 * refreshing and paging. From the top down it shows `top` (a TallHeader), the
 * offline banner, `header`, the rows and `footer`. The rows are the reply's
 * items, or `items` if given. `empty` is an element or an EmptyState's props.
 * `onRefresh` refreshes whatever else is on screen. The rest goes to FlashList.
 */
const List = ({
  query,
  items,
  top,
  header,
  footer,
  skeleton,
  empty,
  offline,
  onRefresh,
  onScroll,
  ref,
  ...props
}) => {
  const colors = useColors();
  const listRef = useRef(null);
  const updateScreen = useUpdateScreen();
  const {refresh, isRefreshing} = useRefresh(query, onRefresh);
  const {data, hasNextPage} = query;
  const rows = useMemo(() => items ?? itemsOf(data), [items, data]);

  useScrollToTop(listRef);
  useImperativeHandle(ref, () => listRef.current);
  useEffect(() => {
    updateScreen({refresh, isRefreshing});
    return () => updateScreen({refresh: null});
  }, [updateScreen, refresh, isRefreshing]);

  const banner = <OfflineBanner updatedAt={data && query.dataUpdatedAt} />;
  const emptyState = empty?.title ? <EmptyState {...empty} /> : empty;

  return (
    <View style={styles.list}>
      {!top && banner}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={idOf}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        ListHeaderComponent={
          <>
            {top}
            {top && banner}
            <View style={styles.header}>{header}</View>
          </>
        }
        ListEmptyComponent={
          data ? (
            emptyState
          ) : (
            <QueryState query={query} skeleton={skeleton} offline={offline} />
          )
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {hasNextPage ? <ListFooter query={query} /> : footer}
          </View>
        }
        onEndReached={() => fetchMore(query)}
        onEndReachedThreshold={1}
        onScroll={event => {
          updateScreen({
            isScrolled: event.nativeEvent.contentOffset.y > SCROLLED_PAST_TITLE,
          });
          onScroll?.(event);
        }}
        refreshControl={
          Platform.OS === 'web' ? undefined : (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={top ? colors.onChromeMuted : colors.inkMuted}
              colors={[colors.accentInk]}
              progressBackgroundColor={colors.card}
              style={styles.aboveHeader}
            />
          )
        }
        {...DRAG_WATCHERS}
        {...props}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  header: {paddingTop: SPACE.md},
  footer: {paddingBottom: SPACE.sm},
  aboveHeader: {zIndex: 1},
});

export default List;
