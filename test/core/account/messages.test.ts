import { grantPlus } from "../../../dev/family/sampleFamily";
import { countPendingDecisions } from "../../../src/core/account/accountSelectors";
import { getLatestNudge } from "../../../src/core/account/getLatestNudge";
import {
  removeMember,
  updateMember,
} from "../../../src/core/account/membershipService";
import { answerCantGoRequest } from "../../../src/core/account/messageService";
import {
  acceptProposal,
  createProposal,
} from "../../../src/core/account/proposalService";
import {
  CANT_GO_EVENT,
  POSITION_ON_THE_WAY,
  PROPOSAL_CONTENT,
  startFamily,
} from "./createHeadlessWorld";

const getRequests = (phone) => phone.account.snapshot.cantGoRequests;

describe("a can't-go request", () => {
  async function startRequest(options) {
    const family = await startFamily(options);
    await family.world.setTime("06:53");
    await family.child.dispatch(CANT_GO_EVENT);
    async function sendAnswer(admin, answer) {
      await answerCantGoRequest(
        admin.runtime,
        getRequests(admin).at(-1).id,
        answer,
      );
      await family.world.settle();
    }
    return { ...family, sendAnswer };
  }

  it("takes the first admin's answer", async () => {
    const { mother, father, child, sendAnswer } = await startRequest();
    await updateMember(mother.runtime, father.id, { role: "admin" });
    await father.refresh();
    await sendAnswer(father, { answer: "goNow" });

    await expect(sendAnswer(mother, { answer: "ok" })).rejects.toMatchObject({
      code: "already_answered",
    });
    expect(child.occurrence).toMatchObject({
      status: "ringing",
      cantGoRequest: { answer: "goNow" },
    });
  });

  it("does not take the answer to an earlier one", async () => {
    const { mother, child, sendAnswer } = await startRequest();
    await sendAnswer(mother, { answer: "goNow" });
    await child.dispatch(CANT_GO_EVENT);
    await child.refresh();

    expect(child.occurrence.cantGoRequest.answer).toBe("pending");
    expect(getRequests(mother).map(({ answer }) => answer)).toEqual([
      "goNow",
      "pending",
    ]);
  });

  it("is never approved automatically, and a late OK cancels the missed trip", async () => {
    const { world, mother, child, sendAnswer } = await startRequest();
    await world.setTime("09:00");
    expect(child.occurrence.status).toBe("missed");
    await sendAnswer(mother, { answer: "ok" });

    expect(child.occurrence.status).toBe("cancelled");
  });

  it("moves the shared deadline with the answer okLater", async () => {
    const { world, mother, sendAnswer } = await startRequest({
      shareMode: "status",
    });
    await sendAnswer(mother, { answer: "okLater", laterTime: "10:30" });
    await world.setTime("07:10");

    expect(mother.account.snapshot).toMatchObject({
      notices: [],
      sharedTrips: [],
    });
  });

  it("is withdrawn when the child leaves after all", async () => {
    const { mother, child } = await startRequest();
    await child.moveTo(POSITION_ON_THE_WAY);

    expect(getRequests(mother)).toEqual([]);
  });

  it("is sent while the child is underway", async () => {
    const { world, mother, child } = await startFamily();
    await world.setTime("06:54");
    await child.moveTo(POSITION_ON_THE_WAY);
    await child.dispatch(CANT_GO_EVENT);
    await answerCantGoRequest(mother.runtime, getRequests(mother)[0].id, {
      answer: "ok",
    });
    await world.settle();

    expect(child.occurrence.status).toBe("cancelled");
  });

  it("does not take the answer from before its date was skipped and restored", async () => {
    const { world, mother, child } = await startFamily();
    await child.dispatch(CANT_GO_EVENT);
    await answerCantGoRequest(mother.runtime, getRequests(mother)[0].id, {
      answer: "goNow",
    });
    await world.advanceSeconds(60);
    for (const ringMode of ["skip", "default"]) {
      await child.dispatch({
        type: "dateChanged",
        appointmentId: "lessons",
        date: "2027-01-12",
        changes: { ringMode },
      });
    }
    await child.dispatch(CANT_GO_EVENT);

    expect(child.occurrence.cantGoRequest.answer).toBe("pending");
  });

  it("notifies an admin who has the app open again after five minutes", async () => {
    const { world, mother } = await startRequest();
    await world.advanceSeconds(300);

    expect(
      mother
        .listNotifications()
        .filter((text) => text.startsWith("Mia kann heute nicht")),
    ).toHaveLength(2);
  });

  it("can still be answered after Plus has ended", async () => {
    const { world, mother, child, sendAnswer } = await startRequest();
    await grantPlus(mother.runtime, world.backend.readCode, "expired");
    await child.refresh();
    expect(child.occurrence.status).toBe("ringing");
    await sendAnswer(mother, { answer: "ok" });

    expect(child.occurrence.status).toBe("cancelled");
  });

  it("becomes a cancellation if Plus ended before it reached the server", async () => {
    const { world, mother, child } = await startFamily();
    await child.setOnline(false);
    await child.dispatch(CANT_GO_EVENT);
    await grantPlus(mother.runtime, world.backend.readCode, "expired");
    await child.setOnline(true);

    expect(child.occurrence.status).toBe("cancelled");
  });

  it("becomes a cancellation when the child has no family any more", async () => {
    const { mother, child } = await startRequest();
    await removeMember(mother.runtime, child.id);
    await child.refresh();

    expect(child.occurrence.status).toBe("cancelled");
  });

  it("reaches the admins with a note that is too long for the server", async () => {
    const { mother, child } = await startFamily();
    await child.dispatch({ ...CANT_GO_EVENT, note: "🤒".repeat(400) });

    expect(getRequests(mother)).toHaveLength(1);
  });
});

