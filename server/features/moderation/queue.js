import {sql} from 'kysely';
import {PAGE_SIZE, readCursor, toPage} from '../../platform/paging.js';
import {selectProductPage, unrankedColumns} from '../products/index.js';
import {readPeople, withTargets} from './people.js';

const REPORTS_SHOWN_PER_TARGET = 20;

const listFirstReports = async (context, groups) => {
  const reports = await context.db.rows(sql`
    select id, reporter_id, reported_text, reason, note, created_at from reports
    where id = any(${groups.flatMap(group => group.reportIds)}) order by created_at, id`);
  const people = await readPeople(
    context,
    reports.map(report => report.reporterId),
  );
  return reports.map(report => ({
    ...report,
    reporter: people.get(report.reporterId) ?? null,
  }));
};

/** Open reports, grouped by target. The one that has waited longest is first. */
export const listOpenReports = async (context, {cursor, limit = PAGE_SIZE}) => {
  const after = readCursor(cursor, ['time', 'id']) ?? ['-infinity', ''];
  const groups = await context.db.rows(sql`
    select target_type, target_id, count(*) as report_count, min(created_at) as first_reported_at,
      (array_agg(id::text order by created_at, id))[1:${REPORTS_SHOWN_PER_TARGET}] as report_ids
    from reports where status = 'open' group by target_type, target_id
    having (min(created_at), target_id) > (${after[0]}, ${after[1]})
    order by first_reported_at, target_id limit ${limit + 1}`);
  const reports = await listFirstReports(context, groups);
  const items = await withTargets(
    context,
    groups.map(({reportIds, ...group}) => ({
      ...group,
      reports: reports.filter(report => reportIds.includes(report.id)),
    })),
  );
  return toPage(items, limit, item => [item.firstReportedAt, item.targetId]);
};

/** Scheduled products, hidden ones too, soonest first, each with its `makers`. */
export const listUpcoming = async (context, {cursor, limit = PAGE_SIZE}) => {
  const today = context.clock.today();
  const after = readCursor(cursor, ['day', 'id']) ?? [today, ''];
  const page = await selectProductPage(
    context,
    sql`
      select ${unrankedColumns}, p.description, p.website_url, p.hidden from products p
      where p.launch_day > ${today} and (p.launch_day, p.id) > (${after[0]}, ${after[1]})
      order by p.launch_day, p.id limit ${limit + 1}`,
    limit,
    product => [product.launchDay, product.id],
  );
  const people = await readPeople(
    context,
    page.items.flatMap(product => product.makerIds),
  );
  for (const product of page.items) {
    product.makers = product.makerIds.flatMap(id => people.get(id) ?? []);
  }
  return page;
};
