import {startServer} from '../server/app.js';
import {openContext} from '../server/context.js';
import {readSettings} from '../server/platform/settings.js';
import {readDemoSettings} from './demoSettings.js';
import {devRoutes} from './devRoutes.js';
import {openMemoryEngine} from './memoryDatabase.js';
import {startLocalProvider} from './provider/index.js';
import {artRoutes, keepSample} from './sample/index.js';
import {createSettableClock} from './settableClock.js';
import {addTestMembers, TEST_LOGINS} from './testLogins.js';

const fillDatabase = async (context, sample, report) => {
  try {
    await addTestMembers(context);
    if (sample !== 'none') {
      await keepSample(context, sample, report);
    }
  } catch (error) {
    await context.db.close();
    throw error;
  }
};

/**
 * Starts the real server with the local provider, the test logins, the /dev
 * routes and the sample that `env` asks for. `report` hears each step of making
 * that sample. Returns `{url, context, close}`.
 */
export const startDemo = async (
  env,
  {report, clock = createSettableClock()} = {},
) => {
  const {sample, providerPort, isInMemory, serverEnv} = readDemoSettings(env);
  const url = readSettings(serverEnv).PUBLIC_URL;
  const provider = await startLocalProvider({
    publicUrl: url,
    logins: TEST_LOGINS,
    port: providerPort,
  });
  try {
    const context = await openContext({
      kind: 'demo',
      settings: readSettings({...serverEnv, ...provider.settings}),
      clock,
      engine: isInMemory ? await openMemoryEngine() : undefined,
    });
    await fillDatabase(context, sample, report);
    const app = await startServer(context, {
      extend: app => {
        app.addHook('onClose', provider.close);
        app.register(devRoutes, {context, prefix: '/dev'});
        app.register(devRoutes, {context, prefix: '/api/dev'});
        app.register(artRoutes);
      },
    });
    return {url, context, close: () => app.close()};
  } catch (error) {
    await provider.close();
    throw error;
  }
};
