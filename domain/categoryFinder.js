import {toPhrase} from './searchText.js';

const hasEveryWord = (words, typed) =>
  typed.words.length > 0 &&
  typed.words.every(start => words.some(word => word.startsWith(start)));

const resembles = (phrase, typed) =>
  phrase.joined.startsWith(typed.joined) || hasEveryWord(phrase.words, typed);

// From the best way of matching to the weakest.
const WAYS = [
  ({name}, typed) => name.joined === typed.joined,
  ({name}, typed) => name.joined.startsWith(typed.joined),
  ({words, aliases}, typed) =>
    hasEveryWord(words, typed) ||
    aliases.some(alias => alias.joined.startsWith(typed.joined)),
];

const aliasBehind = ({category, name, aliases}, typed) =>
  resembles(name, typed)
    ? undefined
    : category.aliases[aliases.findIndex(alias => resembles(alias, typed))];

/**
 * Returns a function from a typed phrase to the categories that it means: the
 * exact name, then names that start so, then the rest, larger ones first.
 * One that was found by another word for it has that word as `matchedAlias`.
 */
export const createCategoryFinder = categories => {
  const entries = categories
    .map(category => {
      const [name, ...aliases] = [category.name, ...category.aliases].map(
        toPhrase,
      );
      const words = [name, ...aliases].flatMap(phrase => phrase.words);
      return {category, name, aliases, words};
    })
    .sort((a, b) => b.category.productCount - a.category.productCount);

  return typed => {
    const found = typed.joined
      ? WAYS.flatMap(matches => entries.filter(entry => matches(entry, typed)))
      : [];
    return [...new Set(found)].map(entry => ({
      ...entry.category,
      matchedAlias: aliasBehind(entry, typed),
    }));
  };
};
