import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {dayOf, FIRST_DAY, shiftDay} from '../../../domain/days.js';
import {boardService} from '../services/boardService';
import {serverNow, useToday} from '../state/clock';
import {publicKey, queryClient} from '../state/queryClient';
import {useLiveEvent, useLiveRoom} from './useLive';

// Whichever day the server says it is. The device's clock may be wrong.
const LATEST = 'today';

const dayKey = day => publicKey('day', day);
const isCached = day => Boolean(queryClient.getQueryData(dayKey(day)));
const keep = board => queryClient.setQueryData(dayKey(board.day), board);

const fetchLatest = async () => {
  // Yesterday comes in the same reply, so that opening the app is one request.
  const yesterday = shiftDay(dayOf(serverNow()), -1);
  const params = isCached(yesterday) ? {} : {previous: true};
  const {previous, ...board} = await boardService.day(LATEST, params);
  [previous, board].filter(Boolean).forEach(keep);
  return board;
};

const dayQuery = day => ({
  queryKey: dayKey(day),
  queryFn: day === LATEST ? fetchLatest : () => boardService.day(day),
});

const markStale = day => {
  queryClient.invalidateQueries({queryKey: dayKey(day), refetchType: 'none'});
};

const useNeighboursAhead = (day, today) =>
  useEffect(() => {
    for (const step of day ? [-1, 1] : []) {
      const neighbour = shiftDay(day, step);
      if (
        neighbour >= FIRST_DAY &&
        neighbour <= today &&
        !isCached(neighbour)
      ) {
        queryClient.prefetchQuery(
          dayQuery(neighbour === today ? LATEST : neighbour),
        );
      }
    }
  }, [day, today]);

/** A day's board, or with no `chosenDay` the latest. Today's is live. */
export const useDayBoard = chosenDay => {
  const today = useToday();
  const key = chosenDay ?? LATEST;
  const query = useQuery(dayQuery(key));
  const {data, refetch} = query;
  const day = chosenDay ?? data?.day;
  const isToday = day === today;

  const isLive = useLiveRoom(isToday ? `day:${day}` : null, refetch);
  useLiveEvent('day:changed', changed => changed.day === day && refetch());
  // Out of its room, a board hears of no more votes.
  useEffect(() => (isToday ? () => markStale(key) : undefined), [isToday, key]);
  useNeighboursAhead(data && chosenDay, today);

  return {query, day, today, isLive};
};
