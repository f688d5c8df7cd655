import {api} from './api';
import {credentials} from './credentials';
import {storage} from './storage';

const DELIVERED_KEY = 'personal:pushes';
const PAGE = {params: {limit: 100}};

let lastTurn = Promise.resolve();

const collect = async deliver => {
  const token = credentials.token();
  const {items, nextCursor} = await api.get('/pushes', PAGE);
  if (items.length === 0 || token !== credentials.token()) {
    return;
  }
  // When an acknowledgement is lost, the server offers the same pushes again.
  const delivered = (await storage.read(DELIVERED_KEY)) ?? [];
  for (const push of items.filter(({id}) => !delivered.includes(id))) {
    await deliver(push);
  }
  const ids = items.map(({id}) => id);
  await storage.write(DELIVERED_KEY, ids);
  await api.post('/pushes/ack', {ids});
  if (nextCursor) {
    await collect(deliver);
  }
};

/**
 * Hands each push that waits for this device to `deliver`, once. After a
 * failure the pushes stay on the server for the next call.
 */
export const collectPushes = deliver => {
  lastTurn = lastTurn
    .then(() => credentials.token() && collect(deliver))
    .catch(() => {});
  return lastTurn;
};
