import {after, beforeEach} from 'node:test';
import {startLocalProvider} from '../../dev/provider/index.js';
import {apiClient} from './apiClient.js';
import {freePort} from './freePort.js';
import {useTestServer} from './server.js';
import {signInAt} from './signInSteps.js';

/**
 * `useTestServer` with the local provider behind all four sign-ins. Its `signIn`
 * gives a member like `server.member`, made by the real exchange.
 */
export const useSignInServer = async ({env, ...options} = {}) => {
  const PORT = await freePort();
  const provider = await startLocalProvider({
    publicUrl: `http://127.0.0.1:${PORT}`,
  });
  const server = await useTestServer({
    ...options,
    env: {PORT, ...provider.settings, ...env},
  });
  beforeEach(() => {
    provider.appleGrants.clear();
    provider.setDown(false);
  });
  after(provider.close);

  const signIn = async (...who) => {
    const {status, body} = await signInAt(server.url, ...who);
    if (status !== 200) {
      throw new Error(`Sign-in got ${status}: ${body.message}`);
    }
    const {user, token, isNew} = body;
    return {...user, token, isNew, ...apiClient(server.url, token)};
  };
  return {...server, provider, signIn};
};
