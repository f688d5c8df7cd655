import {sql} from 'kysely';
import {foldText} from '../../../domain/searchText.js';
import {repeated} from '../../platform/errors.js';
import {readFields} from '../../platform/fields.js';
import {newId} from '../../platform/ids.js';
import {inTransaction} from '../../platform/transaction.js';
import {CATALOGUE} from './catalogue.js';
import {findCategory, listCategories} from './list.js';
import {spellingOf} from './match.js';

const DEFAULT_ICON = 'shape-outline';

/** The browser's icon font holds these, and not the whole set. */
export const CATEGORY_ICONS = CATALOGUE.map(category => category.icon).sort();

export const CATEGORY_FIELDS = {
  name: {label: 'Name', min: 2, max: 30},
  description: {label: 'Description', min: 0, max: 60},
  aliases: {
    label: 'Other words',
    min: 0,
    max: 300,
  },
  icon: {
    label: 'Icon',
    min: 0,
    max: 60,
    parse: icon => (CATEGORY_ICONS.includes(icon) ? icon : null),
    hint: 'Choose an icon from the list.',
  },
};

/** Runs `write` once no category but `id` is known to be called `name`. */
const withFreeName = (context, {id, name}, write) =>
  inTransaction(context, async context => {
    await context.db.rows(
      sql`lock table categories in share row exclusive mode`,
    );
    const categories = await listCategories(context);
    const twin = categories.find(
      other => other.id !== id && spellingOf(other.name) === spellingOf(name),
    );
    if (twin) {
      const message = `There is already a category called ${twin.name}.`;
      throw repeated(message, {field: 'name', problems: {name: message}});
    }
    // Products carry their categories' names, so they change too.
    context.events.emit('categories:changed');
    context.events.emit('products:changed');
    const written = await context.db.row(write(categories));
    return findCategory(context, written.id);
  });

const freeSlug = (name, categories) => {
  const parts = foldText(name).match(/[a-z\d]+/g) ?? [];
  const slug = parts.join('-');
  const isFree = slug && !categories.some(other => other.slug === slug);
  return isFree ? slug : [...parts, newId()].join('-');
};

/** Takes a form's text: `{name, description?, icon?, aliases?}`, aliases with commas. */
export const addCategory = async (context, input) => {
  const {name, description, icon, aliases} = readFields(CATEGORY_FIELDS, input);
  return withFreeName(context, {name}, categories => {
    const slug = freeSlug(name, categories);
    return sql`
      insert into categories (id, slug, name, icon, description, aliases)
      values (${slug}, ${slug}, ${name}, ${icon || DEFAULT_ICON}, ${description},
        ${aliases.split(/ ?, ?/).filter(Boolean)})
      returning id`;
  });
};

/** The slug stays, and links with it. The result adds `previousName`. */
export const renameCategory = async (context, idOrSlug, typedName) => {
  const {name} = readFields({name: CATEGORY_FIELDS.name}, {name: typedName});
  const {id, name: previousName} = await findCategory(context, idOrSlug);
  const category = await withFreeName(
    context,
    {id, name},
    () =>
      sql`update categories set name = ${name}, renamed = true where id = ${id} returning id`,
  );
  return {...category, previousName};
};
