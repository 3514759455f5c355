import { Client } from "pg";

import { createFakeAccountBackend } from "../../../dev/account/createFakeAccountBackend";
import { createTemporaryDatabase } from "../../../dev/account/createTemporaryDatabase";
import { spawnServer } from "../../../dev/account/spawnServer";
import { startSmtpInbox } from "../../../dev/account/startSmtpInbox";
import { openPostgresStore } from "../../../server/src/account/store/postgres/openPostgresStore";
import { systemClock as clock } from "../../../server/src/shared/Clock";
import { createLogger } from "../../../server/src/shared/logger";
import { createApiClient, sendRequest } from "./support/apiClient";
import { createScenario } from "./support/scenario";
import { startTcpProxy } from "./support/startTcpProxy";
import { waitUntil } from "./support/waitUntil";

describe("production processes on one PostgreSQL database", () => {
  const processes = [];
  let database;
  let proxy;
  let inbox;
  let replicaUrls;
  /** Sets up families in this process, since the replicas have no store credentials. */
  let scenario;
  let parent;
  let child;

  async function startReplica() {
    const replica = await spawnServer(
      require.resolve("../../../server/src/account/main"),
      {
        DATABASE_URL: proxy.databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: "Startklar <startklar@example.org>",
      },
    );
    processes.push(replica);
    return replica;
  }

  /** Runs `action` while a call waits to store its idempotency key, with all its other writes made. */
  async function interruptCall(sendCall, action) {
    const locker = new Client(database.url);
    await locker.connect();
    try {
      await locker.query(
        "begin; lock table idempotency_keys in exclusive mode",
      );
      const outcome = sendCall().catch(() => "connection lost");
      await waitUntil(async () => {
        const waiting = await database.runQuery(`
          select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock' and query like 'insert into "idempotency_keys"%'`);
        return waiting.length > 0;
      });
      await action();
      return await outcome;
    } finally {
      await locker.end();
    }
  }

  const getNudges = async () => (await child.getState()).nudges;
  const getHealthStatus = async (url) =>
    (await sendRequest(url, { url: "/health" })).status;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    proxy = await startTcpProxy(database.url);
    inbox = await startSmtpInbox();
    // Both migrate the empty database at the same time.
    replicaUrls = (await Promise.all([startReplica(), startReplica()])).map(
      ({ url }) => url,
    );
    const store = await openPostgresStore({
      databaseUrl: database.url,
      clock,
      logger: createLogger("silent"),
    });
    scenario = createScenario(await createFakeAccountBackend({ clock, store }));
  }, 120_000);

  beforeEach(async () => {
    parent = await scenario.createAdmin();
    child = await scenario.addChild(parent);
  });

  afterAll(async () => {
    await Promise.all(processes.map((replica) => replica.stop("SIGKILL")));
    await scenario?.store.close();
    await inbox?.close();
    await proxy?.close();
    await database?.drop();
  });

  it("signs in over SMTP with a code from one replica and a session from the other", async () => {
    const email = "replica@example.org";
    const [first, second] = replicaUrls.map((url) => createApiClient(url));
    await first.call("requestCode", { body: { email } });
    const { token } = await second.call("verifyCode", {
      body: { email, code: inbox.getLatestCode(email) },
    });

    expect((await first.withToken(token).getState()).account.email).toBe(email);
  });

  it("holds a rate limit across replicas", async () => {
    const requestCode = (index) =>
      createApiClient(replicaUrls[index % 2]).getOutcome("requestCode", {
        body: { email: "limited@example.org" },
      });
    const outcomes = await Promise.all(
      [0, 1, 2, 3, 4, 5, 6, 7].map(requestCode),
    );

    expect(outcomes.filter((outcome) => outcome === "ok")).toHaveLength(5);
  });

  it("applies a call once that reaches both replicas", async () => {
    const nudge = scenario.buildNudge(child);
    await Promise.all(
      replicaUrls.map((url) =>
        parent.withTarget(url).call("sendNudge", nudge, "key"),
      ),
    );

    expect(await getNudges()).toHaveLength(1);
  });

  it("gives one answer when each replica gets one", async () => {
    const request = scenario.buildCantGo();
    await child.call("createCantGoRequest", request);
    const input = { params: { id: request.body.id }, body: { answer: "ok" } };
    const outcomes = await Promise.all(
      replicaUrls.map((url) =>
        parent.withTarget(url).getOutcome("answerCantGoRequest", input),
      ),
    );

    expect(outcomes.sort()).toEqual(["already_answered", "ok"]);
  });

  it("creates one notice for a deadline that both replicas see", async () => {
    await child.call("registerShare", scenario.buildRegistration([parent]));
    await scenario.store.shares.update(
      { memberId: child.id },
      { checkAt: new Date() },
    );
    await waitUntil(async () => (await parent.getState()).notices.length > 0);
    await scenario.backend.runDueJobs();

    expect((await parent.getState()).notices).toMatchObject([
      { kind: "noNews" },
    ]);
  });

  it("keeps what was acknowledged and nothing half done when a replica is killed mid-request", async () => {
    const replica = await startReplica();
    const caller = parent.withTarget(replica.url);
    const nudge = scenario.buildNudge(child);
    await caller.call("sendNudge", nudge, "acknowledged");
    const outcome = await interruptCall(
      () => caller.getOutcome("sendNudge", nudge, "interrupted"),
      () => replica.stop("SIGKILL"),
    );
    expect(outcome).toBe("connection lost");
    expect(await getNudges()).toHaveLength(1);

    for (const key of ["acknowledged", "interrupted"]) {
      await parent.withTarget(replicaUrls[0]).call("sendNudge", nudge, key);
    }
    expect(await getNudges()).toHaveLength(2);
  }, 120_000);

  it("survives the loss of all database connections mid-request, and recovers by itself", async () => {
    const caller = parent.withTarget(replicaUrls[0]);
    const nudge = scenario.buildNudge(child);
    await caller.call("sendNudge", nudge, "acknowledged");
    const outcome = await interruptCall(
      () => caller.getOutcome("sendNudge", nudge, "interrupted"),
      () => proxy.setOnline(false),
    );
    const offlineStatuses = await Promise.all(replicaUrls.map(getHealthStatus));
    proxy.setOnline(true);
    expect(outcome).toBe("internal_error");
    expect(offlineStatuses).toEqual([503, 503]);
    expect(await getNudges()).toHaveLength(1);

    await caller.call("sendNudge", nudge, "interrupted");
    expect(await getNudges()).toHaveLength(2);
    expect(await Promise.all(replicaUrls.map(getHealthStatus))).toEqual([
      200, 200,
    ]);
  });

  it("exits with status 0 on SIGTERM", async () => {
    const replica = await startReplica();

    expect(await replica.stop("SIGTERM")).toBe(0);
  }, 120_000);
});
