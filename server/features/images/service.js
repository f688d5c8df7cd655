import {sql} from 'kysely';
import {newId} from '../../platform/ids.js';

export const imageUrl = ({settings}, imageId) =>
  imageId ? `${settings.PUBLIC_URL}/images/${imageId}.webp` : null;

/** Keeps what `encodeImage` made, and returns its id. */
export const storeImage = async ({db}, encoded) => {
  const id = newId();
  await db.rows(sql`insert into images (id, bytes) values (${id}, ${encoded})`);
  return id;
};

export const findImage = ({db}, id) =>
  db.row(sql`select bytes from images where id = ${id}`);

export const deleteImages = ({db}, ids) =>
  db.rows(sql`delete from images where id = any(${ids})`);
