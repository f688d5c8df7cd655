import {commentService} from '../services/commentService';
import {patchCached, personalKey, publicKey, queryClient} from './queryClient';
import {showToast} from './toast';
import {write} from './writes';

const DELETED = {state: 'deleted', author: null, body: null, editedAt: null};

/**
 * The key of what a member has posted since opening a product. Those comments
 * show at once, and even at the far end of a long thread.
 */
export const justPostedKey = (memberId, productId) => [
  'justPosted',
  memberId,
  productId,
];

/** Fetches a product's comments again, and brings its count to every list. */
export const refreshComments = async productId => {
  const queryKey = publicKey('product', productId);
  queryClient.invalidateQueries({queryKey: personalKey('comments', productId)});
  await queryClient.refetchQueries({queryKey});
  const product = queryClient.getQueryData(queryKey);
  if (product) {
    patchCached(productId, () => ({commentCount: product.commentCount}));
  }
};

export const deleteComment = (productId, id) =>
  write({
    request: () => commentService.remove(id),
    onSuccess: () => {
      patchCached(id, () => DELETED);
      refreshComments(productId);
      showToast('Comment deleted.');
    },
  });
