import {hash} from 'node:crypto';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {sql} from 'kysely';
import {startOfDay} from '../../../domain/days.js';
import {storeImage} from '../images/index.js';
import {createImportedMembers} from '../members/index.js';
import {insertProducts, websiteKey} from '../products/index.js';

const toClaim = ({row, websiteUrl, launchDay: day}) => {
  const site = websiteKey(websiteUrl);
  const identity = hash('sha256', `${day} ${site}`, 'base64url');
  return {row, site, day, identity};
};

/** Records each launch's identity for good, and says whether it is new. */
const claimIdentities = async ({db}, importId, launches) => {
  const given = sql`
    json_to_recordset(${JSON.stringify(launches.map(toClaim))})
      as given (row integer, site text, day date, identity text)`;
  await db.rows(sql`
    insert into imported_rows (identity, import_id, row_number)
    select identity, ${importId}, row from ${given} order by row
    on conflict do nothing`);
  // Subqueries keep these on their indexes while the tables outgrow their statistics.
  return db.rows(sql`
    select
      (select i.row_number from imported_rows i
        where i.identity = given.identity and i.import_id = ${importId}) as first_row,
      (select p.id from products p
        where p.website_key = given.site and p.launch_day = given.day limit 1) as product_id
    from ${given} order by row`);
};

// Equal votes rank by creation, so the file's order breaks its ties.
const creationTime = ({clock}, {launchDay, row}) =>
  addMilliseconds(
    launchDay < clock.today() ? startOfDay(launchDay) : clock.now(),
    row,
  );

const insertLaunches = async (context, launches) => {
  const memberIds = await createImportedMembers(
    context,
    launches.flatMap(launch => launch.makerNames),
  );
  const products = [];
  for (const {logo, makerNames, ...launch} of launches) {
    products.push({
      ...launch,
      makerIds: [...new Set(makerNames.map(name => memberIds.get(name)))],
      logoId: logo && (await storeImage(context, logo)),
      createdAt: creationTime(context, launch),
    });
  }
  await insertProducts(context, products);
};

/**
 * Stores those of `launches` that are new. Returns how many were, and the
 * `{row, firstRow}` of those that repeat an earlier row of the same import.
 */
export const storeLaunches = async (context, importId, launches) => {
  const claims = await claimIdentities(context, importId, launches);
  const claimed = launches.map((launch, i) => ({...launch, ...claims[i]}));
  const fresh = claimed.filter(
    ({row, firstRow, productId}) => row === firstRow && !productId,
  );
  if (fresh.length > 0) {
    await insertLaunches(context, fresh);
  }
  return {
    added: fresh.length,
    repeats: claimed.filter(({row, firstRow}) => firstRow && row !== firstRow),
  };
};
