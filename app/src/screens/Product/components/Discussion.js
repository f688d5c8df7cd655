import {useCallback, useRef, useState} from 'react';
import List from '../../../components/common/List';
import {useComments} from '../../../hooks/useComments';
import {useKeyboardHeight} from '../../../hooks/useKeyboardHeight';
import {figuresKey} from '../../../hooks/useLaunchFigures';
import {refreshComments} from '../../../state/comments';
import {queryClient} from '../../../state/queryClient';
import {useMemberId} from '../../../state/session';
import CommentsLabel from './comments/CommentsLabel';
import CommentsSkeleton from './comments/CommentsSkeleton';
import Composer from './comments/Composer';
import NoComments from './comments/NoComments';
import ThreadRow from './comments/ThreadRow';
import {useCommentActions} from './comments/useCommentActions';
import {useScrollOnce} from './comments/useScrollOnce';
import YourLaunch from './YourLaunch';

const OFFLINE = {message: "The comments will load when you're back online."};

const rowType = row => (row.more ? 'more' : `comment:${row.isFirst}`);

/** The product screen's list: its header, about card and comments. */
const Discussion = ({product, commentId, top, about}) => {
  const {id, makerIds} = product;
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [loadedList, setLoadedList] = useState(null);
  const isMaker = makerIds.includes(useMemberId());
  const {
    query,
    rows,
    filter,
    showAll,
    showMoreReplies,
    unansweredCount,
    ...comments
  } = useComments(id, {commentId, isMaker});
  const onlyUnanswered = Boolean(filter);
  const {actions, subject} = useCommentActions(id, inputRef);
  const isTyping = useKeyboardHeight() > 0;

  const list = {view: loadedList, rows};
  useScrollOnce(list, comments.linkedId);
  useScrollOnce(list, comments.postedId);
  useScrollOnce(list, rows[0]?.id, filter);
  // The keyboard would otherwise cover the comment that is being answered.
  useScrollOnce(list, subject?.id, isTyping && subject);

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
                onShowUnanswered={comments.showUnanswered}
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
