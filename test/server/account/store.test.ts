import { randomUUID } from "node:crypto";

import { describeWithEachStore } from "./support/describeWithEachStore";

function buildAccount(overrides) {
  return {
    id: randomUUID(),
    email: null,
    profile: { displayName: "Mia", birthYear: 2016 },
    storeAccountToken: randomUUID(),
    expiresAt: null,
    ...overrides,
  };
}

describeWithEachStore("account store", (scenario) => {
  const job = {
    type: "acknowledgePurchase",
    store: "googlePlay",
    subscriptionId: "token",
  };

  it("returns records as saved, in order of first insertion", async () => {
    const accounts = [
      buildAccount(),
      buildAccount({ expiresAt: new Date(scenario.getInstant(1)) }),
      buildAccount({ profile: null }),
    ];
    for (const account of [...accounts, accounts[0]]) {
      await scenario.store.accounts.save(account);
    }

    expect(
      await scenario.store.accounts.find({ id: accounts.map(({ id }) => id) }),
    ).toEqual(accounts);
  });

  it("matches nothing with an empty list", async () => {
    const account = buildAccount();
    await scenario.store.accounts.save(account);
    await scenario.store.accounts.update({ id: [] }, { profile: null });
    await scenario.store.accounts.delete({ id: [] });

    expect(await scenario.store.accounts.get(account.id)).toEqual(account);
  });

  it("hides a record from its expiry on, and deletes it in the retention run", async () => {
    const account = buildAccount({
      expiresAt: new Date(scenario.getInstant(1)),
    });
    await scenario.store.accounts.save(account);
    scenario.advanceMinutes(1);
    expect(await scenario.store.accounts.get(account.id)).toBeUndefined();

    await scenario.store.deleteExpiredRecords();
    scenario.advanceMinutes(-1);
    expect(await scenario.store.accounts.get(account.id)).toBeUndefined();
  });

  it("answers concurrent session lookups each with its own session", async () => {
    const users = [await scenario.createUser(), await scenario.createUser()];
    const sessions = await scenario.store.sessions.find({
      accountId: users.map(({ id }) => id),
    });
    const results = await Promise.all(
      [sessions[1].id, "unknown", sessions[0].id].map((id) =>
        scenario.store.findSession(id),
      ),
    );

    expect(results.map((session) => session?.accountId)).toEqual([
      users[1].id,
      undefined,
      users[0].id,
    ]);
  });

  it("rolls back records, counters and jobs together", async () => {
    const account = buildAccount();
    const transaction = scenario.store.runTransaction(async (db) => {
      await db.accounts.save(account);
      await db.incrementCounter(account.id, 1000);
      await db.enqueueJob(job);
      throw new Error("rollback");
    });

    await expect(transaction).rejects.toThrow("rollback");
    expect(await scenario.store.accounts.get(account.id)).toBeUndefined();
    expect(await scenario.store.incrementCounter(account.id, 1000)).toBe(1);
    expect(await scenario.store.processJobs(jest.fn())).toBe(0);
  });

  it("completes and serializes 60 concurrent read-modify-write transactions", async () => {
    const account = buildAccount();
    await scenario.store.accounts.save(account);
    const incrementBirthYear = async (db) => {
      const { profile } = await db.accounts.get(account.id);
      await db.accounts.update(
        { id: account.id },
        { profile: { ...profile, birthYear: profile.birthYear + 1 } },
      );
    };
    await Promise.all(
      Array.from({ length: 60 }, () =>
        scenario.store.runTransaction(incrementBirthYear),
      ),
    );

    expect(
      (await scenario.store.accounts.get(account.id)).profile.birthYear,
    ).toBe(2076);
  });

  it("counts concurrent calls, and starts anew after the window", async () => {
    const key = randomUUID();
    const counts = await Promise.all(
      [1, 2, 3].map(() => scenario.store.incrementCounter(key, 60_000)),
    );
    scenario.advanceMinutes(1);

    expect(counts.sort()).toEqual([1, 2, 3]);
    expect(await scenario.store.incrementCounter(key, 60_000)).toBe(1);
  });

  it("hands a job to one of two workers", async () => {
    const runJob = jest.fn(async () => undefined);
    await scenario.store.runTransaction((db) => db.enqueueJob(job));
    await Promise.all([
      scenario.store.processJobs(runJob),
      scenario.store.processJobs(runJob),
    ]);
    await scenario.store.processJobs(runJob);

    expect(runJob.mock.calls).toEqual([[job]]);
  });

  it("retries a failed job after a delay", async () => {
    const runJob = jest
      .fn()
      .mockRejectedValueOnce(new Error("outage"))
      .mockResolvedValue(undefined);
    await scenario.store.enqueueJob(job);
    await scenario.store.processJobs(runJob);
    expect(await scenario.store.processJobs(runJob)).toBe(0);

    await scenario.skipRetryDelay();
    await scenario.store.processJobs(runJob);
    expect(runJob.mock.calls).toEqual([[job], [job]]);
  });
});
