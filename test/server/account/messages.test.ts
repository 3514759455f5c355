import { describeWithEachStore } from "./support/describeWithEachStore";

describeWithEachStore("family messages", (scenario) => {
  let parent;
  let child;

  beforeEach(async () => {
    parent = await scenario.createAdmin();
    child = await scenario.addChild(parent);
    await scenario.takeAlertKinds(parent);
  });

  const endPlus = () =>
    parent.call("submitReceipt", scenario.buildReceipt(parent, "expired"));

  it("needs Plus for a new proposal, request or nudge", async () => {
    await endPlus();

    expect([
      await parent.getOutcome("createProposal", scenario.buildProposal(child)),
      await child.getOutcome("createCantGoRequest", scenario.buildCantGo()),
      await parent.getOutcome("sendNudge", scenario.buildNudge(child)),
    ]).toEqual(["plus_required", "plus_required", "plus_required"]);
  });

  describe("proposals", () => {
    let proposal;
    let params;

    beforeEach(async () => {
      proposal = scenario.buildProposal(child);
      params = { id: proposal.body.id };
      await parent.call("createProposal", proposal);
    });

    const acceptRevision = (user, revision) =>
      user.getOutcome("acceptProposal", { params, body: { revision } });
    const counterRevision = (user, recipient, revision) =>
      user.getOutcome("counterProposal", {
        params,
        body: {
          revision,
          message: "Lieber später",
          appointmentDraft: scenario.buildEnvelope(recipient),
        },
      });

    it("shows a proposal to its two parties only", async () => {
      const other = await scenario.addMember(parent, { role: "admin" });

      expect((await child.getState()).proposals).toMatchObject([
        { ...proposal.body, status: "open", authorId: parent.id },
      ]);
      expect((await other.getState()).proposals).toEqual([]);
      expect(await scenario.takeAlertKinds(child)).toEqual(["proposal"]);
    });

    it("does not let the author accept", async () => {
      expect(await acceptRevision(parent, 1)).toBe("proposal_changed");
    });

    it("passes the turn with a counter-proposal", async () => {
      await counterRevision(child, parent, 1);

      expect(await acceptRevision(child, 2)).toBe("proposal_changed");
      expect(await acceptRevision(parent, 2)).toBe("ok");
      expect((await child.getState()).proposals).toMatchObject([
        { status: "accepted", toMemberId: child.id, message: "Lieber später" },
      ]);
    });

    it("refuses to accept a revision that the member has not read", async () => {
      await counterRevision(child, parent, 1);
      await counterRevision(parent, child, 2);

      expect(await acceptRevision(child, 1)).toBe("proposal_changed");
    });

    it("lets a child without consent accept, but send no draft of its own", async () => {
      await parent.call("updateConsent", scenario.buildConsent(child, false));

      expect(await counterRevision(child, parent, 1)).toBe(
        "adult_consent_required",
      );
      expect(await acceptRevision(child, 1)).toBe("ok");
    });

    it("refuses a draft that is addressed to someone else", async () => {
      expect(await counterRevision(child, child, 1)).toBe("invalid_request");
    });

    it("cannot be accepted after its withdrawal", async () => {
      await parent.call("rejectProposal", { params });

      expect(await acceptRevision(child, 1)).toBe("already_answered");
    });

    it("does not overwrite a proposal with the same ID", async () => {
      expect(
        await child.getOutcome(
          "createProposal",
          scenario.buildProposal(parent, params),
        ),
      ).toBe("id_conflict");
    });
  });

  describe("can't-go requests", () => {
    let params;

    beforeEach(async () => {
      const request = scenario.buildCantGo();
      params = { id: request.body.id };
      await child.call("createCantGoRequest", request);
    });

    const sendAnswer = (user, body) =>
      user.getOutcome("answerCantGoRequest", { params, body });
    const getRequests = async (user) => (await user.getState()).cantGoRequests;

    it("shows a request to admins and not to other members", async () => {
      expect(await getRequests(parent)).toMatchObject([
        { childId: child.id, reason: "Bauchweh", answer: "pending" },
      ]);
      expect(await getRequests(await scenario.addMember(parent))).toEqual([]);
    });

    it("shows the usual arrival time, or null if the app sent none", async () => {
      await child.call(
        "createCantGoRequest",
        scenario.buildCantGo({
          occurrenceId: "training:2027-01-12",
          arriveAt: "16:00",
        }),
      );

      expect(await getRequests(parent)).toMatchObject([
        { arriveAt: null },
        { arriveAt: "16:00" },
      ]);
    });

    it.each([
      { answer: "ok" },
      { answer: "goNow" },
      { answer: "okLater", laterTime: "08:30" },
    ])("tells the child %j, also after Plus has ended", async (body) => {
      await endPlus();
      await sendAnswer(parent, body);

      expect(await getRequests(child)).toMatchObject([
        { laterTime: null, ...body, answeredById: parent.id },
      ]);
      expect(await scenario.takeAlertKinds(child)).toEqual(["cantGoAnswer"]);
    });

    it.each([undefined, "24:00"])(
      "refuses okLater with laterTime %s",
      async (laterTime) => {
        expect(await sendAnswer(parent, { answer: "okLater", laterTime })).toBe(
          "invalid_request",
        );
      },
    );

    it("gives one answer when two admins answer at once", async () => {
      const secondAdmin = await scenario.addMember(parent, { role: "admin" });
      const outcomes = await Promise.all([
        sendAnswer(parent, { answer: "ok" }),
        sendAnswer(secondAdmin, { answer: "goNow" }),
      ]);

      expect([...outcomes].sort()).toEqual(["already_answered", "ok"]);
      expect(await getRequests(child)).toMatchObject([
        { answer: outcomes[0] === "ok" ? "ok" : "goNow" },
      ]);
      expect(await scenario.takeAlertKinds(child)).toEqual(["cantGoAnswer"]);
    });

    it("reminds the admins once, after 5 minutes, and approves nothing", async () => {
      const alertCounts = [];
      for (const minutes of [0, 4.9, 0.1, 30]) {
        scenario.advanceMinutes(minutes);
        alertCounts.push((await scenario.takeAlertKinds(parent)).length);
      }

      expect(alertCounts).toEqual([1, 0, 1, 0]);
      expect(await getRequests(child)).toMatchObject([{ answer: "pending" }]);
    });

    it("sends no reminder for an answered request", async () => {
      await sendAnswer(parent, { answer: "ok" });
      scenario.advanceMinutes(5);

      expect(await scenario.takeAlertKinds(parent)).toEqual(["cantGoRequest"]);
    });

    it("replaces a pending request for the same occurrence", async () => {
      await child.call(
        "createCantGoRequest",
        scenario.buildCantGo({ reason: "Fieber" }),
      );

      expect(await getRequests(parent)).toMatchObject([{ reason: "Fieber" }]);
    });

    it("lets the child withdraw a pending request", async () => {
      await child.call("withdrawCantGoRequest", { params });

      expect(await getRequests(parent)).toEqual([]);
    });

    it("does not let the child erase an answer", async () => {
      await sendAnswer(parent, { answer: "goNow" });

      expect(await child.getOutcome("withdrawCantGoRequest", { params })).toBe(
        "already_answered",
      );
      expect(
        await child.getOutcome(
          "createCantGoRequest",
          scenario.buildCantGo(params),
        ),
      ).toBe("id_conflict");
    });
  });

  describe("nudges", () => {
    it("shows a nudge for five minutes from sending", async () => {
      await parent.call(
        "sendNudge",
        scenario.buildNudge(child, {
          kind: "allOk",
          sentAt: scenario.getInstant(-4),
        }),
      );
      expect((await child.getState()).nudges).toMatchObject([
        { kind: "allOk", fromMemberId: parent.id },
      ]);

      scenario.advanceMinutes(1);
      expect((await child.getState()).nudges).toEqual([]);
      expect(await scenario.takeAlertKinds(child)).toEqual([]);
    });

    it("refuses a nudge that was queued for too long", async () => {
      expect(
        await parent.getOutcome(
          "sendNudge",
          scenario.buildNudge(child, { sentAt: scenario.getInstant(-5) }),
        ),
      ).toBe("expired");
    });

    it("allows three nudges in five minutes", async () => {
      const outcomes = await Promise.all(
        [1, 2, 3, 4].map(() =>
          parent.getOutcome("sendNudge", scenario.buildNudge(child)),
        ),
      );

      expect(outcomes.sort()).toEqual(["ok", "ok", "ok", "rate_limited"]);
    });

    it("refuses a nudge to oneself", async () => {
      expect(
        await parent.getOutcome("sendNudge", scenario.buildNudge(parent)),
      ).toBe("invalid_request");
    });
  });

  describe("idempotency keys", () => {
    it("applies concurrent and later retries once", async () => {
      const nudge = scenario.buildNudge(child);
      await Promise.all(
        [1, 2, 3, 4].map(() => parent.call("sendNudge", nudge, "key")),
      );
      await parent.call("sendNudge", nudge, "key");

      expect((await child.getState()).nudges).toHaveLength(1);
      expect(await scenario.takeAlertKinds(child)).toEqual(["nudge"]);
    });

    it("repeats the first response", async () => {
      const input = { body: { kind: "member" } };

      expect(await parent.call("createInvite", input, "key")).toEqual(
        await parent.call("createInvite", input, "key"),
      );
    });

    it("refuses a key that the same account used for another request", async () => {
      await parent.call("sendNudge", scenario.buildNudge(child), "key");

      expect(
        await parent.getOutcome(
          "sendNudge",
          scenario.buildNudge(child, { kind: "allOk" }),
          "key",
        ),
      ).toBe("id_conflict");
      expect(
        await child.getOutcome("sendNudge", scenario.buildNudge(parent), "key"),
      ).toBe("ok");
    });

    it("does not remember a refusal", async () => {
      const nudge = scenario.buildNudge(child);
      await endPlus();
      await parent.send("sendNudge", nudge, "key");
      await parent.call("submitReceipt", scenario.buildReceipt(parent));

      expect(await parent.getOutcome("sendNudge", nudge, "key")).toBe("ok");
    });
  });

  describe("push delivery", () => {
    async function nudgeInMode(mode) {
      scenario.backend.push.setMode(mode);
      await parent.call("sendNudge", scenario.buildNudge(child));
      await scenario.backend.runDueJobs();
      scenario.backend.push.setMode("deliver");
      await scenario.skipRetryDelay();
    }

    it.each([
      ["refuse", ["nudge"]],
      ["delay", ["nudge"]],
      ["drop", []],
    ])(
      "after the service's %s, delivers %j and keeps the nudge in the state",
      async (mode, expected) => {
        await nudgeInMode(mode);

        expect(await scenario.takeAlertKinds(child)).toEqual(expected);
        expect((await child.getState()).nudges).toHaveLength(1);
      },
    );

    it("forgets an unregistered token", async () => {
      await nudgeInMode("unregistered");
      await nudgeInMode("deliver");

      expect(await scenario.takeAlertKinds(child)).toEqual([]);
    });

    it("sends nothing to a phone that another account has registered since", async () => {
      const nextUser = await scenario.createUser();
      await nextUser.call("registerPushToken", {
        body: { service: "fcm", token: child.pushToken, language: "de" },
      });
      await nudgeInMode("deliver");

      expect(await scenario.takeAlertKinds(child)).toEqual([]);
    });
  });
});
