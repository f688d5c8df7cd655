import {toPhrase} from './searchText.js';

const SHORTLIST_LETTERS = 3;

const hasEveryWord = (words, typed) =>
  typed.words.length > 0 &&
  typed.words.every(start => words.some(word => word.startsWith(start)));

const resembles = (phrase, typed) =>
  phrase.joined.startsWith(typed.joined) || hasEveryWord(phrase.words, typed);

// From the best way of matching to the weakest.
const WAYS = [
  ({name}, typed) => name.joined === typed.joined,
  ({name}, typed) => name.joined.startsWith(typed.joined),
  ({name}, typed) => hasEveryWord(name.words, typed),
  ({aliases}, typed) =>
    aliases.some(alias => alias.joined.startsWith(typed.joined)),
  ({words}, typed) => hasEveryWord(words, typed),
];

const aliasBehind = ({category, name, aliases}, typed) =>
  resembles(name, typed)
    ? undefined
    : category.aliases[aliases.findIndex(alias => resembles(alias, typed))];

/** Each category under the first one, two and three letters of all that it is called. */
const shortlist = categories => {
  const shortlists = new Map();
  for (const category of categories) {
    const phrases = [category.name, ...category.aliases].map(toPhrase);
    const words = phrases.flatMap(phrase => phrase.words);
    const entry = {
      category,
      name: phrases[0],
      aliases: phrases.slice(1),
      words,
    };
    for (const text of [...words, ...phrases.map(phrase => phrase.joined)]) {
      for (let length = 1; length <= SHORTLIST_LETTERS; length += 1) {
        const start = text.slice(0, length);
        shortlists.set(start, (shortlists.get(start) ?? new Set()).add(entry));
      }
    }
  }
  return text => [...(shortlists.get(text.slice(0, SHORTLIST_LETTERS)) ?? [])];
};

/**
 * Returns a function from a typed phrase to the categories that it means: the
 * exact name, then names that start so, then the rest, larger ones first.
 * One that was found by another word for it has that word as `matchedAlias`.
 */
export const createCategoryFinder = categories => {
  const startingLike = shortlist(
    [...categories].sort((a, b) => b.productCount - a.productCount),
  );
  return typed => {
    const entries = startingLike(typed.words[0] ?? typed.joined);
    const found = WAYS.flatMap(way =>
      entries.filter(entry => way(entry, typed)),
    );
    return [...new Set(found)].map(entry => ({
      ...entry.category,
      matchedAlias: aliasBehind(entry, typed),
    }));
  };
};
