import {invalid, tooFast, toRefusal} from '../../platform/errors.js';

const ROOM = /^(day|product):([\w-]{1,100})$/;
const MAX_ROOMS = 50;
const MAX_WAITING_REQUESTS = 100;

/** Answers one socket's `join` and `leave`. `rooms` has an `admit` per kind. */
export const answerRoomRequests = (socket, rooms) => {
  const joined = new Set();
  let lastRequest = Promise.resolve();
  let waiting = 0;

  const join = async (room, kind, key) => {
    if (!joined.has(room) && joined.size === MAX_ROOMS) {
      throw invalid(`A connection can watch at most ${MAX_ROOMS} rooms.`);
    }
    await rooms[kind].admit(key, socket);
    joined.add(room);
    socket.join(room);
  };

  const leave = room => {
    joined.delete(room);
    socket.leave(room);
  };

  // One at a time, so that a leave can't overtake the join before it.
  const inTurn = async (act, room) => {
    const parts = typeof room === 'string' && room.match(ROOM);
    if (!parts) {
      throw invalid('A room is day:YYYY-MM-DD or product:ID.');
    }
    if (waiting === MAX_WAITING_REQUESTS) {
      throw tooFast();
    }
    waiting += 1;
    const request = lastRequest.then(() => act(...parts));
    lastRequest = Promise.allSettled([request]).then(() => {
      waiting -= 1;
    });
    return request;
  };

  for (const [name, act] of Object.entries({join, leave})) {
    socket.on(name, async (...message) => {
      const answer = await inTurn(act, message[0]).then(
        () => ({ok: true}),
        error => {
          const {code, message} = toRefusal(error);
          return {ok: false, code, message};
        },
      );
      message.find(part => typeof part === 'function')?.(answer);
    });
  }
};
