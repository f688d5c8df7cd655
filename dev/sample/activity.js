import {sql} from 'kysely';

/** Writes the Activity that the votes and comments on these products call for. */
export const storeActivity = ({db}, productIds) =>
  db.rows(sql`
    insert into activity (recipient_id, actor_id, type, product_id, comment_id, is_reply, created_at)
    select * from (
      select parent.author_id, c.author_id, 'comment', c.product_id, c.id, true, c.created_at
      from comments c join comments parent on parent.id = c.parent_id
      union all
      select maker.member_id, c.author_id, 'comment', product_id, c.id, false, c.created_at
      from comments c join product_makers maker using (product_id)
      union all
      select maker.member_id, v.member_id, 'upvote', product_id, null, false, v.created_at
      from votes v join product_makers maker using (product_id)
    ) as event (recipient_id, actor_id, type, product_id)
    where product_id = any(${productIds}) and recipient_id <> actor_id
    on conflict do nothing`);

export const markActivityRead = ({db}, until) =>
  db.rows(sql`
    insert into activity_reads (member_id, read_until)
    select distinct recipient_id, ${until}::timestamptz from activity`);
