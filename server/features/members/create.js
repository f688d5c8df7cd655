import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';
import {inTransaction} from '../../platform/transaction.js';
import {indexMembers} from '../searchIndex/index.js';
import {deriveNames, proposeHandle} from './names.js';
import {memberColumns, selectMembers} from './shape.js';

/** Stores each draft under the first handle that the unique key accepts. */
const insertMembers = async (context, drafts) => {
  const stored = new Map();
  for (let attempt = 1; stored.size < drafts.length; attempt += 1) {
    const rows = drafts
      .filter(draft => !stored.has(draft.id))
      .map(draft => ({...draft, handle: proposeHandle(draft.stem, attempt)}));
    const members = await selectMembers(
      context,
      sql`
        insert into members as m (id, handle, display_name, import_key, imported, created_at)
        select *, "importKey" is not null, ${context.clock.now()}
        from json_to_recordset(${JSON.stringify(rows)})
          as given (id text, handle text, "displayName" text, "importKey" text)
        on conflict (handle) do nothing
        returning ${memberColumns}`,
    );
    members.forEach(member => stored.set(member.id, member));
  }
  await indexMembers(context, [...stored.keys()]);
  return [...stored.values()];
};

/** A new Member from a provider's `{name, login}`, either of which may be missing. */
export const createMember = (context, known) =>
  inTransaction(context, async context => {
    const [member] = await insertMembers(context, [
      {id: newId(), ...deriveNames(known)},
    ]);
    return member;
  });

const toImportedDraft = name => {
  const names = deriveNames({name: name.trim().replace(/^@/, '')});
  const importKey = names.displayName.normalize('NFKC').toLowerCase();
  return {id: newId(), ...names, importKey};
};

/**
 * A Map from each of `names` to the id of its imported profile, which is made
 * where there is none. A member who can sign in is never matched.
 */
export const createImportedMembers = (context, names) =>
  inTransaction(context, async context => {
    const drafts = names.map(toImportedDraft);
    const found = await context.db.rows(sql`
      select import_key, id from members
      where import_key = any(${drafts.map(draft => draft.importKey)})`);
    const ids = new Map(found.map(row => [row.importKey, row.id]));
    const missing = [];
    for (const draft of drafts) {
      if (!ids.has(draft.importKey)) {
        ids.set(draft.importKey, draft.id);
        missing.push(draft);
      }
    }
    await insertMembers(context, missing);
    return new Map(
      names.map((name, index) => [name, ids.get(drafts[index].importKey)]),
    );
  });
