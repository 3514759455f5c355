import { createTemporaryDatabase } from "../../../dev/account/createTemporaryDatabase";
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

  it("names DATABASE_URL when the migration fails", async () => {
    await database.runQuery("create table accounts ()");

    await expect(openStore()).rejects.toThrow(/DATABASE_URL.*accounts/);
  });
});
