import {MutationObserver} from '@tanstack/react-query';
import {ApiError, OFFLINE} from '../services/api';
import {isOffline} from './connectivity';
import {queryClient} from './queryClient';
import {currentMemberId} from './session';
import {showToast} from './toast';

/**
 * The one path of every write, as options for a mutation:
 * - `request(input)` sends it, unless the app is offline;
 * - `onSuccess(reply, input)` records it;
 * - a failure is toasted, unless `isShownInPlace(error)`.
 */
export const writeOptions = ({request, onSuccess, isShownInPlace}) => ({
  mutationFn: input =>
    isOffline() ? Promise.reject(new ApiError(OFFLINE)) : request(input),
  onMutate: () => ({memberId: currentMemberId()}),
  // What comes back after a sign-out must not touch the next member's data.
  onSuccess: (reply, input, {memberId}) =>
    memberId === currentMemberId() && onSuccess?.(reply, input),
  onError: (error, input, {memberId}) => {
    if (memberId === currentMemberId() && !isShownInPlace?.(error)) {
      showToast(error.message);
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
