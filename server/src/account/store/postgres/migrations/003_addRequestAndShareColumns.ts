import { type Kysely, sql } from "kysely";

/** Both columns have a default, so a replica of the previous version can still insert rows. */
export async function addRequestAndShareColumns(
  db: Kysely<unknown>,
): Promise<void> {
  await sql`
    alter table cant_go_requests add column arrive_at text;
    alter table shares add column announces_changes boolean not null default false;
  `.execute(db);
}
