import {fork} from 'node:child_process';
import {join} from 'node:path';
import {apiClient} from './apiClient.js';
import {signInAt} from './signInSteps.js';

const TODAY = '2026-03-10';

const bodyOf = ({status, body}) => {
  if (status >= 400) {
    throw new Error(`The demo answered ${status}: ${body.message}`);
  }
  return body;
};

const forkDemo = async () => {
  const child = fork(join(import.meta.dirname, 'demoProcess.js'), {
    // Far from UTC, so that a day read in local time would show.
    env: {...process.env, TZ: 'Asia/Tokyo'},
    execArgv: [],
    serialization: 'advanced',
  });
  const calls = [];
  const answer = () =>
    new Promise((resolve, reject) => calls.push({resolve, reject}));
  child.on('message', ({id, result, error}) =>
    error ? calls[id].reject(error) : calls[id].resolve(result),
  );
  child.on('exit', () => calls.at(-1).reject(new Error('The demo stopped.')));

  const url = await answer();
  // The demo ends itself when this process does.
  child.unref();
  child.channel.unref();
  const ask = (command, ...args) => {
    child.send({id: calls.length, command, args});
    return answer();
  };
  return {url, ask};
};

/** The demo with no sample, in a process of its own, for the app's tests. */
export const startTestDemo = async () => {
  const {url, ask} = await forkDemo();
  const guest = apiClient(url);
  const setClock = now => guest.put('/dev/clock', {now}).then(bodyOf);
  const addVotes = (productId, count) => ask('addVotes', productId, count);

  return {
    url,
    guest,
    today: TODAY,
    setClock,
    addVotes,

    /** Empties the database and sets the clock to noon on `today`. */
    reset: async () => {
      await ask('reset');
      await setClock(`${TODAY}T12:00:00Z`);
    },

    /** A template tag that runs SQL and gives the rows. */
    rows: (strings, ...values) => ask('rows', [...strings], values),

    /** The Member that `login` is at a provider, with `token`, `get`, `put`… */
    member: async (login, provider = 'google') => {
      const {token, user} = bodyOf(await signInAt(url, provider, login));
      return {...user, login, token, ...apiClient(url, token)};
    },

    /** A Product, launched today unless told otherwise, with `votes` real votes. */
    product: async ({votes, ...launch} = {}) => {
      const product = bodyOf(
        await guest.post('/dev/launches', {
          name: 'Ledgerleaf',
          tagline: 'Bookkeeping for one-person companies',
          launchDay: TODAY,
          ...launch,
        }),
      );
      if (votes) {
        await addVotes(product.id, votes);
      }
      return product;
    },
  };
};
