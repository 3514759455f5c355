import { type Kysely, sql } from "kysely";

/** The column is nullable, so a replica of the previous version can still insert rows. */
export async function addRequestArrivalTime(
  db: Kysely<unknown>,
): Promise<void> {
  await sql`alter table cant_go_requests add column arrive_at text`.execute(db);
}
