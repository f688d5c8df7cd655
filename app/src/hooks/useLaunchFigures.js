import {useQuery} from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import {useEffect, useMemo} from 'react';
import {productService} from '../services/productService';
import {publicKey, queryClient} from '../state/queryClient';
import {MINUTE} from '../utils/dates';
import {useLiveEvent, useLiveRoom} from './useLive';

// An event has every figure but the chart, which follows at this pace.
const CHART_DELAY = 3000;

export const figuresKey = productId => publicKey('figures', productId);

/** A product's rank, gap and votes by hour, kept current through its room. */
export const useLaunchFigures = productId => {
  const queryKey = figuresKey(productId);
  const query = useQuery({
    queryKey,
    queryFn: () => productService.figures(productId),
    staleTime: 0,
    refetchInterval: MINUTE,
  });
  const {refetch} = query;
  const isLive = useLiveRoom(`product:${productId}`, refetch);
  const fetchChart = useMemo(() => throttle(refetch, CHART_DELAY), [refetch]);
  useEffect(() => fetchChart.cancel, [fetchChart]);

  useLiveEvent('rank:update', update => {
    if (update.productId !== productId) {
      return;
    }
    const figures = queryClient.getQueryData(queryKey);
    if (update.version >= figures?.version) {
      // A reply that is on its way may be older than this.
      queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, {...figures, ...update});
    }
    fetchChart();
  });

  return {query, isLive};
};
