import {closest} from 'fastest-levenshtein';
import {toPhrase} from '../../../domain/searchText.js';
import {listCategories} from './list.js';

/** The same for every spelling of a name: case, accents, punctuation, "and" or "&". */
export const spellingOf = name =>
  toPhrase(name.replace(/\sand\s/gi, ' ')).joined;

/**
 * Looks names up as a file spells them. Returns a Map from each to `{category}`
 * or, when no name, slug or alias fits, to `{nearest}`.
 */
export const matchCategories = async (context, names) => {
  const categories = await listCategories(context);
  const spelled = labelsOf =>
    categories.flatMap(category =>
      labelsOf(category).map(label => [spellingOf(label), category]),
    );
  // Later entries win, so a name beats another category's alias.
  const known = new Map([
    ...spelled(category => category.aliases),
    ...spelled(category => [category.slug]),
    ...spelled(category => [category.name]),
  ]);
  const spellings = [...known.keys()];

  const match = name => {
    const spelling = spellingOf(name);
    const category =
      known.get(spelling) ??
      known.get(`${spelling}s`) ??
      known.get(spelling.replace(/s$/, ''));
    return category
      ? {category}
      : {nearest: known.get(closest(spelling, spellings))};
  };
  return new Map([...new Set(names)].map(name => [name, match(name)]));
};
