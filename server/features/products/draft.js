import {FIRST_DAY, isDay} from '../../../domain/days.js';
import {FIELDS, MAX_CATEGORIES, MAX_MAKERS} from '../../../domain/fields.js';
import {checkFields} from '../../platform/fields.js';

const TEXT_RULES = {
  name: FIELDS.productName,
  tagline: FIELDS.tagline,
  description: FIELDS.description,
  websiteUrl: FIELDS.productWebsite,
};

/**
 * What holds for every product, wherever it comes from.
 * Returns `{values, problems}`, both keyed by field.
 */
export const checkProduct = draft => {
  const {values, problems} = checkFields(TEXT_RULES, draft);
  const {launchDay} = draft;
  const categoryIds = [...new Set(draft.categoryIds)];
  const makerIds = [...new Set(draft.makerIds)];
  if (!isDay(launchDay) || launchDay < FIRST_DAY) {
    problems.launchDay = `Launch day must be a date from ${FIRST_DAY} on.`;
  }
  if (categoryIds.length > MAX_CATEGORIES) {
    problems.categoryIds = `A product can have at most ${MAX_CATEGORIES} categories.`;
  }
  if (makerIds.length > MAX_MAKERS) {
    problems.makerIds = `A product can have at most ${MAX_MAKERS} makers.`;
  }
  return {values: {...values, launchDay, categoryIds, makerIds}, problems};
};
