import { describeWithEachStore } from "./support/describeWithEachStore";

describeWithEachStore("family members", (scenario) => {
  let admin;

  beforeEach(async () => {
    admin = await scenario.createAdmin();
  });

  const updateMember = (member, body, caller = admin) =>
    caller.getOutcome("updateMember", { params: { id: member.id }, body });
  const removeMember = (member, caller = member) =>
    caller.call("removeMember", { params: { id: member.id } });
  const getOwnMember = async (user) =>
    (await user.getState()).family.members.find(({ id }) => id === user.id);

  it("records who gave consent and when", async () => {
    const child = await scenario.addChild(admin);

    expect((await getOwnMember(child)).consent).toEqual({
      givenById: admin.id,
      givenAt: scenario.getInstant(),
    });
  });

  it("refuses consent without the declaration of parental responsibility", async () => {
    const child = await scenario.addChild(admin, { hasConsent: false });

    expect(
      await admin.getOutcome("updateConsent", {
        params: { id: child.id },
        body: { consentGiven: true },
      }),
    ).toBe("invalid_request");
  });

  it("refuses consent for an adult", async () => {
    expect(
      await admin.getOutcome("updateConsent", scenario.buildConsent(admin)),
    ).toBe("child_required");
  });

  it("keeps a member under 16 a child, whatever the admin says", async () => {
    const user = await scenario.createUser({
      displayName: "Kim",
      birthYear: 2012,
    });
    await scenario.addMember(admin, { user, isChild: false });

    expect((await getOwnMember(user)).isChild).toBe(true);
  });

  it("lets a member change the name but not the birth year", async () => {
    const child = await scenario.addChild(admin);

    expect(
      await child.getOutcome("updateProfile", {
        body: { ...child.profile, birthYear: 1990 },
      }),
    ).toBe("birth_year_locked");
    expect(
      await child.getOutcome("updateProfile", {
        body: { ...child.profile, displayName: "Mimi" },
      }),
    ).toBe("ok");
  });

  it("ends the sharing of a member who is marked as a child", async () => {
    const member = await scenario.addMember(admin);
    await scenario.startTrip(member, [admin]);
    await updateMember(member, { isChild: true });

    expect((await admin.getState()).sharedTrips).toEqual([]);
  });

  it("makes only an adult an admin", async () => {
    const child = await scenario.addChild(admin);

    expect(await updateMember(child, { role: "admin" })).toBe("adult_required");
    expect(await updateMember(admin, { isChild: true })).toBe("adult_required");
    expect((await getOwnMember(child)).role).toBe("member");
  });

  it("keeps one admin when two step down at once", async () => {
    const secondAdmin = await scenario.addMember(admin, { role: "admin" });
    const outcomes = await Promise.all(
      [admin, secondAdmin].map((user) =>
        updateMember(user, { role: "member" }, user),
      ),
    );

    expect(outcomes.sort()).toEqual(["last_admin", "ok"]);
  });

  it("revokes the invites of a demoted admin", async () => {
    const secondAdmin = await scenario.addMember(admin, { role: "admin" });
    const user = await scenario.createUser();
    await scenario.requestJoin(secondAdmin, user);
    await updateMember(secondAdmin, { role: "member" });

    expect((await user.getState()).ownJoin.status).toBe("rejected");
  });

  it("leaves a removed member nothing of the family", async () => {
    const member = await scenario.addMember(admin);
    await scenario.startTrip(admin, [member], { missedConnectionCount: 1 });
    await admin.call("createProposal", scenario.buildProposal(member));
    await admin.call("sendNudge", scenario.buildNudge(member));
    await removeMember(member, admin);

    expect(await member.getState()).toMatchObject({
      family: null,
      plus: null,
      introductions: [],
      sharedTrips: [],
      proposals: [],
      nudges: [],
      notices: [],
    });
    expect((await admin.getState()).ownShares).toEqual([]);
  });

  it("deletes a removed child who has no email address", async () => {
    const child = await scenario.addChild(admin);
    await removeMember(child, admin);

    expect(await scenario.store.accounts.get(child.id)).toBeUndefined();
  });

  it("does not let a child leave", async () => {
    const child = await scenario.addChild(admin);

    expect(
      await child.getOutcome("removeMember", { params: { id: child.id } }),
    ).toBe("admin_required");
  });

  it("tells the admins when a member leaves or a child deletes its account", async () => {
    const member = await scenario.addMember(admin);
    const child = await scenario.addChild(admin);
    await scenario.takeAlertKinds(admin);
    await removeMember(member);
    await child.call("deleteAccount");

    expect(await scenario.takeAlertKinds(admin)).toEqual([
      "memberLeft",
      "memberLeft",
    ]);
  });

  it("makes the longest-standing adult admin when the last one leaves, and lets their consent lapse", async () => {
    const child = await scenario.addChild(admin);
    const adult = await scenario.addMember(admin);
    await scenario.addMember(admin);
    await scenario.startTrip(child, [adult]);
    await removeMember(admin);

    expect(await adult.getState()).toMatchObject({
      family: {
        members: [
          { id: child.id, role: "member", consent: null },
          { id: adult.id, role: "admin" },
          { role: "member" },
        ],
      },
      sharedTrips: [],
    });
  });

  it("dissolves the family when its last adult deletes their account", async () => {
    const child = await scenario.addChild(admin);
    const teenager = await scenario.addMember(admin, {
      user: await scenario.createUser({ displayName: "Kim", birthYear: 2010 }),
    });
    await admin.call("deleteAccount");

    expect((await teenager.getState()).family).toBeNull();
    expect(await child.getOutcome("getState")).toBe("unauthorized");
  });
});