describe("a proposal", () => {
  async function startProposal() {
    const family = await startFamily();
    await createProposal(
      family.mother.runtime,
      family.child.id,
      PROPOSAL_CONTENT,
    );
    await family.world.settle();
    return family;
  }

  it("is not applied on the server's word alone", async () => {
    const { child } = await startProposal();
    child.changeSnapshots(({ proposals }) =>
      Object.assign(proposals[0], { status: "accepted" }),
    );
    await child.refresh();

    expect(child.state.appointments).toHaveLength(1);
  });

  it("does not return after its appointment is deleted", async () => {
    const { world, child } = await startProposal();
    const [proposal] = child.account.snapshot.proposals;
    await acceptProposal(child.runtime, proposal);
    await world.settle();
    expect(child.state.appointments).toHaveLength(2);
    await child.dispatch({
      type: "appointmentDeleted",
      appointmentId: proposal.id,
    });
    await child.restart();

    expect(child.state.appointments).toHaveLength(1);
  });

  it("does not silence the free appointment when it is accepted after Plus", async () => {
    const { world, mother, child } = await startFamily();
    await createProposal(mother.runtime, child.id, {
      message: "",
      draft: {
        ...PROPOSAL_CONTENT.draft,
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        oneOffDate: null,
      },
    });
    await grantPlus(mother.runtime, world.backend.readCode, "expired");
    await world.setTime("20:00", "2027-01-17");
    await acceptProposal(child.runtime, child.account.snapshot.proposals[0]);
    await world.settle();

    expect(child.state.appointments).toHaveLength(2);
    expect(
      child.state.occurrences.find(({ id }) => id === "lessons:2027-01-18")
        .status,
    ).toBe("planned");
  });

  it("reuses a saved place at the same location", async () => {
    const { world, mother, child } = await startFamily();
    const school = child.state.places.find(({ kind }) => kind === "school");
    await createProposal(mother.runtime, child.id, {
      message: "",
      draft: { ...PROPOSAL_CONTENT.draft, destination: school },
    });
    await world.settle();
    await acceptProposal(child.runtime, child.account.snapshot.proposals[0]);
    await world.settle();

    expect(child.state.places).toHaveLength(2);
    expect(child.state.appointments[1].destinationPlaceId).toBe(school.id);
  });

  it.each([
    ["school", true],
    ["training", false],
  ])(
    "to a place of kind %s sets skipSchoolHolidays to %s",
    async (kind, expected) => {
      const { world, mother, child } = await startFamily();
      const { draft } = PROPOSAL_CONTENT;
      await createProposal(mother.runtime, child.id, {
        message: "",
        draft: { ...draft, destination: { ...draft.destination, kind } },
      });
      await world.settle();

      await acceptProposal(child.runtime, child.account.snapshot.proposals[0]);
      await world.settle();

      expect(child.state.appointments[1].skipSchoolHolidays).toBe(expected);
    },
  );
});

it("counts the requests and proposals that wait for each member", async () => {
  const { world, mother, father, child } = await startFamily();
  await child.dispatch(CANT_GO_EVENT);
  await createProposal(child.runtime, mother.id, PROPOSAL_CONTENT);
  await world.settle();

  expect(
    [mother, father, child].map(({ account }) =>
      countPendingDecisions(account),
    ),
  ).toEqual([2, 0, 0]);
});

it("hands the latest nudge to the watch until it expires", async () => {
  const { world, mother, child } = await startFamily();
  await mother.sendNudge(child, "allOk");
  await world.settle();
  const getNudgeAfter = (delayMs) =>
    getLatestNudge(
      child.account,
      child.runtime.i18n,
      world.clock.getNowMs() + delayMs,
    );

  expect(getNudgeAfter(0).text).toBe("Mama: Alles ok?");
  expect(getNudgeAfter(5 * 60_000)).toBeNull();
});
