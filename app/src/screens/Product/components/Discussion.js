import {useCallback, useEffect, useRef, useState} from 'react';
import List from '../../../components/common/List';
import {useComments} from '../../../hooks/useComments';
import {figuresKey} from '../../../hooks/useLaunchFigures';
import {useMotion} from '../../../hooks/useMotion';
import {refreshComments} from '../../../state/comments';
import {queryClient} from '../../../state/queryClient';
import {useMemberId} from '../../../state/session';
import CommentsLabel from './comments/CommentsLabel';
import CommentsSkeleton from './comments/CommentsSkeleton';
import Composer from './comments/Composer';
import NoComments from './comments/NoComments';
import ThreadRow from './comments/ThreadRow';
import {useCommentActions} from './comments/useCommentActions';
import YourLaunch from './YourLaunch';

const OFFLINE = {message: "The comments will load when you're back online."};

const rowType = row => (row.more ? 'more' : `comment:${row.isFirst}`);

/** Scrolls to the row at `index` once for each `occasion`, when the row exists. */
const useScrollOnce = (list, occasion, index) => {
  const {isReduced} = useMotion();
  const served = useRef(null);
  useEffect(() => {
    if (list && occasion && index >= 0 && served.current !== occasion) {
      served.current = occasion;
      list.scrollToIndex({index, viewPosition: 0.3, animated: !isReduced});
    }
  }, [list, occasion, index, isReduced]);
};

/** The product screen's list: its header, about card and comments. */
const Discussion = ({product, commentId, top, about}) => {
  const {id, makerIds} = product;
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [loadedList, setLoadedList] = useState(null);
  const [filteredAt, setFilteredAt] = useState(null);
  const isMaker = makerIds.includes(useMemberId());
  const onlyUnanswered = isMaker && Boolean(filteredAt);
  const {query, rows, showMoreReplies, spotlightId, unansweredCount} =
    useComments(id, {commentId, isMaker, onlyUnanswered});
  const actions = useCommentActions(id, inputRef);
  const showAll = () => setFilteredAt(null);

  useScrollOnce(
    loadedList,
    spotlightId,
    rows.findIndex(row => row.id === spotlightId),
  );
  useScrollOnce(loadedList, filteredAt, rows.length > 0 ? 0 : -1);

  const renderRow = useCallback(
    ({item}) => (
      <ThreadRow
        row={item}
        makerIds={makerIds}
        isLinked={item.id === commentId}
        actions={actions}
        onShowMore={showMoreReplies}
      />
    ),
    [makerIds, commentId, actions, showMoreReplies],
  );

  return (
    <>
      <List
        ref={listRef}
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={rowType}
        top={top}
        header={
          <>
            {isMaker && (
              <YourLaunch
                product={product}
                unansweredCount={unansweredCount}
                onShowUnanswered={() => setFilteredAt(Date.now())}
              />
            )}
            {about}
            <CommentsLabel
              count={onlyUnanswered ? unansweredCount : product.commentCount}
              onlyUnanswered={onlyUnanswered}
              onShowAll={showAll}
            />
          </>
        }
        skeleton={<CommentsSkeleton />}
        offline={OFFLINE}
        empty={
          <NoComments
            isMaker={isMaker}
            onlyUnanswered={onlyUnanswered}
            onShowAll={showAll}
            onWrite={() => inputRef.current.focus()}
          />
        }
        onLoad={() => setLoadedList(listRef.current)}
        onRefresh={() => {
          refreshComments(id);
          queryClient.invalidateQueries({queryKey: figuresKey(id)});
        }}
      />
      <Composer product={product} inputRef={inputRef} />
    </>
  );
};

export default Discussion;
