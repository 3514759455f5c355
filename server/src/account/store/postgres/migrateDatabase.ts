import { type Kysely, type Migration, Migrator } from "kysely";

import { createInitialTables } from "./migrations/001_createTables";
import { createTransactionLock } from "./migrations/002_createTransactionLock";
import { addRequestArrivalTime } from "./migrations/003_addRequestArrivalTime";

/** Listed rather than read from the directory, so that a bundled server has them too. */
const MIGRATIONS: Record<string, Migration> = {
  "001_createTables": { up: createInitialTables },
  "002_createTransactionLock": { up: createTransactionLock },
  "003_addRequestArrivalTime": { up: addRequestArrivalTime },
};

/** Kysely holds a lock meanwhile, so replicas can start at the same time. */
export async function migrateDatabase<Schema>(
  db: Kysely<Schema>,
): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
