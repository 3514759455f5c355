import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { grantPlus } from "../../../dev/family/sampleFamily";
import { SAMPLE_PLACES } from "../../../dev/region/samplePlaces";
import {
  removeMember,
  updateConsent,
} from "../../../src/core/account/membershipService";
import { signOut } from "../../../src/core/account/sessionService";
import { refreshPositions } from "../../../src/core/account/syncService";
import { decryptPositions } from "../../../src/core/account/verifySnapshot";
import { readKeyring } from "../../../src/core/crypto/keyring";
import {
  OCCURRENCE_ID,
  POSITION_ON_THE_WAY,
  startFamily,
} from "./createHeadlessWorld";

const LATER_POSITION = {
  ...POSITION_ON_THE_WAY,
  lat: POSITION_ON_THE_WAY.lat + 0.001,
};

const startSharing = (shareMode = "liveMap") => startFamily({ shareMode });

async function startTrip(shareMode = "liveMap") {
  const family = await startSharing(shareMode);
  await family.world.setTime("06:13");
  await family.world.setTime("06:54");
  await family.child.moveTo(POSITION_ON_THE_WAY);
  await family.mother.refresh();
  return family;
}

const getTrips = (phone) => phone.account.snapshot.sharedTrips;
const getPositions = (phone) => Object.values(phone.account.verified.positions);

describe("in free time", () => {
  it("tells the server only the deadlines and recipients of the next two weeks", async () => {
    const { mother, child } = await startSharing();

    expect(
      child.listRequests("/shares").map(({ body }) => JSON.parse(body)),
    ).toEqual(
      ["12", "13", "14", "15", "18", "19", "20", "21", "22", "25"].map(
        (day) => ({
          recipientIds: [mother.id],
          deadlineAt: `2027-01-${day}T06:03:00.000Z`,
        }),
      ),
    );
    expect(getTrips(mother)).toEqual([]);
  });

  it("does not announce a cancellation, and raises no alert for it", async () => {
    const { world, mother, child } = await startSharing();
    await child.dispatch({
      type: "dateChanged",
      appointmentId: "lessons",
      date: "2027-01-12",
      changes: { ringMode: "skip" },
    });
    await world.setTime("07:10");

    expect(mother.account.snapshot.notices).toEqual([]);
  });

  it("sends nothing for an appointment that is not shared", async () => {
    const { child } = await startTrip(null);

    expect(child.occurrence.status).toBe("underway");
    expect([
      ...child.listRequests("/shares"),
      ...child.listRequests("/locations"),
    ]).toEqual([]);
  });
});

describe("from the wake time", () => {
  it("shows the status to the chosen member only", async () => {
    const { world, mother, father } = await startSharing();
    await world.setTime("06:13");

    expect(getTrips(mother)).toMatchObject([
      { title: "Schule", status: "waking", bufferLevel: "relaxed" },
    ]);
    expect(getTrips(father)).toEqual([]);
  });

  it("sends no position before the departure", async () => {
    const { world, child } = await startSharing();
    await world.setTime("06:53");
    await child.moveTo(SAMPLE_PLACES.home, "still");

    expect(child.listRequests("/locations")).toEqual([]);
  });

  it("sends neither position nor route in status mode", async () => {
    const { mother, child } = await startTrip("status");

    expect(getTrips(mother)).toMatchObject([
      { status: "underway", route: null, location: null },
    ]);
    expect(child.listRequests("/locations")).toEqual([]);
  });

  it("shows the route and the moving position on a live map", async () => {
    const { world, mother, child } = await startTrip();
    await world.advanceSeconds(10);
    await child.moveTo(LATER_POSITION);
    await refreshPositions(mother.runtime);

    expect(getPositions(mother)).toEqual([
      { ...LATER_POSITION, atMs: world.clock.getNowMs() },
    ]);
    expect(Object.values(mother.account.verified.routes)[0].connection).toEqual(
      child.occurrence.plan.connection,
    );
  });

  it("ends at the arrival, which it announces once", async () => {
    const { world, mother, child } = await startTrip();
    await world.setTime("07:23");
    await child.moveTo(SAMPLE_PLACES.school);
    const uploadCount = child.listRequests("/locations").length;
    await world.advanceSeconds(60);
    await mother.restart();

    expect(mother.listNotifications()).toContain(
      "Mia ist angekommen | Schule · 07:23",
    );
    expect(
      mother.listNotifications().filter((text) => text.includes("angekommen")),
    ).toHaveLength(1);
    expect([getTrips(mother), getPositions(mother)]).toEqual([[], []]);
    expect(child.listRequests("/locations")).toHaveLength(uploadCount);
  });

  it("does not announce an unconfirmed arrival", async () => {
    const { world, mother, child } = await startTrip("status");
    await child.moveTo(null);
    await world.setTime("08:30");

    expect(child.occurrence).toMatchObject({
      status: "arrived",
      arrivedAtMs: null,
    });
    expect(mother.account.snapshot.notices).toEqual([]);
  });

  it("announces a missed connection", async () => {
    const { mother, child } = await startTrip();
    await child.dispatch({
      type: "missedConnectionReported",
      occurrenceId: OCCURRENCE_ID,
    });

    expect(mother.listNotifications()).toContain(
      "Mia hat die Verbindung verpasst | Schule · 06:54",
    );
  });

  it("announces that the child has not left", async () => {
    const { world, mother } = await startSharing();
    await world.setTime("06:53");
    await world.setTime("07:03");

    expect(mother.account.snapshot.notices).toMatchObject([
      { kind: "notLeft" },
    ]);
  });

  it("says since when a silent phone has sent no news", async () => {
    const { world, mother, child } = await startSharing();
    await world.setTime("06:13");
    child.runtime.stop();
    await world.setTime("07:03");

    expect(mother.listNotifications().at(-1)).toMatch(
      /^Nichts Neues von Mia seit 06:13/,
    );
  });
});

