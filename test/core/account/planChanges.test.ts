import { grantPlus } from "../../../dev/family/sampleFamily";
import { answerCantGoRequest } from "../../../src/core/account/messageService";
import { CANT_GO_EVENT, startFamily } from "./createHeadlessWorld";

const startSharing = () => startFamily({ shareMode: "status" });
const getPlanChanges = (phone) => phone.account.snapshot.planChanges;

const buildEdit = (child, changes) => ({
  type: "appointmentSaved",
  appointment: { ...child.state.appointments[0], ...changes },
});

describe("the evening before a child's shared trip", () => {
  it.each([
    [
      "a pause of a week",
      () => ({
        type: "pauseAdded",
        appointmentIds: ["lessons"],
        pause: { startDate: "2027-01-12", endDate: "2027-01-18" },
      }),
    ],
    [
      "the appointment's deletion",
      () => ({ type: "appointmentDeleted", appointmentId: "lessons" }),
    ],
    [
      "a removed weekday",
      ({ child }) => buildEdit(child, { weekdays: [1, 3, 4, 5] }),
    ],
    ["the end of sharing", ({ child }) => buildEdit(child, { shareWith: [] })],
    [
      "another recipient",
      ({ child, father }) => buildEdit(child, { shareWith: [father.id] }),
    ],
  ])("%s notifies the admin once", async (_title, buildEvent) => {
    const family = await startSharing();

    await family.child.dispatch(buildEvent(family));

    expect(getPlanChanges(family.mother)).toHaveLength(1);
    expect(family.mother.listNotifications().at(-1)).toMatch(
      /^Mia: Die Fahrt am Di, 12. Jan. fällt weg/,
    );
  });

  it("a pause that is removed again leaves no notice", async () => {
    const { mother, child } = await startSharing();
    const fields = {
      appointmentIds: ["lessons"],
      pause: { startDate: "2027-01-12", endDate: "2027-01-18" },
    };
    await child.dispatch({ type: "pauseAdded", ...fields });

    await child.dispatch({ type: "pauseRemoved", ...fields });

    expect(getPlanChanges(mother)).toEqual([]);
  });

  it("a later arrival notifies the admin once", async () => {
    const { mother, child } = await startSharing();

    await child.dispatch(buildEdit(child, { arriveAt: "09:00" }));

    expect(getPlanChanges(mother)).toHaveLength(1);
    expect(mother.listNotifications().at(-1)).toMatch(
      /^Mia geht am Di, 12. Jan. später los/,
    );
  });

  it.each([{ arriveAt: "07:00" }, { title: "Unterricht" }])(
    "the edit %j notifies nobody",
    async (changes) => {
      const { mother, child } = await startSharing();

      await child.dispatch(buildEdit(child, changes));
      await mother.refresh();

      expect(getPlanChanges(mother)).toEqual([]);
    },
  );

  it.each([{ answer: "ok" }, { answer: "okLater", laterTime: "09:30" }])(
    "the admin's answer %j causes no notice",
    async (answer) => {
      const { world, mother, child } = await startSharing();
      await child.dispatch(CANT_GO_EVENT);

      await answerCantGoRequest(
        mother.runtime,
        mother.account.snapshot.cantGoRequests[0].id,
        answer,
      );
      await world.settle();

      expect(child.occurrence.cantGoRequest.answer).toBe(answer.answer);
      expect(getPlanChanges(mother)).toEqual([]);
    },
  );

  it("a refusal does not ask the child to leave now", async () => {
    const { world, mother, child } = await startSharing();
    await child.dispatch(CANT_GO_EVENT);

    await answerCantGoRequest(
      mother.runtime,
      mother.account.snapshot.cantGoRequests[0].id,
      { answer: "goNow" },
    );
    await world.settle();

    expect(child.listNotifications()).toEqual(["Mama | Nein, bitte geh hin."]);
  });

  it("the end of Plus causes no notice", async () => {
    const { world, mother, child } = await startSharing();

    await grantPlus(mother.runtime, world.backend.readCode, "expired");
    await child.refresh();
    await mother.refresh();

    expect(getPlanChanges(mother)).toEqual([]);
  });
});
