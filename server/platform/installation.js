import {hkdfSync, randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {invalid} from './errors.js';

/**
 * Stamps a new database with its `kind` and a random secret, and refuses one of
 * another kind, so that test logins never meet real data. Returns a function
 * that gives a 32-byte key for each purpose.
 */
export const claimInstallation = async (db, kind) => {
  await db.rows(sql`
    insert into installation (kind, secret) values (${kind}, ${randomBytes(32)})
    on conflict do nothing`);
  const stamp = await db.row(sql`select kind, secret from installation`);
  if (stamp.kind !== kind) {
    throw invalid(
      `This is a ${stamp.kind} database, and this program opens only ${kind} ones.`,
    );
  }
  return purpose =>
    Buffer.from(hkdfSync('sha256', stamp.secret, '', purpose, 32));
};
