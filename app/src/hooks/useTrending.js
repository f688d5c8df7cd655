import {useQuery} from '@tanstack/react-query';
import {boardService} from '../services/boardService';
import {publicKey} from '../state/queryClient';
import {itemsOf} from '../utils/pages';
import {useRanking} from './useRanking';

/** The most upvoted launches of a "week", "month" or "year". */
export const useTrending = period => {
  const query = useQuery({
    queryKey: publicKey('trending', period),
    queryFn: () => boardService.trending(period),
  });
  return {query, rows: useRanking(itemsOf(query.data))};
};
