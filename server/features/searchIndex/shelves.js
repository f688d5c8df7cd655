import {sql} from 'kysely';
import {memberKeys, productKeys} from './keys.js';

// The two things that are indexed, and all that differs between them.

export const PRODUCTS = {
  table: sql`search_products`,
  source: sql`select id, name, tagline, description, vote_count as popularity from products`,
  keysOf: productKeys,
  insideNames: true,
};

export const MEMBERS = {
  table: sql`search_members`,
  source: sql`select id, display_name, handle, follower_count as popularity from members`,
  keysOf: memberKeys,
  insideNames: false,
};
