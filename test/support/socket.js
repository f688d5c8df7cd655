import {io} from 'socket.io-client';

/**
 * Connects to `url`, joins `rooms`, and closes when the test `t` ends.
 * `heard(name)` lists what that event has carried so far.
 */
export const watch = async (t, url, {token, rooms = [], ...options} = {}) => {
  const socket = io(url, {
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
    ...options,
  });
  t.after(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  for (const room of rooms) {
    await socket.emitWithAck('join', room);
  }
  const heard = name =>
    events.filter(event => event.name === name).map(event => event.payload);
  return {socket, heard};
};
