import { createFakeAccountBackend } from "../../../../dev/account/createFakeAccountBackend";
import { createMemoryStore } from "../../../../dev/account/createMemoryStore";
import { createTemporaryDatabase } from "../../../../dev/account/createTemporaryDatabase";
import { createFakeClock } from "../../../../dev/fakes/createFakeClock";
import { openPostgresStore } from "../../../../server/src/account/store/postgres/openPostgresStore";
import { createLogger } from "../../../../server/src/shared/logger";
import { createScenario } from "./scenario";

export const START_MS = Date.parse("2027-01-12T06:00:00+01:00");

/** Registers the hooks of a suite on one store. The returned scenario is filled before its tests. */
export function setUpScenario(storeKind, options = {}) {
  const scenario = {};
  const clock = options.clock ?? createFakeClock(START_MS);
  const logger =
    options.logger ?? createLogger(process.env.LOG_LEVEL ?? "silent");

  beforeAll(async () => {
    const database =
      storeKind === "PostgreSQL" && (await createTemporaryDatabase());
    const store = database
      ? await openPostgresStore({ databaseUrl: database.url, clock, logger })
      : createMemoryStore(clock);
    const backend = await createFakeAccountBackend({
      ...options,
      clock,
      logger,
      store,
    });
    // pg-boss schedules retries by the database's clock.
    const skipRetryDelay = async () =>
      database
        ? database.runQuery("update pgboss.job set start_after = now()")
        : scenario.advanceMinutes(1);
    Object.assign(scenario, createScenario(backend), {
      database,
      skipRetryDelay,
    });
  });
  beforeEach(() => {
    clock.setNowMs?.(START_MS);
    scenario.backend?.push.setMode("deliver");
  });
  afterAll(async () => {
    await scenario.backend?.server.close();
    await scenario.store?.close();
    await scenario.database?.drop?.();
  });
  return scenario;
}

/** The contract suite: the same tests on the in-memory store and on PostgreSQL. */
export function describeWithEachStore(title, defineTests) {
  describe.each(["in-memory", "PostgreSQL"])(`${title} (%s)`, (storeKind) => {
    defineTests(setUpScenario(storeKind));
  });
}
