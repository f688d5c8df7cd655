import {
  skipToken,
  useInfiniteQuery,
  useQueries,
  useQuery,
} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {commentService} from '../services/commentService';
import {justPostedKey, refreshComments} from '../state/comments';
import {usePersonalKey} from '../state/queryClient';
import {useMemberId} from '../state/session';
import {showToast} from '../state/toast';
import {MINUTE} from '../utils/dates';
import {itemsOf, pagedQuery} from '../utils/pages';
import {toThreadRows} from '../utils/threads';
import {useLiveEvent} from './useLive';

const NONE = [];

/** The pages of replies that were asked for, beyond those that come with a thread. */
const useReplyPages = key => {
  const [opened, setOpened] = useState(NONE);
  const pages = useQueries({
    queries: opened.map(({threadId, cursor}) => ({
      queryKey: [...key, 'replies', threadId, cursor],
      queryFn: () => commentService.replies(threadId, cursor),
      gcTime: 0,
    })),
    combine: useCallback(
      results =>
        results.map(({data, error, isFetching, refetch}, index) => ({
          ...opened[index],
          data,
          error,
          isFetching,
          refetch,
        })),
      [opened],
    ),
  });
  const open = useCallback(
    ({threadId, cursor, attempt}) =>
      attempt
        ? attempt.refetch()
        : setOpened(earlier => [...earlier, {threadId, cursor}]),
    [],
  );
  return [pages, open];
};

/** `{thread, comment}` for a link to one comment, which says so if that is gone. */
const useLinked = (key, commentId) => {
  const {data, error} = useQuery({
    queryKey: [...key, 'thread', commentId],
    queryFn: commentId ? () => commentService.thread(commentId) : skipToken,
  });
  const [foundId, setFoundId] = useState(null);
  // One that goes while it is on screen, as by a block, needs no remark.
  const wasFound = foundId === commentId;
  const complaint = error?.status === 404 && !wasFound && error.message;
  if (data && !wasFound) {
    setFoundId(commentId);
  }
  useEffect(() => {
    if (complaint) {
      showToast(complaint);
    }
  }, [complaint]);
  return data;
};

/**
 * A product's comments as list rows: all of them, with the thread of `commentId`
 * first, or only the unanswered while a maker has that `filter` on.
 */
export const useComments = (productId, {commentId, isMaker}) => {
  const key = usePersonalKey('comments', productId);
  const all = useInfiniteQuery(
    pagedQuery([...key, 'all'], cursor =>
      commentService.list(productId, cursor),
    ),
  );
  const unanswered = useInfiniteQuery({
    ...pagedQuery([...key, 'unanswered'], cursor =>
      commentService.unanswered(productId, cursor),
    ),
    enabled: isMaker,
    refetchInterval: MINUTE,
  });
  const {data: posted = NONE} = useQuery({
    queryKey: justPostedKey(useMemberId(), productId),
    queryFn: skipToken,
    gcTime: 0,
  });
  const linked = useLinked(key, commentId);
  const [replyPages, showMoreReplies] = useReplyPages(key);
  const [filter, setFilter] = useState(null);
  // A maker's new thread is not unanswered, so posting one lifts the filter.
  const threadsPosted = posted.filter(comment => !comment.parentId).length;
  const onlyUnanswered = isMaker && filter?.threadsPosted === threadsPosted;
  const query = onlyUnanswered ? unanswered : all;
  const {data} = query;

  useLiveEvent('push', () => refreshComments(productId));

  const rows = useMemo(() => {
    const listed = itemsOf(data);
    if (onlyUnanswered || !data) {
      return toThreadRows(listed, replyPages, posted);
    }
    const unlisted = posted.filter(
      ({id, parentId}) => !parentId && !listed.some(thread => thread.id === id),
    );
    const threads = [...unlisted.reverse(), ...listed];
    return linked
      ? toThreadRows([linked.thread, ...threads], replyPages, [
          linked.comment,
          ...posted,
        ])
      : toThreadRows(threads, replyPages, posted);
  }, [data, onlyUnanswered, linked, replyPages, posted]);

  return {
    query,
    rows,
    showMoreReplies,
    filter: onlyUnanswered ? filter : null,
    showUnanswered: () => setFilter({threadsPosted}),
    showAll: () => setFilter(null),
    linkedId: linked?.comment.id,
    postedId: posted.at(-1)?.id,
    unansweredCount: unanswered.data?.pages[0].count,
  };
};
