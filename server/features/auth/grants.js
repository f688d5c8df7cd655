import {addMinutes} from 'date-fns/addMinutes';
import {compactDecrypt, CompactEncrypt} from 'jose';
import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';
import {findProvider} from './providers/index.js';

const BATCH = 20;
const LONGEST_WAIT_MINUTES = 6 * 60;
// About a month of tries.
const MAX_FAILURES = 128;

const keyOf = context => context.secretFor('provider grants');

export const sealGrant = (context, grant) =>
  new CompactEncrypt(Buffer.from(grant))
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(keyOf(context));

const unsealGrant = async (context, sealed) => {
  const {plaintext} = await compactDecrypt(sealed, keyOf(context));
  return Buffer.from(plaintext).toString();
};

/** Leaves a grant for the job to revoke, so that nobody waits for its provider. */
export const queueRevocation = ({db, clock}, {provider, sealedGrant}) =>
  db.rows(sql`
    insert into revocations (id, provider, sealed_grant, due_at)
    values (${newId()}, ${provider}, ${sealedGrant}, ${clock.now()})`);

const tryRevocation = async (context, revocation) => {
  const {db, clock, log} = context;
  const {id, provider, sealedGrant, failures} = revocation;
  try {
    const grant = await unsealGrant(context, sealedGrant);
    await findProvider(context, provider).revoke(grant);
  } catch (err) {
    if (failures < MAX_FAILURES) {
      log.warn({err, provider}, 'A grant could not be revoked yet');
      const wait = Math.min(2 ** failures, LONGEST_WAIT_MINUTES);
      await db.rows(sql`
        update revocations
        set failures = failures + 1, due_at = ${addMinutes(clock.now(), wait)}
        where id = ${id}`);
      return;
    }
    log.error({err, provider}, 'Gave up revoking a grant');
  }
  await db.rows(sql`delete from revocations where id = ${id}`);
};

export const revokeDueGrants = async context => {
  const due = await context.db.rows(sql`
    select id, provider, sealed_grant, failures from revocations
    where due_at <= ${context.clock.now()} order by due_at limit ${BATCH}`);
  await Promise.all(due.map(revocation => tryRevocation(context, revocation)));
};
