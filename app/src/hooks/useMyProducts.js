import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {meService} from '../services/meService';
import {useToday} from '../state/clock';
import {patchCached, usePersonalKey} from '../state/queryClient';
import {useMemberId} from '../state/session';
import {itemsOf, pagedQuery} from '../utils/pages';
import {useLiveEvent, useLiveRoom} from './useLive';
import {useFiguresInStep} from './useProfile';

/** The paged query for the member's `launches`, `feed` or `upvotes`. */
export const useMyProducts = list =>
  useInfiniteQuery({
    ...pagedQuery(usePersonalKey(list), cursor =>
      meService.products(list, cursor),
    ),
    enabled: Boolean(useMemberId()),
  });

export const isScheduled = product => product.rank === null;

/** The member's launches, fetched again when a countdown runs out. */
export const useMyLaunches = () => {
  const query = useMyProducts('launches');
  const today = useToday();
  const {data, refetch} = query;
  const hasOneBegun = itemsOf(data).some(
    product => isScheduled(product) && product.launchDay <= today,
  );
  useFiguresInStep(useMemberId(), query);
  useEffect(() => {
    if (hasOneBegun) {
      refetch();
    }
  }, [hasOneBegun, refetch]);
  return query;
};

/** Keeps a product's rank up to date. `onRejoin` fetches what a break missed. */
export const useLiveRank = (product, onRejoin) => {
  useLiveRoom(`product:${product.id}`, onRejoin);
  useLiveEvent('rank:update', ({productId, rank}) => {
    if (productId === product.id && rank !== product.rank) {
      patchCached(productId, () => ({rank}));
    }
  });
};
