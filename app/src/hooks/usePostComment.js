import {create} from 'zustand';
import {commentService} from '../services/commentService';
import {justPostedKey, refreshComments} from '../state/comments';
import {changeDraft} from '../state/drafts';
import {defineMemberAction} from '../state/memberActions';
import {patchCached, queryClient} from '../state/queryClient';
import {currentMemberId} from '../state/session';
import {write} from '../state/writes';

// By product, the last try at sending: `{clientId, isSending, error}`. A post
// that resumes after signing in starts outside any component.
const useAttempts = create(() => ({}));

const POST = {
  request: ({product, draft: {text, answering, clientId}}) =>
    commentService.post(product.id, {
      body: text,
      parentId: answering?.parentId ?? answering?.id,
      replyToId: answering?.id,
      clientId,
    }),
  onSuccess: (comment, {product}) => {
    changeDraft(product.id, {text: '', answering: null});
    queryClient.setQueryData(
      justPostedKey(currentMemberId(), product.id),
      (earlier = []) => [...earlier, comment],
    );
    refreshComments(product.id);
  },
  isShownInPlace: () => true,
};

const EDIT = {
  request: ({draft: {editing}}) =>
    commentService.edit(editing.id, editing.text),
  onSuccess: ({id, body, editedAt}, {product}) => {
    changeDraft(product.id, {editing: null});
    patchCached(id, () => ({body, editedAt}));
  },
  isShownInPlace: () => true,
};

const sendDraft = defineMemberAction('comment', {
  prompt: ({product, draft: {answering}}) => ({
    title: answering
      ? `Sign in to reply to ${answering.name}`
      : `Sign in to comment on ${product.name}`,
    product,
  }),
  run: async ({product, draft}) => {
    const note = state =>
      useAttempts.setState({
        [product.id]: {clientId: draft.clientId, ...state},
      });
    note({isSending: true});
    const {error} = await write(draft.editing ? EDIT : POST, {product, draft});
    const wasSignedOut = error?.status === 401;
    // Being signed out wipes every draft, but this one was being sent.
    if (wasSignedOut) {
      changeDraft(product.id, draft);
    }
    note(wasSignedOut ? {} : {error});
  },
});

/** Sends a product's draft. An `error` lasts until the draft is changed. */
export const usePostComment = (product, draft) => {
  const attempt = useAttempts(attempts => attempts[product.id]);
  return {
    send: () => sendDraft({product, draft}),
    isSending: Boolean(attempt?.isSending),
    error: attempt?.clientId === draft.clientId ? attempt?.error : undefined,
  };
};
