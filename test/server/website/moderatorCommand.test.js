import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runSunup} from '../../support/command.js';
import {startTestServer} from '../../support/server.js';
import {lastingDatabase} from '../../support/storage.js';
import {visitor} from '../../support/website.js';

const env = await lastingDatabase();

const whileServing = async work => {
  const server = await startTestServer({env});
  return work(server).finally(server.close);
};

test('sunup moderator opens and closes moderation for a member', async () => {
  const noor = await whileServing(server => server.member('Noor'));
  const visit = () =>
    whileServing(server => visitor(server.url, noor).get('/moderation'));

  const added = await runSunup(['moderator', 'add', '@Noor'], env);
  assert.equal(added.stdout, '@noor is a moderator now.\n');
  assert.equal((await visit()).status, 200);
  await runSunup(['moderator', 'remove', 'noor'], env);
  assert.equal((await visit()).status, 403);
});

test('sunup moderator names a handle that nobody has', async () => {
  const {code, stderr} = await runSunup(['moderator', 'add', 'nobody'], env);
  assert.equal(code, 1);
  assert.match(stderr, /No member has the handle "nobody"/);
});
