import {MutationObserver} from '@tanstack/react-query';
import {ApiError, OFFLINE} from '../services/api';
import {isOffline} from './connectivity';
import {queryClient} from './queryClient';
import {currentMemberId} from './session';
import {showToast} from './toast';

/**
 * The one path of every write, as options for a mutation:
 * - `request(input)` sends it, unless the app is offline;
 * - `apply(input)` shows it beforehand, and returns a function that undoes that;
 * - `onSuccess(reply, input)` records it;
 * - a failure is undone and toasted, unless `isShownInPlace(error)`.
 */
export const writeOptions = ({request, apply, onSuccess, isShownInPlace}) => ({
  mutationFn: input =>
    isOffline() ? Promise.reject(new ApiError(OFFLINE)) : request(input),
  onMutate: input => ({
    memberId: currentMemberId(),
    undo: isOffline() ? undefined : apply?.(input),
  }),
  // What comes back after a sign-out must not touch the next member's data.
  onSuccess: (reply, input, {memberId}) =>
    memberId === currentMemberId() && onSuccess?.(reply, input),
  onError: (error, input, {memberId, undo}) => {
    if (memberId === currentMemberId()) {
      undo?.();
      if (!isShownInPlace?.(error)) {
        showToast(error.message);
      }
    }
  },
});

/** Runs a write outside a component. Resolves with `{reply}` or `{error}`. */
export const write = (definition, input) => {
  const mutation = new MutationObserver(queryClient, writeOptions(definition));
  return mutation
    .mutate(input)
    .then(
      reply => ({reply}),
      error => ({error}),
    )
    .finally(mutation.reset);
};
