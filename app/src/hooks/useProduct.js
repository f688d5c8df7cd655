import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {productService} from '../services/productService';
import {useToday} from '../state/clock';
import {publicKey, queryClient} from '../state/queryClient';
import {forEachRecord} from '../utils/records';
import {useLiveEvent, useLiveRoom} from './useLive';

/** The most recently fetched row of this product, from any list. */
const findListed = id => {
  let found;
  const queries = [...queryClient.getQueryCache().getAll()].sort(
    (a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt,
  );
  for (const {state} of queries) {
    forEachRecord(state.data, record => {
      if (record.id === id && record.categories) {
        found = record;
      }
    });
  }
  return found;
};

/**
 * A product, live on its launch day. Until its own reply has come, `product` is
 * its row from a list: no `description`, `websiteUrl` or `makers` yet.
 */
export const useProduct = id => {
  const queryKey = publicKey('product', id);
  const query = useQuery({queryKey, queryFn: () => productService.get(id)});
  const listed = useMemo(() => findListed(id), [id]);
  const product =
    query.error?.status === 404 ? undefined : (query.data ?? listed);
  const day = product?.launchDay;

  useLiveRoom(day === useToday() ? `day:${day}` : null, query.refetch);
  useLiveEvent(
    'day:changed',
    changed => changed.day === day && query.refetch(),
  );
  useLiveEvent('rank:update', ({productId, rank, version}) => {
    const {data} = query;
    if (productId === id && version >= data?.version && rank !== data.rank) {
      queryClient.setQueryData(queryKey, {...data, rank});
    }
  });

  return {query, product};
};
