import {useEffect, useMemo, useState} from 'react';
import {compareRank} from '../../../domain/rank.js';
import {onCounts, newestCount} from '../state/counts';
import {timeUntilCalm} from '../state/touches';

const CLIMB_SHOWN_FOR = 30_000;

/** Product id → rank, by the newest counts. */
const ranksOf = products =>
  new Map(
    products
      .map(product => ({...product, voteCount: newestCount(product)}))
      .sort(compareRank)
      .map(({id}, index) => [id, index + 1]),
  );

const isSame = (ranks, others) =>
  ranks.size === others.size &&
  [...ranks].every(([id, rank]) => others.get(id) === rank);

const toRows = (products, {ranks, before}) => {
  // A newcomer waits at the end until the rows may move.
  const placeOf = ({id}) => ranks.get(id) ?? ranks.size + 1;
  return [...products]
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((product, index) => ({
      id: product.id,
      product,
      rank: index + 1,
      climbed: Math.max((before?.get(product.id) ?? 0) - placeOf(product), 0),
    }));
};

/**
 * Products as rows of `{id, product, rank, climbed}`, in an order that follows
 * their counts but never changes under a finger.
 */
export const useRanking = products => {
  const [shown, setShown] = useState(() => ({ranks: ranksOf(products)}));

  useEffect(() => {
    let timer;
    const sortWhenCalm = () => {
      clearTimeout(timer);
      const ranks = ranksOf(products);
      if (isSame(ranks, shown.ranks)) {
        return;
      }
      const wait = timeUntilCalm();
      if (wait > 0) {
        timer = setTimeout(sortWhenCalm, wait);
      } else {
        setShown({ranks, before: shown.ranks});
      }
    };
    sortWhenCalm();
    const stopListening = onCounts(sortWhenCalm);
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [products, shown.ranks]);

  useEffect(() => {
    if (shown.before?.size > 0) {
      const timer = setTimeout(
        () => setShown({ranks: shown.ranks}),
        CLIMB_SHOWN_FOR,
      );
      return () => clearTimeout(timer);
    }
  }, [shown]);

  return useMemo(() => toRows(products, shown), [products, shown]);
};
