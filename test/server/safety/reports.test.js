import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay} from '../../../domain/days.js';
import {listOpenReports} from '../../../server/features/moderation/index.js';
import {addModerator} from '../../support/moderator.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {comment, report} from './steps.js';

const server = await useTestServer();

const openReports = async () =>
  (await listOpenReports(server.context, {})).items;

test('a member has one open report per product, comment or profile', async () => {
  const [ada, teo] = [await server.member(), await server.member()];
  const product = await server.product();
  const targets = {product, comment: await comment(teo, product), user: teo};

  for (const [type, target] of Object.entries(targets)) {
    assert.equal((await report(ada, type, target)).status, 201);
    const {status, body} = await report(ada, type, target, {reason: 'abuse'});
    assert.deepEqual([status, body.message], [409, 'Already reported.']);
  }
  assert.equal((await openReports()).length, 3);
});

test('two reports sent at once store one', async () => {
  const [ada, product] = [await server.member(), await server.product()];
  const replies = await Promise.all([
    report(ada, 'product', product),
    report(ada, 'product', product),
  ]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 409]);
  assert.equal((await openReports())[0].reportCount, 1);
});

test('once a report is closed, its target may be reported again', async () => {
  const [ada, product] = [await server.member(), await server.product()];
  await report(ada, 'product', product);
  await (await addModerator(server)).act('dismiss', 'product', product.id);

  assert.deepEqual(await openReports(), []);
  assert.equal((await report(ada, 'product', product)).status, 201);
});

test('reports are grouped by target, each with the text as it was reported', async () => {
  const [ada, rin] = [await server.member('Ada'), await server.member('Rin')];
  const teo = await server.member('Teo');
  const written = await comment(teo, await server.product(), 'Buy followers');
  await report(ada, 'comment', written, {note: ' Third time today\r\n'});
  await teo.patch(`/comments/${written.id}`, {body: 'Lovely app'});
  await report(rin, 'comment', written, {reason: 'other'});

  const [{target, reports}, ...others] = await openReports();
  assert.deepEqual(others, []);
  assert.deepEqual(
    [target.text, target.authors[0].handle, target.product.name],
    ['Lovely app', 'teo', 'Ledgerleaf'],
  );
  assert.deepEqual(
    reports.map(it => [
      it.reporter.handle,
      it.reason,
      it.note,
      it.reportedText,
    ]),
    [
      ['ada', 'spam', 'Third time today', 'Buy followers'],
      ['rin', 'other', null, 'Lovely app'],
    ],
  );
});

test('a note takes 500 characters and no more', async () => {
  const [ada, product] = [await server.member(), await server.product()];
  const send = count =>
    report(ada, 'product', product, {note: '👩‍💻'.repeat(count)});
  const {status, body} = await send(501);

  assert.deepEqual([status, body.field], [422, 'note']);
  assert.equal((await send(500)).status, 201);
});

test('only what is public can be reported, and never oneself', async () => {
  const ada = await server.member();
  const scheduled = await server.product({launchDay: shiftDay(TODAY, 1)});

  assert.equal((await report(ada, 'product', scheduled)).status, 404);
  assert.equal((await report(ada, 'comment', {id: 'missing'})).status, 404);
  assert.equal((await report(ada, 'user', ada)).status, 422);
});
