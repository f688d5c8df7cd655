import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  eraseCommentsOf,
  setCommentHidden,
} from '../../../server/features/comments/index.js';
import {setProductHidden} from '../../../server/features/products/index.js';
import {launch, suspend} from '../../support/launchDay.js';
import {readAllPages} from '../../support/paging.js';
import {say} from '../../support/say.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

const outline = comment => {
  if (comment.state !== 'visible') {
    assert.deepEqual([comment.author, comment.body], [null, null]);
  }
  const text = comment.body ?? `[${comment.state}]`;
  return comment.replies.length
    ? [text, ...comment.replies.map(outline)]
    : text;
};

const seenBy = async (viewer, {id}) => ({
  threads: (await viewer.get(`/products/${id}/comments`)).body.items.map(
    outline,
  ),
  count: (await viewer.get(`/products/${id}`)).body.commentCount,
});

const exchange = async () => {
  const {maker, product} = await launch(server);
  const ada = await server.member('Ada');
  const question = await say(ada, product, 'Why?');
  const answer = await say(maker, product, 'Because', {parentId: question.id});
  return {maker, ada, product, question, answer};
};

test('threads come newest first and replies oldest first, each once across pages', async () => {
  const product = await server.product();
  const ada = await server.member();
  const numbers = Array.from({length: 25}, (_, index) => String(index));
  const {id: parentId} = await say(ada, product, 'Busy');
  for (const number of numbers) {
    await say(ada, product, number);
    await say(ada, product, number, {parentId});
  }

  const threads = await readAllPages(
    guest,
    `/products/${product.id}/comments`,
    7,
  );
  const busy = threads.pop();
  assert.deepEqual(threads.map(outline), numbers.toReversed());
  assert.equal(busy.replies.length, 10);
  const path = `/comments/${parentId}/replies`;
  assert.deepEqual((await readAllPages(guest, path, 4)).map(outline), numbers);
  const rest = (await guest.get(`${path}?cursor=${busy.repliesCursor}`)).body
    .items;
  assert.deepEqual([...busy.replies, ...rest].map(outline), numbers);

  const opened = await guest.get(`/comments/${rest.at(-1).id}/thread`);
  assert.deepEqual(opened.body, {thread: busy, comment: rest.at(-1)});
});

test('a deleted comment stays as a placeholder only while it has replies', async () => {
  const {maker, ada, product, question, answer} = await exchange();

  await ada.delete(`/comments/${question.id}`);
  assert.deepEqual(await seenBy(guest, product), {
    threads: [['[deleted]', 'Because']],
    count: 1,
  });

  await maker.delete(`/comments/${answer.id}`);
  assert.deepEqual(await seenBy(guest, product), {threads: [], count: 0});
  assert.equal((await guest.get(`/comments/${answer.id}/thread`)).status, 404);
});

test('hidden, then deleted, then unhidden, a comment counts 2, 1, 1, 1 and never returns', async () => {
  const product = await server.product();
  const ada = await server.member();
  await say(ada, product, 'Kind');
  const {id} = await say(ada, product, 'Rude');
  assert.equal((await seenBy(guest, product)).count, 2);

  for (const step of [
    () => setCommentHidden(context, id, true),
    () => ada.delete(`/comments/${id}`),
    () => setCommentHidden(context, id, false),
  ]) {
    await step();
    assert.deepEqual(await seenBy(ada, product), {threads: ['Kind'], count: 1});
  }
});

test('a comment that is both hidden and suspended returns only when both are lifted', async () => {
  const {ada, product, question} = await exchange();

  for (const step of [
    () => suspend(server, ada),
    () => setCommentHidden(context, question.id, true),
    () => suspend(server, ada, false),
  ]) {
    await step();
    assert.deepEqual(await seenBy(guest, product), {
      threads: [['[hidden]', 'Because']],
      count: 1,
    });
  }
  await setCommentHidden(context, question.id, false);
  assert.deepEqual(await seenBy(guest, product), {
    threads: [['Why?', 'Because']],
    count: 2,
  });
});

test("a block hides that member's comments from the blocker alone, and moves no count", async () => {
  const {maker, ada, product, question} = await exchange();
  await say(ada, product, 'Thanks', {parentId: question.id});
  await say(ada, product, 'Alone');
  await maker.put(`/blocks/${ada.id}`);

  assert.deepEqual(await seenBy(maker, product), {
    threads: [['[hidden]', 'Because']],
    count: 4,
  });
  for (const viewer of [guest, ada]) {
    assert.deepEqual(await seenBy(viewer, product), {
      threads: ['Alone', ['Why?', 'Because', 'Thanks']],
      count: 4,
    });
  }
});

test("a deleted member's comments stay with no text, unless they were already gone", async () => {
  const {ada, product} = await exchange();
  await say(ada, product, 'Alone');
  await ada.delete(`/comments/${(await say(ada, product, 'Oops')).id}`);
  await setCommentHidden(context, (await say(ada, product, 'Spam')).id, true);

  await eraseCommentsOf(context, ada.id);

  assert.deepEqual(await seenBy(guest, product), {
    threads: ['[authorDeleted]', ['[authorDeleted]', 'Because']],
    count: 1,
  });
});

test("a hidden product's comments are on no route", async () => {
  const {ada, product, question} = await exchange();
  await setProductHidden(context, product.id, true);

  for (const path of [
    `/products/${product.id}/comments`,
    `/products/${product.id}/comments/unanswered`,
    `/comments/${question.id}/replies`,
    `/comments/${question.id}/thread`,
  ]) {
    assert.equal((await ada.get(path)).status, 404, path);
  }
  const edit = await ada.patch(`/comments/${question.id}`, {body: 'Hello?'});
  assert.equal(edit.status, 404);
});

test('a comment is unanswered while no maker has a public reply under it', async () => {
  const {maker, ada, product, answer} = await exchange();
  await say(maker, product, 'Ask me anything');
  const open = await say(ada, product, 'Price?');
  await say(await server.member(), product, 'Same', {parentId: open.id});
  const unanswered = async () => {
    const path = `/products/${product.id}/comments/unanswered`;
    const {items, count} = (await maker.get(path)).body;
    return [count, ...items.map(comment => comment.body)];
  };

  assert.deepEqual(await unanswered(), [1, 'Price?']);
  await maker.delete(`/comments/${answer.id}`);
  assert.deepEqual(await unanswered(), [2, 'Price?', 'Why?']);
  await maker.put(`/blocks/${ada.id}`);
  assert.deepEqual(await unanswered(), [0]);
});
