import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {runSunup} from '../../support/command.js';
import {startTestServer} from '../../support/server.js';
import {lastingDatabase} from '../../support/storage.js';
import {AWKWARD_TEXT} from './smallBoard.js';

// Each file is that release's backup of `writeSmallBoard`.
const FOLDER = join(import.meta.dirname, 'released');

for (const file of readdirSync(FOLDER)) {
  test(`${file} restores whole`, async t => {
    const env = await lastingDatabase();
    assert.equal(
      (await runSunup(['restore', join(FOLDER, file)], env)).stderr,
      '',
    );
    assert.equal((await runSunup(['check'], env)).code, 0);
    const server = await startTestServer({env});
    t.after(server.close);
    server.clock.set('2100-01-01');
    const read = async path => (await server.guest.get(path)).body;

    const [{id}] = (await read('/search?q=ledgerleaf')).products;
    const product = await read(`/products/${id}`);
    const comments = await read(`/products/${id}/comments`);
    assert.deepEqual(
      [
        product.description,
        product.voteCount,
        product.makers[0].followerCount,
        comments.items[0].body,
      ],
      [AWKWARD_TEXT, 2, 1, AWKWARD_TEXT],
    );
    assert.equal((await fetch(product.logoUrl)).status, 200);
  });
}
