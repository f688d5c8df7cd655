import {utc} from '@date-fns/utc';
import {subMonths} from 'date-fns/subMonths';
import {sql} from 'kysely';
import {dayOf} from '../../../domain/days.js';
import {invalid} from '../../platform/errors.js';
import {checkProduct, isPublic, websiteKey} from '../products/index.js';
import {findBannedProblems} from '../screening/index.js';
import {DAYS_AHEAD, isOpenDay} from './schedule.js';

export const RELAUNCH_MONTHS = 6;

/** Those of `memberIds` who make a product other than `id` on `launchDay`. */
export const findBookedMakers = async ({db}, memberIds, {id, launchDay}) => {
  const rows = await db.rows(sql`
    select member_id from product_makers
    where member_id = any(${memberIds}) and launch_day = ${launchDay} and product_id <> ${id}`);
  return rows.map(row => row.memberId);
};

const findDayProblem = async (context, memberId, launch) => {
  if (!isOpenDay(context, launch.launchDay)) {
    return `Choose a day from today to ${DAYS_AHEAD} days ahead.`;
  }
  const booked = await findBookedMakers(context, launch.makerIds, launch);
  if (booked.length === 0) {
    return null;
  }
  const who = booked.includes(memberId)
    ? 'You already have'
    : 'A co-maker already has';
  return `${who} a launch on that day. Choose another day.`;
};

// Other members' scheduled launches are secret, so they stand in nobody's way.
const findSameWebsite = (context, memberId, {id, websiteUrl}) => {
  const since = subMonths(context.clock.now(), RELAUNCH_MONTHS, {in: utc});
  return context.db.row(sql`
    select p.id, p.name, ${isPublic(context)} as is_public from products p
    where p.website_key = ${websiteKey(websiteUrl)} and p.id <> ${id}
      and p.launch_day > ${dayOf(since)}
      and (${isPublic(context)} or ${memberId} = any(p.maker_ids))
    order by p.launch_day desc limit 1`);
};

/**
 * The values to store for a launch as a maker typed it, or a 422 that holds
 * every field's problem and, as `duplicate`, the launch with the same website.
 * `current` is the product so far: a day or website that it has is not judged again.
 */
export const readLaunch = async (context, memberId, current, typed) => {
  const {values, problems} = checkProduct({
    ...typed,
    makerIds: current.makerIds,
  });
  const {name, tagline, description, websiteUrl, launchDay} = values;
  const launch = {...values, id: current.id};
  const texts = {name, tagline, description, websiteUrl};
  Object.assign(problems, await findBannedProblems(context, texts));

  if (values.categoryIds.length === 0) {
    problems.categoryIds = 'Choose at least one category.';
  }
  const dayProblem =
    launchDay !== current.launchDay &&
    (await findDayProblem(context, memberId, launch));
  if (dayProblem) {
    problems.launchDay = dayProblem;
  }
  const isNewWebsite =
    websiteUrl &&
    websiteKey(websiteUrl) !==
      (current.websiteUrl && websiteKey(current.websiteUrl));
  const duplicate =
    isNewWebsite && (await findSameWebsite(context, memberId, launch));
  if (duplicate) {
    problems.websiteUrl = duplicate.isPublic
      ? `This website already launched in the last ${RELAUNCH_MONTHS} months.`
      : 'You already have a launch for this website.';
  }
  if (typed.logoProblem) {
    problems.logo = typed.logoProblem;
  }

  const [field] = Object.keys(problems);
  if (field) {
    throw invalid(problems[field], {field, problems, duplicate});
  }
  return values;
};
