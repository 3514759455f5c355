import { type Kysely, sql } from "kysely";

/** Holds no rows: `runSerializable` only locks it. */
export async function createTransactionLock(
  db: Kysely<unknown>,
): Promise<void> {
  await sql`create table transaction_lock ()`.execute(db);
}
