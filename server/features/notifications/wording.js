import {APP_SCHEME} from '../../../domain/appLinks.js';
import {countOf} from '../../../domain/text.js';

const WORDINGS = {
  upvote: ({actor, count, productId, productName}) => ({
    title:
      count > 1
        ? `${actor.displayName} and ${countOf(count - 1, 'other')}`
        : actor.displayName,
    body: `${countOf(count, 'new upvote')} on ${productName}`,
    link: `${APP_SCHEME}products/${productId}`,
  }),
  comment: ({actor, isReply, productId, productName, commentId, excerpt}) => ({
    title: `${actor.displayName} ${isReply ? 'replied to you' : 'commented'} on ${productName}`,
    body: excerpt,
    link: `${APP_SCHEME}products/${productId}?comment=${commentId}`,
  }),
  follow: ({actor}) => ({
    title: 'New follower',
    body: `${actor.displayName} followed you`,
    link: `${APP_SCHEME}makers/${actor.id}`,
  }),
};

/** A push's `{title, body, link}`, from its latest entry and their `count`. */
export const wordPush = entry => WORDINGS[entry.type](entry);
