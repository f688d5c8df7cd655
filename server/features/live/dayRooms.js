import {FIRST_DAY, isDay} from '../../../domain/days.js';
import {invalid} from '../../platform/errors.js';
import {readStandings} from '../votes/index.js';
import {createPacer} from './pacer.js';

// A room's event rate falls as it fills, so that the API keeps its share of the core.
const DELIVERIES_PER_MS = 32;
const SHORTEST_REST_MS = 20;

/** The rooms `day:YYYY-MM-DD` of this process. */
export const createDayRooms = (context, io) => {
  const {adapter} = io.sockets;
  const pacers = new Map();
  adapter.on('delete-room', room => pacers.delete(room));

  const countWatchers = room => adapter.rooms.get(room)?.size ?? 0;

  const createRoomPacer = room =>
    createPacer(context, {
      batchSize: 1,
      restMs: () =>
        Math.max(SHORTEST_REST_MS, countWatchers(room) / DELIVERIES_PER_MS),
      send: async productIds => {
        if (countWatchers(room) > 0) {
          for (const standing of await readStandings(context, productIds)) {
            io.local.to(room).emit('rank:update', standing);
          }
        }
      },
    });

  return {
    admit: day => {
      if (!isDay(day) || day < FIRST_DAY) {
        throw invalid('That is not a launch day.');
      }
    },
    countChanged: ({productId, launchDay}) => {
      const room = `day:${launchDay}`;
      if (countWatchers(room) > 0) {
        pacers.set(room, pacers.get(room) ?? createRoomPacer(room));
        pacers.get(room)([productId]);
      }
    },
    listChanged: day => io.local.to(`day:${day}`).emit('day:changed', {day}),
    watchedDays: () =>
      [...adapter.rooms.keys()]
        .filter(room => room.startsWith('day:'))
        .map(room => room.slice('day:'.length)),
  };
};
