import {startServer} from '../server/app.js';
import {openContext} from '../server/context.js';
import {readSettings} from '../server/platform/settings.js';
import {readDemoSettings} from './demoSettings.js';
import {devRoutes} from './devRoutes.js';
import {openMemoryEngine} from './memoryDatabase.js';
import {createSettableClock} from './settableClock.js';

/**
 * Starts the real server with the local provider, the test logins, the /dev
 * routes and the sample that `env` asks for. Returns `{url, context, close}`.
 */
export const startDemo = async env => {
  const {isInMemory, serverEnv} = readDemoSettings(env);
  const settings = readSettings(serverEnv);
  const context = await openContext({
    kind: 'demo',
    settings,
    clock: createSettableClock(),
    engine: isInMemory ? await openMemoryEngine() : undefined,
  });
  const app = await startServer(context, {
    extend: app => {
      app.register(devRoutes, {context, prefix: '/dev'});
      app.register(devRoutes, {context, prefix: '/api/dev'});
    },
  });
  return {url: settings.PUBLIC_URL, context, close: () => app.close()};
};
