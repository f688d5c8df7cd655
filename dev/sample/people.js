import {sql} from 'kysely';
import slugify from 'slugify';
import {TEST_LOGINS} from '../testLogins.js';
import {avatarIdOf} from './art.js';
import {KNOWN_MAKERS, TEST_BIOS} from './cast.js';
import {randomFor} from './random.js';
import {FIELDS} from './words/fields.js';
import {CITIES, FIRST_NAMES, LAST_NAMES} from './words/names.js';
import {memberIdOf, OPENING} from './world.js';

/** A member of `field` among the first `count`; early members launch most. */
export const pickMaker = (field, count, random) => {
  const groups = Math.floor(count / FIELDS.length);
  const group = Math.floor(groups * random.fraction() ** 1.15);
  return memberIdOf(group * FIELDS.length + FIELDS.indexOf(field));
};

const inventPerson = (number, joinedAt, random) => {
  const names = [random.pick(FIRST_NAMES), random.pick(LAST_NAMES)];
  const [first, last] = names.map(name =>
    slugify(name, {lower: true, strict: true}),
  );
  const about = random.pick(FIELDS[number % FIELDS.length].bios);
  const detail = random.pick([
    `Based in ${random.pick(CITIES)}.`,
    `Usually in ${random.pick(CITIES)}.`,
    `Shipping since ${joinedAt.getUTCFullYear()}.`,
  ]);
  return {
    displayName: names.join(' '),
    handle: random.pick([
      first + last,
      first + last,
      `${first}_${last}`,
      `${first}-${last}`,
      first[0] + last,
    ]),
    bio: random.chance(0.9) ? `${about} ${detail}` : '',
    hasAvatar: random.chance(0.88),
  };
};

export const planMembers = world => {
  const handles = new Set(TEST_LOGINS.map(({login}) => login));
  return Array.from({length: world.memberCount}, (_, number) => {
    const random = randomFor('member', number);
    const createdAt = world.joinedAt(number);
    const {hasAvatar = true, ...person} =
      KNOWN_MAKERS[number] ?? inventPerson(number, createdAt, random);
    let {handle} = person;
    while (handles.has(handle)) {
      handle += random.below(10);
    }
    handles.add(handle);
    return {
      ...person,
      id: memberIdOf(number),
      handle,
      createdAt,
      avatarId: hasAvatar ? avatarIdOf(handle) : null,
      websiteUrl: random.chance(0.6)
        ? `https://${handle.replace('_', '')}.example.org/`
        : '',
    };
  });
};

export const storeMembers = ({db}, members) =>
  db.rows(sql`
    insert into members (id, handle, display_name, avatar_id, bio, website_url, created_at)
    select id, handle, "displayName", "avatarId", bio, coalesce("websiteUrl", ''), "createdAt"
    from json_to_recordset(${JSON.stringify(members)}) as given (
      id text, handle text, "displayName" text, "avatarId" text, bio text,
      "websiteUrl" text, "createdAt" timestamptz)`);

export const furnishTestMembers = async ({db}) => {
  for (const {id, login} of TEST_LOGINS) {
    await db.rows(sql`
      update members
      set bio = ${TEST_BIOS[id]}, avatar_id = ${avatarIdOf(login)}, created_at = ${OPENING}
      where id = ${id}`);
  }
};
