import {subHours} from 'date-fns/subHours';
import {fileReport} from '../../server/features/reports/index.js';
import {MEMBER} from '../testLogins.js';
import {ADA, JUN, RIN, TEO} from './cast.js';
import {planLaunch, storeLaunches} from './launches.js';
import {storeMembers} from './people.js';
import {idFor} from './random.js';
import {storeReactions} from './reactions.js';

// Small stories that give the test member and the moderator something to find.
// Each plays on `stage`, a launch of two days ago.

const SPAMMER = {
  id: idFor('spammer'),
  handle: 'growth-wizard',
  displayName: 'Growth Wizard',
  bio: 'Guaranteed top spot on any launch board. Message me for prices.',
};

const SPAM_PRODUCT = {
  name: 'Vote Booster',
  tagline: 'Get 500 upvotes overnight, guaranteed',
  description: 'Real-looking accounts for any launch board. Order today.',
  categoryIds: ['marketing'],
  makerIds: [SPAMMER.id],
  logo: {icon: 'rocket', color: 'c2302b', style: 'solid'},
  votes: 0,
};

const commentOn = (stage, {clock}, {hoursAgo, ...comment}) => ({
  ...comment,
  id: idFor('scene', comment.body),
  productId: stage.id,
  createdAt: subHours(clock.now(), hoursAgo),
});

export const stageAnsweredQuestion = (context, stage) => {
  const question = commentOn(stage, context, {
    authorId: MEMBER.id,
    body: 'Is this too much for a single small server?',
    hoursAgo: 5,
  });
  const answer = commentOn(stage, context, {
    authorId: stage.makerIds[0],
    parentId: question.id,
    body: 'Not at all. One small server is where it started.',
    hoursAgo: 1,
  });
  return storeReactions(context, {comments: [question, answer]});
};

export const stageReports = async (context, world, stage) => {
  const product = planLaunch(world, stage.launchDay, {
    ...SPAM_PRODUCT,
    field: stage.field,
  });
  const spam = commentOn(stage, context, {
    authorId: SPAMMER.id,
    body: 'Nice launch! Want 500 more upvotes? Visit votebooster.example.com',
    hoursAgo: 20,
  });
  const aside = commentOn(stage, context, {
    authorId: JUN,
    body: 'Unrelated, but does anyone have a desk to rent in Seoul?',
    hoursAgo: 26,
  });
  await storeMembers(context, [{...SPAMMER, createdAt: product.createdAt}]);
  await storeLaunches(context, [product]);
  await storeReactions(context, {comments: [spam, aside]});

  const reports = [
    [TEO, 'comment', spam, 'spam', 'Selling votes under my launch.'],
    [RIN, 'comment', spam, 'spam'],
    [ADA, 'product', product, 'spam', 'This sells fake upvotes.'],
    [JUN, 'user', SPAMMER, 'other', 'The bio offers paid rankings.'],
    [ADA, 'comment', aside, 'offtopic'],
  ];
  for (const [
    reporterId,
    targetType,
    {id: targetId},
    reason,
    note,
  ] of reports) {
    await fileReport(context, reporterId, {targetType, targetId, reason, note});
  }
};