describe("a phone that stays off", () => {
  it("is still reported after a week, without the time of the registration", async () => {
    const { world, mother, child } = await startSharing();
    child.runtime.stop();
    await world.setTime("07:03", "2027-01-20");

    expect(mother.account.snapshot.notices).toMatchObject([
      { kind: "noNews", occurrenceId: "lessons:2027-01-20" },
    ]);
    expect(mother.listNotifications().at(-1)).toMatch(
      /^Nichts Neues von Mia \|/,
    );
  });

  it("is reported on the first day after six weeks without trips", async () => {
    const { world, mother, child } = await startSharing();
    await child.dispatch({
      type: "pauseAdded",
      appointmentIds: ["lessons"],
      pause: { startDate: "2027-01-12", endDate: "2027-02-23" },
    });
    child.runtime.stop();
    await world.setTime("08:00", "2027-02-24");

    expect(mother.account.snapshot.notices).toMatchObject([
      { kind: "noNews", occurrenceId: "lessons:2027-02-24" },
    ]);
  });
});

describe("recipients who are changed offline during a trip", () => {
  async function replaceRecipient() {
    const family = await startTrip();
    const { father, child } = family;
    await child.setOnline(false);
    await child.dispatch({
      type: "missedConnectionReported",
      occurrenceId: OCCURRENCE_ID,
    });
    await child.dispatch({
      type: "appointmentSaved",
      appointment: { ...child.state.appointments[0], shareWith: [father.id] },
    });
    await child.setOnline(true);
    await father.refresh();
    return family;
  }

  it("leave the previous one without further news", async () => {
    const { mother } = await replaceRecipient();

    expect(mother.account.snapshot.notices).toEqual([]);
  });

  it("give the new one the route", async () => {
    const { father } = await replaceRecipient();

    expect(Object.keys(father.account.verified.routes)).toHaveLength(1);
  });
});

describe("encryption", () => {
  it("leaves a member who was not chosen unable to decrypt the envelope", async () => {
    const { mother, father } = await startTrip();
    const [trip] = getTrips(mother);
    const locations = [{ ...trip, envelope: trip.location }];

    expect(
      decryptPositions(await readKeyring(father.device.keychain), locations),
    ).toEqual({});
    expect(getPositions(mother)).toMatchObject([POSITION_ON_THE_WAY]);
  });

  it("ignores a replayed position", async () => {
    const { world, mother, child } = await startTrip();
    const [{ location: oldEnvelope }] = getTrips(mother);
    await world.advanceSeconds(10);
    await child.moveTo(LATER_POSITION);
    await mother.refresh();
    mother.changeSnapshots((snapshot) =>
      Object.assign(snapshot.sharedTrips[0], { location: oldEnvelope }),
    );
    await mother.refresh();

    expect(getPositions(mother)).toMatchObject([LATER_POSITION]);
  });

  it("shows no route for a changed ciphertext", async () => {
    const { mother } = await startTrip();
    mother.changeSnapshots(({ sharedTrips: [{ route }] }) =>
      Object.assign(route, { ciphertext: `AAAA${route.ciphertext}` }),
    );
    await mother.refresh();

    expect(mother.account.verified.routes).toEqual({});
  });
});

describe("ends at once", () => {
  it("when consent is withdrawn, and resumes when it is given again", async () => {
    const { world, mother, child } = await startTrip();
    await updateConsent(mother.runtime, child.id, false);
    await world.settle();
    const uploadCount = child.listRequests("/locations").length;
    await world.advanceSeconds(30);

    expect(getTrips(mother)).toEqual([]);
    expect(child.listRequests("/locations")).toHaveLength(uploadCount);

    await updateConsent(mother.runtime, child.id, true);
    await world.settle();

    expect(getTrips(mother)).toMatchObject([{ status: "underway" }]);
  });

  it("when the appointment is no longer shared", async () => {
    const { mother, child } = await startTrip();
    await child.dispatch({
      type: "appointmentSaved",
      appointment: { ...child.state.appointments[0], shareWith: [] },
    });
    await Promise.all([mother.refresh(), child.refresh()]);

    expect(getTrips(mother)).toEqual([]);
    expect(child.account.snapshot.ownShares).toEqual([]);
  });

  it("for a removed member, whose key is forgotten", async () => {
    const { world, mother, father, child } = await startSharing();
    const fatherId = father.id;
    await removeMember(mother.runtime, fatherId);
    await world.settle();

    expect(
      Object.keys((await readKeyring(child.device.keychain)).peers),
    ).toEqual([mother.id]);
    expect((await readKeyring(father.device.keychain)).peers).toEqual({});
  });

  it("at sign-out, without an alert later", async () => {
    const { world, mother, father } = await startSharing(null);
    await saveSchoolExample(father.runtime, { shareWith: [mother.id] });
    await signOut(father.runtime);
    await world.setTime("07:10");

    expect(mother.account.snapshot.notices).toEqual([]);
  });

  it("when Plus ends", async () => {
    const { world, mother, child } = await startSharing();
    await grantPlus(mother.runtime, world.backend.readCode, "expired");
    await child.refresh();
    await child.refresh();

    expect(child.account.snapshot.ownShares).toEqual([]);
  });
});

it("registers again the shares that the server lost while the phone was offline", async () => {
  const { mother, child } = await startSharing();
  await child.setOnline(false);
  await updateConsent(mother.runtime, child.id, false);
  await updateConsent(mother.runtime, child.id, true);
  await child.setOnline(true);
  await child.refresh();

  expect(child.account.snapshot.ownShares).toHaveLength(10);
});
