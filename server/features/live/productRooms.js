import {isDeepStrictEqual} from 'node:util';
import {productNotFound} from '../products/index.js';
import {readStandings} from '../votes/index.js';
import {createPacer} from './pacer.js';

const REST_MS = 100;

const roomOf = productId => `product:${productId}`;

/** The rooms `product:ID` of this process, each told when any figure moves. */
export const createProductRooms = (context, io) => {
  const lastKnown = new Map();
  io.sockets.adapter.on('delete-room', room => lastKnown.delete(room));

  const sendChanges = async productIds => {
    const watched = productIds.filter(id => lastKnown.has(roomOf(id)));
    const standings =
      watched.length > 0 ? await readStandings(context, watched) : [];
    for (const standing of standings) {
      const room = roomOf(standing.productId);
      if (
        lastKnown.has(room) &&
        !isDeepStrictEqual(lastKnown.get(room), standing)
      ) {
        lastKnown.set(room, standing);
        io.local.to(room).emit('rank:update', standing);
      }
    }
  };

  const queue = createPacer(context, {
    send: sendChanges,
    restMs: () => REST_MS,
  });

  const recheck = mayHaveMoved =>
    queue(
      [...lastKnown.values()]
        .filter(mayHaveMoved)
        .map(({productId}) => productId),
    );

  return {
    admit: async (productId, socket) => {
      const [standing] = await readStandings(context, [productId]);
      if (!standing) {
        throw productNotFound();
      }
      if (socket.connected && !lastKnown.has(roomOf(productId))) {
        lastKnown.set(roomOf(productId), standing);
      }
    },
    dayMoved: day => recheck(standing => standing.launchDay === day),
    timePassed: () => recheck(standing => standing.votesLastHour > 0),
    recheckAll: () => recheck(() => true),
  };
};
