import { randomUUID } from "node:crypto";

import { Kysely, Migrator, PostgresDialect } from "kysely";
import { Pool } from "pg";

import { createTemporaryDatabase } from "../../../dev/account/createTemporaryDatabase";
import { createInitialTables } from "../../../server/src/account/store/postgres/migrations/001_createTables";
import { createTransactionLock } from "../../../server/src/account/store/postgres/migrations/002_createTransactionLock";
import { openPostgresStore } from "../../../server/src/account/store/postgres/openPostgresStore";
import { systemClock as clock } from "../../../server/src/shared/Clock";
import { createLogger } from "../../../server/src/shared/logger";

describe("openPostgresStore", () => {
  let database;

  const openStore = () =>
    openPostgresStore({
      databaseUrl: database.url,
      clock,
      logger: createLogger("silent"),
    });

  beforeEach(async () => {
    database = await createTemporaryDatabase();
  });
  afterEach(() => database?.drop());

  it("lets four replicas migrate an empty database at the same time", async () => {
    const results = await Promise.allSettled([1, 2, 3, 4].map(openStore));
    await Promise.all(results.map((result) => result.value?.close()));

    expect(results.filter((result) => result.status === "rejected")).toEqual(
      [],
    );
  });

  async function createReleasedSchema() {
    const pool = new Pool({ connectionString: database.url });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const getMigrations = async () => ({
      "001_createTables": { up: createInitialTables },
      "002_createTransactionLock": { up: createTransactionLock },
    });
    await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    await db.destroy();
  }

  it("keeps the shares and requests of the first release", async () => {
    const id = randomUUID();
    await createReleasedSchema();
    await database.runQuery(`
      insert into accounts (id, store_account_token) values ('${id}', '${id}');
      insert into members (id, family_id, role, is_marked_as_child, public_key)
        values ('${id}', '${id}', 'member', true, '');
      insert into shares (id, member_id, occurrence_id, recipient_ids, deadline_at, status, missed_connection_count, registered_at)
        values ('${id}', '${id}', 'lessons:2027-01-12', '[]', now(), 'planned', 0, now());
      insert into cant_go_requests (id, child_id, occurrence_id, title, reason, answer, created_at)
        values ('${id}', '${id}', 'lessons:2027-01-12', 'Schule', '', 'pending', now())`);

    const store = await openStore();
    const records = [
      await store.shares.get(id),
      await store.cantGoRequests.get(id),
    ];
    await store.close();

    expect(records).toMatchObject([
      { status: "planned" },
      { title: "Schule", arriveAt: null },
    ]);
  });

  it("names DATABASE_URL when the migration fails", async () => {
    await database.runQuery("create table accounts ()");

    await expect(openStore()).rejects.toThrow(/DATABASE_URL.*accounts/);
  });
});
