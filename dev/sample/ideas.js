import {MAX_CATEGORIES} from '../../domain/fields.js';
import {LOGO_COLORS, LOGO_STYLES} from './art.js';
import {randomFor} from './random.js';
import {FIELDS} from './words/fields.js';
import {NAME_ENDINGS} from './words/names.js';
import {readTable} from './words/readTable.js';
import {AUDIENCE_TAGLINES} from './words/talk.js';

const readIdeas = field =>
  readTable(field.name).map(row => ({
    ...row,
    field,
    categories: row.categories.split(' '),
    stems: row.stems.split(' '),
    taglines: [row.tagline, row.otherTagline],
  }));

// Products take these in turn, so no idea comes twice in one week.
const DECK = randomFor('deck').some(FIELDS.flatMap(readIdeas), Infinity);

const capitalize = text => text[0].toUpperCase() + text.slice(1);

export const fillIn = (template, words) =>
  capitalize(template.replace(/{(\w+)}/g, (_, key) => words[key]));

const inventName = ({stems}, round, random) => {
  const stem = stems[round % stems.length];
  const turn =
    randomFor('endings', stems, stem).below(NAME_ENDINGS.length) +
    Math.floor(round / stems.length);
  const [ending, icon] = NAME_ENDINGS[turn % NAME_ENDINGS.length];
  const isWord = !['ly', 'ful', 'able'].includes(ending);
  const readsBadlyJoined =
    stem.endsWith(ending[0]) || stem.length + ending.length > 11;
  const name =
    isWord && (readsBadlyJoined || random.chance(0.08))
      ? `${stem} ${capitalize(ending)}`
      : stem + ending;
  return {name, icon};
};

// An idea's own two taglines go to recent boards. Used throughout the archive,
// they would repeat down every category's list.
const inventTagline = ({taglines, subject, field}, round, isRecent, random) =>
  isRecent || random.chance(0.2)
    ? taglines[round % taglines.length]
    : fillIn(random.pick([...field.taglines, ...AUDIENCE_TAGLINES]), {
        subject,
        audience: random.pick(field.audiences),
      });

/** The product with this serial number: its words, categories and logo. */
export const inventProduct = (serial, {isRecent}) => {
  const random = randomFor('product', serial);
  const idea = DECK[serial % DECK.length];
  const round = Math.floor(serial / DECK.length);
  const {field, subject, question, answer} = idea;
  const {name, icon} = inventName(idea, round, random);
  // Every word costs time to index, so few in the archive tell their story.
  const story =
    isRecent || random.chance(0.2) ? `${random.pick(field.stories)} ` : '';
  const common = random.some(field.commonCategories, random.below(2));
  return {
    name,
    tagline: inventTagline(idea, round, isRecent, random),
    description: `${idea.description}\n\n${story}${random.pick(field.prices)}`,
    categoryIds: [...new Set([...idea.categories, ...common])].slice(
      0,
      MAX_CATEGORIES,
    ),
    logo: {
      icon,
      color: LOGO_COLORS[serial % LOGO_COLORS.length],
      style: random.pick(LOGO_STYLES),
    },
    field,
    subject,
    ownThreads: [[question, answer]],
  };
};
