import {voteService} from '../services/voteService';
import {useNewestCount, newestCount} from '../state/counts';
import {defineMemberAction} from '../state/memberActions';
import {
  patchCached,
  personalKey,
  publicKey,
  queryClient,
} from '../state/queryClient';
import {createToggle} from '../state/toggle';
import {toggleProps} from '../utils/toggleProps';

const {set, useShown} = createToggle({
  relation: 'votedProductIds',
  request: voteService.set,
  onSaved: ({productId, voteCount, version}) => {
    patchCached(
      productId,
      copy => copy.version < version && {voteCount, version},
    );
    // The product's rank may have changed too.
    queryClient.invalidateQueries({queryKey: publicKey('product', productId)});
    queryClient.invalidateQueries({
      queryKey: personalKey('upvotes'),
      refetchType: 'none',
    });
  },
});

const vote = defineMemberAction('vote', {
  prompt: ({product}) => ({
    title: `Sign in to upvote ${product.name}`,
    product,
  }),
  run: ({product, isOn}) => set(product.id, isOn, newestCount(product)),
});

/** A product's count and the member's vote, the same on every screen. */
export const useVote = product => {
  const {isOn, count} = useShown(product.id, useNewestCount(product));
  const buttonProps = {
    ...toggleProps(isOn),
    onPress: () => {
      vote({product, isOn: !isOn});
    },
  };
  return {isVoted: isOn, count, buttonProps};
};
