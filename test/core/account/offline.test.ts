import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { answerCantGoRequest } from "../../../src/core/account/messageService";
import { createProposal } from "../../../src/core/account/proposalService";
import {
  CANT_GO_EVENT,
  createHeadlessWorld,
  OCCURRENCE_ID,
  POSITION_ON_THE_WAY,
  PROPOSAL_CONTENT,
  startFamily,
} from "./createHeadlessWorld";

it("contacts no account API, push service or store without an account", async () => {
  const world = await createHeadlessWorld();
  const phone = await world.startPhone();
  await saveSchoolExample(phone.runtime);
  await world.setTime("06:53");
  await phone.moveTo(POSITION_ON_THE_WAY);
  await phone.restart();

  expect(phone.occurrence.status).toBe("underway");
  expect(phone.listRequests()).toEqual([]);
  expect(phone.device.push.getToken()).toBeNull();
  expect(phone.device.billing.callCount).toBe(0);
});

describe("the outbox", () => {
  it("stores a request in the same write as the occurrence", async () => {
    const { child } = await startFamily();
    await child.setOnline(false);
    const writeEntries = jest.spyOn(child.device.storage, "writeEntries");
    await child.dispatch(CANT_GO_EVENT);
    const [entries] = writeEntries.mock.calls[0];

    expect(entries[`occurrence/${OCCURRENCE_ID}`]).toContain("pending");
    expect(entries["state/account"]).toContain("createCantGoRequest");
  });

  it("survives a restart and is sent when the network returns", async () => {
    const { mother, child } = await startFamily();
    await child.setOnline(false);
    await child.dispatch(CANT_GO_EVENT);
    await child.restart();
    expect(child.account.isStale).toBe(true);
    await child.setOnline(true);

    expect(mother.listNotifications().at(-1)).toBe(
      "Mia kann morgen nicht | Krank: „Bauchweh“",
    );
    expect(child.account).toMatchObject({ isStale: false, outbox: [] });
  });

  it("applies a call once although its response was lost", async () => {
    const { world, mother, child } = await startFamily();
    mother.changeResponse = () => Promise.reject(new Error("Timeout"));
    expect(
      await createProposal(mother.runtime, child.id, PROPOSAL_CONTENT),
    ).toBe("queued");
    mother.changeResponse = (response) => response;
    await world.advanceSeconds(60);

    expect(mother.listRequests("/proposals").length).toBeGreaterThan(1);
    expect(mother.account).toMatchObject({ outbox: [], refusals: [] });
    expect(child.account.snapshot.proposals).toHaveLength(1);
  });

  it("doubles the wait between attempts", async () => {
    const { world, child } = await startFamily();
    child.device.network.unreachableServers.add("account");
    await child.dispatch(CANT_GO_EVENT);
    const attemptTimesSec = [];
    for (let elapsedSec = 10; elapsedSec <= 150; elapsedSec += 10) {
      const attemptCount = child.listRequests("/cantgo").length;
      await world.advanceSeconds(10);
      if (child.listRequests("/cantgo").length > attemptCount) {
        attemptTimesSec.push(elapsedSec);
      }
    }

    expect(attemptTimesSec).toEqual([10, 30, 70, 150]);
  });

  it("keeps only the latest status of a trip", async () => {
    const { world, mother, child } = await startFamily({
      shareMode: "liveMap",
    });
    await child.setOnline(false);
    await world.setTime("06:13");
    await world.setTime("06:53");
    await child.moveTo(POSITION_ON_THE_WAY);
    expect(
      child.account.outbox.filter(({ name }) => name === "reportStatus"),
    ).toHaveLength(1);
    await child.setOnline(true);

    expect(mother.account.snapshot.sharedTrips).toMatchObject([
      { status: "underway" },
    ]);
    expect(Object.keys(mother.account.verified.routes)).toHaveLength(1);
  });

  it("lets a nudge expire rather than arrive late", async () => {
    const { world, mother, child } = await startFamily();
    await mother.setOnline(false);
    await mother.sendNudge(child);
    await world.advanceSeconds(301);
    await mother.setOnline(true);

    expect(child.listNotifications()).toEqual([]);
    expect(mother.account.refusals).toMatchObject([
      { name: "sendNudge", code: "expired" },
    ]);
  });

  it("drops a rate-limited nudge, with the reason", async () => {
    const { mother, child } = await startFamily();
    for (let count = 0; count < 3; count += 1) {
      await mother.sendNudge(child);
    }

    await expect(mother.sendNudge(child)).rejects.toMatchObject({
      code: "rate_limited",
    });
    expect(mother.account.outbox).toEqual([]);
  });

  it("sends other calls while the server postpones one", async () => {
    const { mother, child } = await startFamily();
    const unavailable = {
      status: 503,
      body: JSON.stringify({ code: "service_unavailable", message: "" }),
    };
    mother.changeResponse = (response, { path }) =>
      path === "/proposals" ? unavailable : response;
    await createProposal(mother.runtime, child.id, PROPOSAL_CONTENT);

    expect(await mother.sendNudge(child)).toBe("sent");
    expect(mother.account.outbox).toMatchObject([{ name: "createProposal" }]);
  });
});

it("rings the alarm while the account API never answers", async () => {
  const { world, child } = await startFamily({ shareMode: "status" });
  child.changeResponse = () => new Promise(() => {});
  world.clock.setNowMs(child.occurrence.plan.leaveAtMs);
  await child.runtime.dispatcher.dispatch({ type: "timeAdvanced" });

  expect(child.occurrence.status).toBe("ringing");
  expect(child.device.alarms.getRingingAlarms()).not.toEqual([]);
});

describe("push", () => {
  it.each(["drop", "refuse", "delay"])(
    "in mode %s is made up for when the app opens",
    async (mode) => {
      const { world, mother, child } = await startFamily();
      world.backend.push.setMode(mode);
      await mother.sendNudge(child);
      await world.settle();
      expect(child.listNotifications()).toEqual([]);
      child.device.lifecycle.setInForeground(true);
      await world.settle();

      expect(child.listNotifications()).toEqual(["Mama | Jetzt los!"]);
    },
  );

  it("that arrives late does not repeat the notification", async () => {
    const { world, mother, child } = await startFamily();
    world.backend.push.setMode("delay");
    await mother.sendNudge(child);
    await child.refresh();
    world.backend.push.setMode("deliver");
    await world.settle();

    expect(child.listNotifications()).toHaveLength(1);
  });

  it("is not needed for a waiting child to get the answer", async () => {
    const { world, mother, child } = await startFamily();
    await child.dispatch(CANT_GO_EVENT);
    world.backend.push.setMode("drop");
    await answerCantGoRequest(
      mother.runtime,
      mother.account.snapshot.cantGoRequests[0].id,
      { answer: "ok" },
    );
    await world.advanceSeconds(10);

    expect(child.occurrence.status).toBe("cancelled");
  });
});
