import {createAdapter} from '@socket.io/postgres-adapter';
import pg from 'pg';
import {createPool} from '../../platform/database/pool.js';
import {createPacer} from './pacer.js';

const REST_MS = 25;
const NEVER = new Promise(() => {});

/**
 * Carries events to the other server processes on the same PostgreSQL, and hands
 * theirs to `onEvent`. `onListening` runs each time the link is made: what was
 * sent while it was down is lost.
 */
export const linkProcesses = (context, io, {onEvent, onListening}) => {
  const {settings, log} = context;
  const config = {connectionString: settings.DATABASE_URL, keepAlive: true};
  const senders = createPool({...config, max: 1}, log);
  const errorHandler = err =>
    log.warn({err}, 'The link between processes failed');
  let listener;

  // The adapter's listening connection is kept out of the pool, because the
  // adapter never returns a broken one, and may ask again after it is closed.
  const connect = async () => {
    if (senders.ending) {
      return NEVER;
    }
    listener = Object.assign(new pg.Client(config), {release: () => {}});
    await listener.on('error', errorHandler).connect();
    return listener.once('drain', onListening);
  };

  io.adapter(
    createAdapter(
      {connect, query: senders.query.bind(senders)},
      {errorHandler},
    ),
  );
  io.on('events', events =>
    events.forEach(event => onEvent(...JSON.parse(event))),
  );

  const queue = createPacer(context, {
    restMs: () => REST_MS,
    send: events => io.serverSideEmit('events', events),
  });

  return {
    // As text, so that equal events merge.
    send: (...event) => queue([JSON.stringify(event)]),
    close: () => Promise.all([senders.end(), listener.end()]),
  };
};
