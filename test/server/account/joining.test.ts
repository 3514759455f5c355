import { describeWithEachStore } from "./support/describeWithEachStore";
import { createRandomHex } from "./support/inputs";

describeWithEachStore("joining a family", (scenario) => {
  const profile = { displayName: "Jonas", birthYear: 1990 };
  let admin;

  beforeEach(async () => {
    admin = await scenario.createAdmin();
  });

  const createInvite = (kind, member, creator = admin) =>
    creator.call("createInvite", { body: { kind, memberId: member?.id } });
  const getMembers = async () => (await admin.getState()).family.members;

  async function joinWithoutSession(join) {
    const client = scenario.createClient();
    return client.withToken((await client.call("joinFamily", join)).token);
  }

  it.each([
    [null, "profile_required"],
    [{ displayName: "Kim", birthYear: 2009 }, "adult_required"],
  ])(
    "refuses a founder with the profile %j",
    async (founderProfile, expected) => {
      const founder = await scenario.createUser(founderProfile);

      expect(
        await founder.getOutcome("createFamily", {
          body: { publicKey: createRandomHex() },
        }),
      ).toBe(expected);
    },
  );

  it("admits nobody before the inviter confirms", async () => {
    const user = await scenario.createUser(profile);
    const invite = await createInvite("member");
    const join = scenario.buildJoin(invite);
    await user.call("joinFamily", join);

    expect(await user.getState()).toMatchObject({
      family: null,
      plus: null,
      ownJoin: { status: "pending" },
    });
    expect(await admin.getState()).toMatchObject({
      invites: [],
      pendingJoins: [{ ...join.body, ...profile, memberId: user.id }],
    });
    expect(await scenario.takeAlertKinds(admin)).toEqual(["joinRequest"]);
  });

  it("relays each introduction to its recipient until it is acknowledged", async () => {
    const user = await scenario.createUser();
    const invite = await scenario.requestJoin(admin, user);
    const confirmation = scenario.buildConfirmation(invite, [user]);
    await admin.call("confirmJoin", confirmation);
    const { introductions, ownJoin } = await user.getState();
    const acknowledgement = { params: { id: introductions[0].id } };

    expect(ownJoin).toBeNull();
    expect(introductions).toMatchObject([
      {
        senderId: admin.id,
        inviteId: invite.id,
        envelope: confirmation.body.introductions[0],
      },
    ]);
    await admin.call("acknowledgeIntroduction", acknowledgement);
    expect((await user.getState()).introductions).toHaveLength(1);
    await user.call("acknowledgeIntroduction", acknowledgement);
    expect((await user.getState()).introductions).toEqual([]);
  });

  it("refuses a confirmation that leaves out a member", async () => {
    await scenario.addMember(admin);
    const user = await scenario.createUser();
    const invite = await scenario.requestJoin(admin, user);

    expect(
      await admin.getOutcome(
        "confirmJoin",
        scenario.buildConfirmation(invite, [user]),
      ),
    ).toBe("members_changed");
  });

  it("lets one of two concurrent newcomers use an invite", async () => {
    const invite = await createInvite("member");
    const users = [await scenario.createUser(), await scenario.createUser()];
    const outcomes = await Promise.all(
      users.map((user) =>
        user.getOutcome("joinFamily", scenario.buildJoin(invite)),
      ),
    );

    expect(outcomes.sort()).toEqual(["invite_invalid", "ok"]);
  });

  it("locks the birth year that the inviter is about to confirm", async () => {
    const user = await scenario.createUser(profile);
    await scenario.requestJoin(admin, user);

    expect(
      await user.getOutcome("updateProfile", {
        body: { ...profile, birthYear: 2015 },
      }),
    ).toBe("birth_year_locked");
  });

  it("refuses a newcomer who is in another family", async () => {
    const foreignAdmin = await scenario.createAdmin();
    const join = scenario.buildJoin(await createInvite("member"));

    expect(await foreignAdmin.getOutcome("joinFamily", join)).toBe(
      "already_in_family",
    );
  });

  it("refuses to confirm an invite that nobody has used", async () => {
    const confirmation = scenario.buildConfirmation(
      await createInvite("member"),
      [],
    );

    expect(await admin.getOutcome("confirmJoin", confirmation)).toBe(
      "not_found",
    );
  });

  it("expires an invite after 24 hours", async () => {
    const invite = await createInvite("member");
    const user = await scenario.createUser();
    scenario.advanceMinutes(24 * 60);

    expect(
      await user.getOutcome("joinFamily", scenario.buildJoin(invite)),
    ).toBe("invite_invalid");
  });

  it("tells a rejected newcomer, who can dismiss it", async () => {
    const user = await scenario.createUser();
    const invite = await scenario.requestJoin(admin, user);
    await admin.call("revokeInvite", { params: { id: invite.id } });
    expect((await user.getState()).ownJoin.status).toBe("rejected");

    await user.call("cancelJoin");
    expect((await user.getState()).ownJoin).toBeNull();
  });

  it.each([
    ["cancelJoin", {}],
    ["signOut", {}],
    ["deleteAccount", {}],
    ["createFamily", { body: { publicKey: createRandomHex() } }],
  ])(
    "drops the join and its invite on the newcomer's %s",
    async (routeName, input) => {
      const user = await scenario.createUser();
      await scenario.requestJoin(admin, user);
      await user.call(routeName, input);

      expect(await admin.getState()).toMatchObject({
        invites: [],
        pendingJoins: [],
      });
    },
  );

  it("never makes seven from concurrent confirmations", async () => {
    const secondAdmin = await scenario.addMember(admin, { role: "admin" });
    for (let count = 0; count < 3; count += 1) {
      await scenario.addMember(admin);
    }
    const attempts = [];
    for (const inviter of [admin, secondAdmin, admin, secondAdmin]) {
      const invite = await scenario.requestJoin(
        inviter,
        await scenario.createUser(),
      );
      attempts.push([
        inviter,
        await scenario.buildFullConfirmation(inviter, invite),
      ]);
    }
    const outcomes = await Promise.all(
      attempts.map(([inviter, input]) =>
        inviter.getOutcome("confirmJoin", input),
      ),
    );

    expect(outcomes.sort()).toEqual([
      "family_full",
      "family_full",
      "family_full",
      "ok",
    ]);
    expect(await getMembers()).toHaveLength(6);
    expect(
      await admin.getOutcome("createInvite", { body: { kind: "child" } }),
    ).toBe("family_full");
  });

  it("limits a member's open invites", async () => {
    for (let count = 0; count < 20; count += 1) {
      await createInvite("member");
    }

    expect(
      await admin.getOutcome("createInvite", { body: { kind: "member" } }),
    ).toBe("limit_reached");
  });

  describe("without an email address", () => {
    it("makes a child of whoever uses a child's invite, whatever birth year they state", async () => {
      const invite = await createInvite("child");
      const child = await joinWithoutSession(
        scenario.buildJoin(invite, { profile }),
      );
      await scenario.confirmJoin(admin, invite, false);
      scenario.advanceMinutes(48 * 60);

      expect((await child.getState()).account).toMatchObject({
        email: null,
        isChild: true,
        isAdult: false,
      });
    });

    it.each([
      ["member", { profile }, "invite_not_applicable"],
      ["child", {}, "profile_required"],
    ])("refuses a %s invite with %j", async (kind, overrides, expected) => {
      const join = scenario.buildJoin(await createInvite(kind), overrides);

      expect(await scenario.createClient().getOutcome("joinFamily", join)).toBe(
        expected,
      );
    });

    it("gives the retry of a join a new token for the same newcomer", async () => {
      const join = scenario.buildJoin(await createInvite("child"), { profile });
      const first = await joinWithoutSession(join);
      const second = await joinWithoutSession(join);

      expect(await first.getOutcome("getState")).toBe("unauthorized");
      expect(await second.call("joinFamily", join)).toEqual({ token: null });
      expect((await admin.getState()).pendingJoins).toHaveLength(1);
    });

    it("gives no token for the repeated join of an account with an email address", async () => {
      const join = scenario.buildJoin(await createInvite("child"));
      await (await scenario.createUser()).call("joinFamily", join);

      expect(await scenario.createClient().getOutcome("joinFamily", join)).toBe(
        "invite_invalid",
      );
    });

    it("lets a rejected device use a new invite", async () => {
      const first = await createInvite("child");
      const child = await joinWithoutSession(
        scenario.buildJoin(first, { profile }),
      );
      await admin.call("revokeInvite", { params: { id: first.id } });
      const second = await createInvite("child");
      await child.call("joinFamily", scenario.buildJoin(second));
      await scenario.confirmJoin(admin, second);

      expect((await child.getState()).family.members).toHaveLength(2);
    });

    it("expires an unconfirmed account with its invite", async () => {
      const child = await joinWithoutSession(
        scenario.buildJoin(await createInvite("child"), { profile }),
      );
      scenario.advanceMinutes(24 * 60);

      expect(await child.getOutcome("getState")).toBe("unauthorized");
    });
  });

  describe("with a replaced phone", () => {
    it("moves a child to the new phone on confirmation, and not before", async () => {
      const oldPhone = await scenario.addChild(admin);
      await scenario.startTrip(oldPhone, [admin]);
      const invite = await createInvite("replacement", oldPhone);
      const join = scenario.buildJoin(invite);
      const newPhone = await joinWithoutSession(join);
      expect((await newPhone.getState()).family).toBeNull();

      await scenario.confirmJoin(admin, invite);

      expect(await newPhone.getState()).toMatchObject({
        account: { id: oldPhone.id },
        ownShares: [],
        introductions: [{ inviteId: invite.id }],
      });
      expect(await getMembers()).toMatchObject([
        { id: admin.id },
        {
          id: oldPhone.id,
          publicKey: join.body.publicKey,
          consent: { givenById: admin.id },
        },
      ]);
      expect(await oldPhone.getOutcome("getState")).toBe("unauthorized");
    });

    it("lets a child re-invite the only admin, who must sign in by email", async () => {
      const child = await scenario.addChild(admin);
      const invite = await createInvite("replacement", admin, child);
      const join = scenario.buildJoin(invite);
      expect(await scenario.createClient().getOutcome("joinFamily", join)).toBe(
        "invite_not_applicable",
      );
      expect(
        await (await scenario.createUser()).getOutcome("joinFamily", join),
      ).toBe("invite_not_applicable");

      const newPhone = await scenario.signIn(admin.email);
      await newPhone.call("joinFamily", join);
      await scenario.confirmJoin(child, invite);

      expect((await newPhone.getState()).family.members[0]).toMatchObject({
        role: "admin",
        publicKey: join.body.publicKey,
      });
      expect(await admin.getOutcome("getState")).toBe("unauthorized");
    });

    it("lets only an admin re-invite a child", async () => {
      const child = await scenario.addChild(admin);
      const member = await scenario.addMember(admin);

      expect(
        await member.getOutcome("createInvite", {
          body: { kind: "replacement", memberId: child.id },
        }),
      ).toBe("admin_required");
    });
  });
});
