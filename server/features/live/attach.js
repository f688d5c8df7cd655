import {acceptSockets} from './connections.js';
import {createDayRooms} from './dayRooms.js';
import {linkProcesses} from './otherProcesses.js';
import {createProductRooms} from './productRooms.js';
import {answerRoomRequests} from './roomRequests.js';

const TICK_MS = 1000;

/** Turns what was committed, here or in another process, into socket events. */
export const attachLive = (app, serverContext) => {
  const stop = new AbortController();
  const context = {...serverContext, stopped: stop.signal};
  const io = acceptSockets(app.server, context);

  // Linking replaces the adapter, so it comes before the rooms that listen to it.
  const others =
    context.settings.DATABASE_URL &&
    linkProcesses(context, io, {
      onEvent: (name, subject) => deliveries[name](subject),
      onListening: () => {
        days.watchedDays().forEach(days.listChanged);
        products.recheckAll();
      },
    });
  const days = createDayRooms(context, io);
  const products = createProductRooms(context, io);
  io.on('connection', socket =>
    answerRoomRequests(socket, {day: days, product: products}),
  );

  const deliveries = {
    count: product => {
      days.countChanged(product);
      products.dayMoved(product.launchDay);
    },
    day: day => {
      days.listChanged(day);
      products.dayMoved(day);
    },
    push: memberId => io.local.to(`member:${memberId}`).emit('push'),
    signOut: sessionId =>
      io.local.in(`session:${sessionId}`).disconnectSockets(true),
  };

  const deliver = (name, subjects) =>
    subjects.forEach(subject => {
      deliveries[name](subject);
      others?.send(name, subject);
    });

  context.events
    .on('votes:changed', counts =>
      deliver(
        'count',
        counts.map(({productId, launchDay}) => ({productId, launchDay})),
      ),
    )
    .on('day:changed', ({day}) => deliver('day', [day]))
    .on('push:waiting', ({memberIds}) => deliver('push', memberIds))
    .on('sessions:closed', ({sessionIds}) => deliver('signOut', sessionIds));

  // No write marks midnight, yet that is when a day's launches join it.
  let today = context.clock.today();
  const ticker = setInterval(() => {
    products.timePassed();
    if (today !== context.clock.today()) {
      today = context.clock.today();
      days.listChanged(today);
    }
  }, TICK_MS);

  app.addHook('preClose', async () => {
    stop.abort();
    clearInterval(ticker);
    // Closing transports, not sockets, lets clients reconnect by themselves.
    io.engine.close();
    await io.sockets.adapter.close();
    await others?.close();
  });
};
