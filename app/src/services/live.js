import {io} from 'socket.io-client';
import {SERVER_URL} from '../constants/serverUrl';
import {createSignal} from '../utils/signal';
import {sessionRefused} from './api';
import {credentials} from './credentials';

const RETRY_AFTER_REFUSAL = 10_000;

/** `(room, {isJoined, missedEvents})`, whenever the socket enters or leaves one. */
export const roomChanged = createSignal();

const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: 15_000,
  auth: send => send({token: credentials.token() ?? undefined}),
});

/** Room → `{watchers, missedEvents}` */
const rooms = new Map();
let retryTimer;

const join = name =>
  socket.emit('join', name, ({ok}) => {
    const room = rooms.get(name);
    if (room) {
      roomChanged.emit(name, {isJoined: ok, missedEvents: room.missedEvents});
    }
  });

// The server replays nothing, so what was sent meanwhile has to be fetched.
const loseRooms = () =>
  rooms.forEach((room, name) => {
    room.missedEvents = true;
    roomChanged.emit(name, {isJoined: false});
  });

socket.on('connect', () => rooms.forEach((room, name) => join(name)));

// Socket.IO reconnects by itself, except after the server has turned it away.
socket.on('disconnect', reason => {
  loseRooms();
  if (reason === 'io server disconnect') {
    socket.connect();
  }
});

socket.on('connect_error', error => {
  loseRooms();
  if (error.data?.code === 'signed_out') {
    sessionRefused.emit();
  } else if (!socket.active) {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL);
  }
});

/** The one socket: its rooms, which are rejoined after a break, and its events. */
export const live = {
  /** Connects now, without waiting for the next attempt of a backoff. */
  connect: () => {
    if (!socket.connected) {
      live.restart();
    }
  },

  /** Connects anew, with whichever token the app now holds. */
  restart: () => socket.disconnect().connect(),

  disconnect: () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  },

  /** Listens until the returned function is called. */
  on: (event, listener) => {
    socket.on(event, listener);
    return () => {
      socket.off(event, listener);
    };
  },

  /** Stays in a room until each watcher has called the returned function. */
  watch: name => {
    const room = rooms.get(name) ?? {watchers: 0, missedEvents: false};
    rooms.set(name, room);
    room.watchers += 1;
    if (room.watchers === 1 && socket.connected) {
      join(name);
    }
    return () => {
      room.watchers -= 1;
      if (room.watchers === 0) {
        rooms.delete(name);
        roomChanged.emit(name, {isJoined: false});
        if (socket.connected) {
          socket.emit('leave', name);
        }
      }
    };
  },
};
