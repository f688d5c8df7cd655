// The far end of demo.js: runs the demo, and does what no route can do.
import {sql} from 'kysely';
import {startDemo} from '../../dev/startDemo.js';
import {createMember} from '../../server/features/members/index.js';
import {castVotes} from '../../server/features/votes/index.js';
import {newId} from '../../server/platform/ids.js';
import {emptyDatabase} from './emptyDatabase.js';
import {eventually} from './eventually.js';
import {freePort} from './freePort.js';
import {createPostgresDatabase, TEST_DATABASE_URL} from './postgres.js';

const postgres = TEST_DATABASE_URL ? await createPostgresDatabase() : null;
const {url, context, close} = await startDemo({
  PORT: await freePort(),
  DEMO_SAMPLE: 'none',
  DEMO_DATABASE: postgres?.url ?? 'memory',
  LOG_LEVEL: 'error',
  RATE_LIMIT_SCALE: 1000,
});

const COMMANDS = {
  // A request left over from the last test can deadlock with the truncation.
  reset: () => eventually(() => emptyDatabase(context)),
  rows: (strings, values) => context.db.rows(sql(strings, ...values)),
  addVotes: async (productId, count) => {
    const wishes = [];
    while (wishes.length < count) {
      const name = `Voter ${wishes.length + 1}`;
      const voter = await createMember(context, {name, login: newId()});
      wishes.push({memberId: voter.id, productId, voted: true});
    }
    await castVotes(context, wishes);
  },
};

process.on('message', ({id, command, args}) =>
  COMMANDS[command](...args).then(
    result => process.send({id, result}),
    error => process.send({id, error}),
  ),
);
process.once('disconnect', async () => {
  await close();
  await postgres?.drop();
  process.exit();
});
process.send({id: 0, result: url});
