import assert from 'node:assert/strict';
import {apiClient} from './apiClient.js';
import {spawnSunup} from './command.js';
import {eventually} from './eventually.js';
import {freePort} from './freePort.js';

/** Whether to run the long form of a test, as `npm run test:long` does. */
export const IS_LONG = Boolean(process.env.LONG_TESTS);

/** Runs `sunup serve` until the test `t` ends, and waits until it answers. */
export const serveInProcess = async (t, env, program) => {
  const settings = {PORT: await freePort(), RATE_LIMIT_SCALE: 1000, ...env};
  const server = spawnSunup(['serve'], settings, program);
  const stop = signal => {
    server.child.kill(signal);
    return server.ended;
  };
  t.after(() => stop('SIGKILL'));

  await eventually(() =>
    assert.ok(
      server.output.stdout.includes('Sunup is at') ||
        server.child.exitCode !== null,
    ),
  );
  assert.equal(server.child.exitCode, null, server.output.stderr);
  const url = `http://127.0.0.1:${settings.PORT}`;
  return {...server, url, stop, as: member => apiClient(url, member?.token)};
};
