import assert from 'node:assert/strict';
import {recountCommentsOf} from '../../server/features/comments/index.js';
import {setSuspended} from '../../server/features/members/index.js';
import {inTransaction} from '../../server/platform/transaction.js';
import {TODAY} from './server.js';

export const at = time => `${TODAY}T${time}Z`;

export const withDevice = async member => {
  const device = {token: 'a-token', platform: 'ios'};
  assert.equal((await member.post('/devices', device)).status, 204);
  return member;
};

/** Ledgerleaf, launched today by Mara, whose phone is registered. */
export const launch = async server => {
  const maker = await withDevice(await server.member('Mara'));
  return {maker, product: await server.product({makerIds: [maker.id]})};
};

/** Collects and acknowledges a device's pushes, as the app does. */
export const takePushes = async member => {
  const {items} = (await member.get('/pushes')).body;
  await member.post('/pushes/ack', {ids: items.map(push => push.id)});
  return items.map(push => `${push.title}: ${push.body}`);
};

export const activityOf = async member =>
  (await member.get('/activity')).body.items.map(
    entry => `${entry.type} by ${entry.actor.displayName}`,
  );

export const suspend = (server, member, suspended = true) =>
  inTransaction(server.context, async context => {
    await setSuspended(context, member.id, suspended);
    await recountCommentsOf(context, member.id);
  });
