import {hashKey} from '@tanstack/react-query';
import {create} from 'zustand';
import {meService} from '../services/meService';
import {onQueryData, personalKey, queryClient} from './queryClient';
import {useSession} from './session';

const LISTS = ['votedProductIds', 'followingIds', 'blockedIds'];
const NONE = [];

export const relationsQuery = () => ({
  queryKey: personalKey('relations'),
  queryFn: meService.relations,
});

// A list that a refetch left unchanged keeps its identity, and so its Set.
const setsByList = new WeakMap();
const toSet = (ids = NONE) =>
  setsByList.get(ids) ?? setsByList.set(ids, new Set(ids)).get(ids);

const readSets = () => {
  const data = queryClient.getQueryData(relationsQuery().queryKey);
  return Object.fromEntries(LISTS.map(list => [list, toSet(data?.[list])]));
};

/**
 * The member's `votedProductIds`, `followingIds` and `blockedIds` as Sets.
 * Rows select from here, so that each needs no query of its own.
 */
export const useRelations = create(readSets);

export const useHasRelation = (list, id) =>
  useRelations(sets => sets[list].has(id));

export const hasRelation = (list, id) => useRelations.getState()[list].has(id);

/** Records a change that the server has confirmed. */
export const setRelation = (list, id, isOn) => {
  const {queryKey} = relationsQuery();
  const changed = queryClient.setQueryData(queryKey, data => {
    const others = data?.[list].filter(other => other !== id);
    return data && {...data, [list]: isOn ? [...others, id] : others};
  });
  // A reply that is on its way may be older than this change.
  if (!changed || queryClient.isFetching({queryKey})) {
    queryClient
      .cancelQueries({queryKey})
      .then(() => queryClient.invalidateQueries({queryKey}));
  }
};

const mirror = () => useRelations.setState(readSets());

useSession.subscribe(mirror);
onQueryData(
  query => query.queryHash === hashKey(relationsQuery().queryKey) && mirror(),
);
