import {create} from 'zustand';
import {live} from '../services/live';
import {forEachRecord} from '../utils/records';
import {onQueryData} from './queryClient';

const MOST_REMEMBERED = 5000;

// Id → the newest `{count, version}` from any reply or event.
const newest = new Map();
const useChanges = create(() => ({}));

const countIn = record => record.voteCount ?? record.followerCount;

const remember = record => {
  const {productId, id = productId, version} = record;
  if (version === undefined || version <= newest.get(id)?.version) {
    return;
  }
  newest.delete(id);
  newest.set(id, {count: countIn(record), version});
  if (newest.size > MOST_REMEMBERED) {
    newest.delete(newest.keys().next().value);
  }
};

const rememberAll = data => {
  forEachRecord(data, remember);
  useChanges.setState({});
};

/** A product's upvotes or a member's followers, however old this copy of it is. */
export const newestCount = record => {
  const known = newest.get(record.id);
  return known?.version > record.version ? known.count : countIn(record);
};

export const useNewestCount = record => useChanges(() => newestCount(record));

export const onCounts = useChanges.subscribe;

export const watchCounts = () => {
  const stopReplies = onQueryData(query => rememberAll(query.state.data));
  const stopEvents = live.on('rank:update', rememberAll);
  return () => {
    stopReplies();
    stopEvents();
  };
};
