import {sql} from 'kysely';
import {REPORT_TARGET_TYPES} from '../../../domain/reports.js';
import {countOf} from '../../../domain/text.js';
import {invalid, repeated} from '../../platform/errors.js';
import {refuseProblems} from '../../platform/fields.js';
import {addCategory, renameCategory} from '../categories/index.js';
import {recountCommentsOf, setCommentHidden} from '../comments/index.js';
import {setSuspended} from '../members/index.js';
import {setProductHidden, updateProduct} from '../products/index.js';
import {closeReports, closeReportsAbout} from '../reports/index.js';
import {banTerm, unbanTerm} from '../screening/index.js';
import {removeVotesOf} from '../votes/index.js';

const SET_HIDDEN = {product: setProductHidden, comment: setCommentHidden};

const hide = async (context, {targetType, targetId}) => {
  await SET_HIDDEN[targetType](context, targetId, true);
  await closeReports(context, {targetType, targetId}, 'actioned');
};

const unhide = async (context, {targetType, targetId}) => {
  await SET_HIDDEN[targetType](context, targetId, false);
};

const dismiss = async (context, order) => {
  const count = await closeReports(context, order, 'dismissed');
  if (count === 0) {
    throw repeated('Those reports are already closed.');
  }
  return {detail: countOf(count, 'report')};
};

const suspend = async (context, {targetId}) => {
  const moderator = await context.db.row(
    sql`select id from members where id = ${targetId} and moderator`,
  );
  if (moderator) {
    throw invalid(
      "A moderator can't be suspended until the operator removes that role.",
    );
  }
  await setSuspended(context, targetId, true);
  await recountCommentsOf(context, targetId);
  await closeReportsAbout(context, targetId, 'actioned');
};

const restore = async (context, {targetId}) => {
  await setSuspended(context, targetId, false);
  await recountCommentsOf(context, targetId);
};

const removeVotes = async (context, {targetId}, member) => {
  if (!member?.hidden) {
    throw invalid("Only a suspended member's votes can be removed.");
  }
  return {detail: countOf(await removeVotesOf(context, targetId), 'vote')};
};

const setCategories = async (context, {targetId, categoryIds = []}) => {
  if (categoryIds.length === 0) {
    refuseProblems({categoryIds: 'Choose at least one category.'});
  }
  const {categories} = await updateProduct(context, targetId, {categoryIds});
  return {detail: categories.map(category => category.name).join(', ')};
};

const describeTerm = ({term}) => ({targetId: term, detail: term});

/**
 * All that a moderator can do: none of it adds a vote or sets a rank. Each action
 * applies `to` some target types, and `run` may give the log a `detail`.
 */
export const ACTIONS = new Map(
  Object.entries({
    hide: {to: Object.keys(SET_HIDDEN), run: hide},
    unhide: {to: Object.keys(SET_HIDDEN), run: unhide},
    dismiss: {to: REPORT_TARGET_TYPES, run: dismiss},
    suspend: {to: ['user'], run: suspend},
    restore: {to: ['user'], run: restore},
    removeVotes: {to: ['user'], run: removeVotes},
    setCategories: {to: ['product'], run: setCategories},
    addCategory: {
      to: ['category'],
      run: async (context, order) => {
        const {id, name} = await addCategory(context, order);
        return {targetId: id, detail: name};
      },
    },
    renameCategory: {
      to: ['category'],
      run: async (context, {targetId, name}) => {
        const renamed = await renameCategory(context, targetId, name);
        return {detail: `${renamed.previousName} → ${renamed.name}`};
      },
    },
    ban: {
      to: ['term'],
      run: (context, {term}) => banTerm(context, term).then(describeTerm),
    },
    unban: {
      to: ['term'],
      run: (context, {term}) => unbanTerm(context, term).then(describeTerm),
    },
  }),
);
