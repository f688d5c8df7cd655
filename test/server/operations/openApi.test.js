import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {describeApi, OPEN_API_FILE} from '../../../dev/describeApi.js';

test('the OpenAPI file describes the routes as they are', async () => {
  const isCurrent =
    (await readFile(OPEN_API_FILE, 'utf8')) === (await describeApi());
  assert.ok(isCurrent, 'Run `npm run openapi`.');
});
