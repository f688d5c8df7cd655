import {fillIn} from './ideas.js';
import {idFor, randomFor} from './random.js';
import {GREETINGS, SMALL_TALK} from './words/talk.js';

const THREADS_AT_100_VOTES = 5;
const LONGEST_WAIT_FOR_ANSWER_MS = 45 * 60_000;

/**
 * A launch's comments: its maker's greeting, then what some of `votes`' members
 * ask or say, most of it answered. `firstNames` maps member ids to names.
 */
export const planThreads = (launch, votes, {firstNames, now}) => {
  const {id: productId, name, subject, field, ownThreads, makerIds} = launch;
  const random = randomFor('threads', productId);
  const typical = THREADS_AT_100_VOTES * (votes.length / 100) ** 0.75;
  const count = Math.floor(typical * random.between(0.7, 1.3));
  if (count === 0 || makerIds.length === 0) {
    return [];
  }
  const [makerId] = makerIds;
  const words = {name, subject, maker: firstNames.get(makerId)};
  const comments = [];
  const add = comment => {
    const id = idFor('comment', productId, comments.length);
    comments.push({id, productId, ...comment});
    return id;
  };

  if (count > 2) {
    add({
      authorId: makerId,
      body: fillIn(random.pick(GREETINGS), words),
      createdAt: new Date(Math.min(...votes.map(vote => vote.createdAt))),
    });
  }
  const general = [...field.questions, ...SMALL_TALK];
  const threads = [...ownThreads, ...random.some(general, count)].slice(
    0,
    count,
  );
  for (const [index, [opening, answer]] of threads.entries()) {
    const {memberId: authorId, createdAt} = votes[index];
    const parentId = add({authorId, body: fillIn(opening, words), createdAt});
    const answeredAt = random.time(
      createdAt,
      Number(createdAt) + LONGEST_WAIT_FOR_ANSWER_MS,
    );
    const deservesAnswer = opening.endsWith('?') || random.chance(0.6);
    if (answer && deservesAnswer && answeredAt < now) {
      add({
        parentId,
        authorId: makerId,
        body: fillIn(answer, {...words, author: firstNames.get(authorId)}),
        createdAt: answeredAt,
      });
    }
  }
  return comments;
};
