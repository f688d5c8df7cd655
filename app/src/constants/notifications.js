/** Each kind of notification: its switch, which is also its Android channel. */
export const NOTIFICATION_KINDS = {
  upvote: {
    pref: 'upvotes',
    icon: 'chevron-up',
    name: 'Upvotes',
    description: 'On your launches, at most every 10 minutes',
  },
  comment: {
    pref: 'comments',
    icon: 'comment-outline',
    name: 'Comments',
    description: 'On your launches, and replies to you',
  },
  follow: {
    pref: 'follows',
    icon: 'account-plus-outline',
    name: 'Follows',
    description: 'When someone follows you',
  },
};
