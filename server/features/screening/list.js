import {sql} from 'kysely';
import {notFound, repeated} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {inTransaction} from '../../platform/transaction.js';
import {hostOf, plainWords} from './terms.js';

const parseTerm = text => {
  const host = !text.includes(' ') && hostOf(text.replace(/^\*?\./, ''));
  const term = host || plainWords(text);
  return term ? {term, kind: host ? 'domain' : 'word'} : null;
};

const TERM = {
  label: 'Word or domain',
  min: 1,
  max: 200,
  parse: parseTerm,
  hint: 'Enter a word, a phrase or a domain such as example.com.',
};

/** Every banned `{term, kind}`, in order. */
export const listBannedTerms = ({db, cache}) =>
  cache.read({key: 'bannedTerms', until: 'bannedTerms:changed'}, () =>
    db.rows(sql`select term, kind from banned_terms order by term`),
  );

/** Bans a word, a phrase or the domain of an address. Gives `{term, kind}`. */
export const banTerm = (context, typed) =>
  inTransaction(context, async ({db, events}) => {
    const {term, kind} = readFields({term: TERM}, {term: typed}).term;
    const added = await db.row(sql`
      insert into banned_terms (term, kind) values (${term}, ${kind})
      on conflict do nothing returning term, kind`);
    if (!added) {
      throw repeated(`"${term}" is already banned.`, {field: 'term'});
    }
    events.emit('bannedTerms:changed');
    return added;
  });

export const unbanTerm = (context, term) =>
  inTransaction(context, async ({db, events}) => {
    const removed = await db.row(sql`
      delete from banned_terms where term = ${term} returning term, kind`);
    if (!removed) {
      throw notFound('This ban');
    }
    events.emit('bannedTerms:changed');
    return removed;
  });
