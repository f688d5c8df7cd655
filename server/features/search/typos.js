import {sql} from 'kysely';
import {foldText} from '../../../domain/searchText.js';
import {
  entriesMatching,
  hasWordStarting,
  keepWordStarts,
  MEMBERS,
  PRODUCTS,
} from '../searchIndex/index.js';
import {categoryFinder} from './categories.js';
import {visibleMember, visibleProduct} from './groups.js';

// One slip turns a shorter word into too many others.
const CORRECTABLE = /^.{4,24}$/u;
const MAX_CORRECTIONS = 24;
const BLOCK_SIZE = 128;

const alphabets = new Map();

/** The letters near `letter` in Unicode, which are those of its script. */
const alphabetOf = letter => {
  const first = letter.codePointAt(0) - (letter.codePointAt(0) % BLOCK_SIZE);
  if (!alphabets.has(first)) {
    const block = Array.from({length: BLOCK_SIZE}, (_, at) =>
      String.fromCodePoint(first + at),
    );
    alphabets.set(
      first,
      block.filter(
        other => /[\p{L}\p{M}]/u.test(other) && foldText(other) === other,
      ),
    );
  }
  return alphabets.get(first);
};

/** All that is one swapped, extra, missing or wrong letter from `word`, likelier slips first. */
const correctionsOf = word => {
  const letters = [...word];
  const alphabet = alphabetOf(letters[0]);
  const everywhere = (removed, put) =>
    letters.flatMap((_, at) => {
      const before = letters.slice(0, at).join('');
      const after = letters.slice(at + removed).join('');
      return put(at).map(text => before + text + after);
    });
  return [
    ...new Set([
      ...everywhere(2, at => [(letters[at + 1] ?? '') + letters[at]]),
      ...everywhere(1, () => ['']),
      ...everywhere(0, () => alphabet),
      ...everywhere(1, () => alphabet),
    ]),
  ];
};

// Asked of visible rows, not of the word list, so nothing hidden changes a reply.
const keepUnseen = async (context, words) => {
  const isSeenIn = (shelf, visibleRow) => sql`
    exists (select from ${entriesMatching(shelf, sql`query`)}, lateral (${visibleRow} offset 0) found)`;
  const unseen = await context.db.rows(sql`
    select word from unnest(
      (select ${words}::text[]), (select ${words.map(hasWordStarting)}::text[])) as typed (word, query)
    where not ${isSeenIn(PRODUCTS, visibleProduct(context))}
      and not ${isSeenIn(MEMBERS, visibleMember)}`);
  return unseen.map(row => row.word);
};

/**
 * What a phrase that found nothing may have meant, if just one of its words is
 * unknown: the phrase with each known correction of that word.
 */
export const correctTypo = async (context, {exact, joined, words}) => {
  const findCategories = await categoryFinder(context);
  const isInCategory = word =>
    findCategories({joined: word, words: [word]}).length > 0;

  const doubtful = words.filter(
    word => CORRECTABLE.test(word) && !isInCategory(word),
  );
  const unknown =
    words.length > 1 && doubtful.length > 0
      ? await keepUnseen(context, doubtful)
      : doubtful;
  if (unknown.length !== 1) {
    return [];
  }

  const [typo] = unknown;
  const corrections = correctionsOf(typo);
  const indexed = new Set(await keepWordStarts(context, corrections));
  return corrections
    .filter(meant => indexed.has(meant) || isInCategory(meant))
    .slice(0, MAX_CORRECTIONS)
    .map(meant => ({
      exact: exact.replace(typo, meant),
      joined: joined.replace(typo, meant),
      words: words.map(word => (word === typo ? meant : word)),
    }));
};
