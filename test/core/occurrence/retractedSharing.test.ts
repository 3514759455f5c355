import { saveSchoolExample } from "../../../dev/examples/schoolExample";
import { answerCantGoRequest } from "../../../src/core/account/messageService";
import {
  CANT_GO_EVENT,
  OCCURRENCE_ID,
  POSITION_ON_THE_WAY,
  startFamily,
} from "../account/createHeadlessWorld";

const RETRACTION_EVENT = {
  type: "cancellationRetracted",
  occurrenceId: OCCURRENCE_ID,
};

const getTrips = (phone) => phone.account.snapshot.sharedTrips;
const listNoticeKinds = (phone) =>
  phone.account.snapshot.notices.map(({ kind }) => kind).sort();

/** The father shares his morning with the mother. */
async function startAdultMorning(time: string) {
  const family = await startFamily();
  await saveSchoolExample(family.father.runtime, {
    shareWith: [family.mother.id],
    shareMode: "liveMap",
  });
  await family.world.settle();
  await family.world.setTime(time);
  return family;
}

describe("a shared trip whose cancellation is retracted", () => {
  test.each([
    ["online", true],
    ["offline", false],
  ])("%s is shown to the recipient again", async (_, isOnline) => {
    const { mother, father } = await startAdultMorning("06:20");
    await father.setOnline(isOnline);

    await father.dispatch(CANT_GO_EVENT);
    await father.dispatch(RETRACTION_EVENT);
    await father.setOnline(true);

    expect(getTrips(mother)).toMatchObject([{ status: "waking" }]);
    expect(father.account.refusals).toEqual([]);
  });

  test("after the leave time gets a new deadline", async () => {
    const { world, mother, father } = await startAdultMorning("06:20");
    await father.dispatch(CANT_GO_EVENT);
    await world.setTime("07:10");

    await father.dispatch(RETRACTION_EVENT);

    await world.setTime("07:19");
    expect(listNoticeKinds(mother)).toEqual(["cancelled"]);
    await world.setTime("07:20");
    expect(listNoticeKinds(mother)).toEqual(["cancelled", "notLeft"]);
  });

  test("on the way resumes the live map, without an alert for its past deadline", async () => {
    const { world, mother, father } = await startAdultMorning("06:54");
    await father.moveTo(POSITION_ON_THE_WAY);
    await father.dispatch(CANT_GO_EVENT);
    await world.setTime("07:05");

    await father.dispatch(RETRACTION_EVENT);
    await world.setTime("07:07");
    await mother.refresh();

    expect(Object.values(mother.account.verified.positions)).toMatchObject([
      POSITION_ON_THE_WAY,
    ]);
    expect(listNoticeKinds(mother)).toEqual(["cancelled"]);
  });

  test("does not announce an earlier missed connection again", async () => {
    const { world, mother, father } = await startAdultMorning("06:54");
    await world.setTime("07:02");
    await father.moveTo(POSITION_ON_THE_WAY);
    await father.dispatch(CANT_GO_EVENT);

    await father.dispatch(RETRACTION_EVENT);

    expect(listNoticeKinds(mother)).toEqual(["cancelled", "missedConnection"]);
  });

  test("does not let a child reuse the admin's OK", async () => {
    const { world, mother, child } = await startFamily({ shareMode: "status" });
    await world.setTime("06:54");
    await child.dispatch(CANT_GO_EVENT);
    await answerCantGoRequest(
      mother.runtime,
      mother.account.snapshot.cantGoRequests[0].id,
      { answer: "ok" },
    );
    await world.settle();

    await child.dispatch(RETRACTION_EVENT);
    await child.dispatch(CANT_GO_EVENT);

    expect(child.device.alarms.getRingingAlarms()).toMatchObject([
      { kind: "leave", volume: "full" },
    ]);
    expect(
      mother.account.snapshot.cantGoRequests.map(({ answer }) => answer),
    ).toContain("pending");
  });
});
