import { randomUUID } from "node:crypto";

import { describeWithEachStore } from "./support/describeWithEachStore";

describeWithEachStore("sign-in", (scenario) => {
  let client;
  let email;

  beforeEach(() => {
    client = scenario.createClient();
    email = `${randomUUID()}@example.org`;
  });

  async function requestCode() {
    await client.call("requestCode", { body: { email } });
    return scenario.backend.mailer.getLatestCode(email);
  }
  const verifyCode = (code) =>
    client.getOutcome("verifyCode", { body: { email, code } });
  const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");

  it("creates an account without a profile", async () => {
    const user = await scenario.signIn(email);

    expect(await user.getState()).toMatchObject({
      account: { email, profile: null },
      family: null,
      plus: null,
      subscription: null,
    });
  });

  it("compares addresses without case or surrounding spaces", async () => {
    const user = await scenario.signIn(email);
    await client.call("requestCode", {
      body: { email: ` ${email.toUpperCase()} ` },
    });
    const code = scenario.backend.mailer.getLatestCode(email);
    const { token } = await client.call("verifyCode", {
      body: { email: `${email.toUpperCase()}\t`, code },
    });

    expect((await client.withToken(token).getState()).account.id).toBe(user.id);
  });

  it.each(["MÜLLER.de", "mu\u0308ller.de", "xn--mller-kva.de"])(
    "opens the account of müller.de with the domain %j",
    async (domain) => {
      const localPart = randomUUID();
      const getAccount = async (address) => {
        await client.call("requestCode", { body: { email: address } });
        const code = scenario.backend.mailer.getLatestCode(
          `${localPart}@xn--mller-kva.de`,
        );
        const { token } = await client.call("verifyCode", {
          body: { email: address, code },
        });
        return (await client.withToken(token).getState()).account;
      };

      const { id } = await getAccount(`${localPart}@müller.de`);

      expect(await getAccount(`${localPart}@${domain}`)).toMatchObject({
        id,
        email: `${localPart}@müller.de`,
      });
    },
  );

  it("does not take straße.de for strasse.de", async () => {
    await client.call("requestCode", { body: { email: "jana@straße.de" } });

    expect(scenario.backend.mailer.mails.at(-1).to).toBe(
      "jana@xn--strae-oqa.de",
    );
  });

  it("answers and mails the same for a known and an unknown address", async () => {
    const known = await scenario.createUser();
    const results = [];
    for (const address of [known.email, email]) {
      const response = await client.send("requestCode", {
        body: { email: address },
      });
      const { subject, text } = scenario.backend.mailer.mails.at(-1);
      results.push({ response, subject, text: text.replace(/\d{6}/, "") });
    }

    expect(results[0]).toEqual(results[1]);
  });

  it("accepts a code once, also from concurrent calls", async () => {
    const code = await requestCode();
    const outcomes = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(outcomes.sort()).toEqual(["invalid_code", "ok"]);
  });

  it.each([
    [9.9, "ok"],
    [10, "invalid_code"],
  ])("answers a code after %d minutes with %s", async (ageMin, expected) => {
    const code = await requestCode();
    scenario.advanceMinutes(ageMin);

    expect(await verifyCode(code)).toBe(expected);
  });

  it.each([
    [4, "ok"],
    [5, "invalid_code"],
  ])(
    "answers the right code after %i wrong attempts with %s",
    async (attemptCount, expected) => {
      const code = await requestCode();
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          verifyCode(getWrongCode(code)),
        ),
      );

      expect(await verifyCode(code)).toBe(expected);
    },
  );

  it("sends at most five codes an hour to an address, from whichever client", async () => {
    const requestFromNewClient = () =>
      scenario.createClient().getOutcome("requestCode", { body: { email } });
    const outcomes = await Promise.all(
      Array.from({ length: 6 }, requestFromNewClient),
    );
    scenario.advanceMinutes(60);

    expect(outcomes.sort()).toEqual([
      "ok",
      "ok",
      "ok",
      "ok",
      "ok",
      "rate_limited",
    ]);
    expect(await requestFromNewClient()).toBe("ok");
  });

  it("limits the verifications of one client", async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 101 }, () => verifyCode("123456")),
    );

    expect(
      outcomes.filter((outcome) => outcome === "rate_limited"),
    ).toHaveLength(1);
  });

  it.each([
    "a@example.org\r\nBcc: b@example.org",
    "a@example.org, b@example.org",
    "nobody",
    "jürgen@example.org",
    "jana@xn--müller.de",
  ])("refuses the address %j", async (address) => {
    expect(
      await client.getOutcome("requestCode", { body: { email: address } }),
    ).toBe("invalid_request");
  });

  it("revokes only the session that signs out", async () => {
    const first = await scenario.signIn(email);
    const second = await scenario.signIn(email);
    await first.call("signOut");

    expect(await first.getOutcome("getState")).toBe("unauthorized");
    expect(await second.getOutcome("getState")).toBe("ok");
  });

  it("ends a session a year after its last use", async () => {
    const user = await scenario.createUser();
    const outcomes = [];
    for (const idleDays of [364, 364, 365]) {
      scenario.advanceMinutes(idleDays * 24 * 60);
      outcomes.push(await user.getOutcome("getState"));
    }

    expect(outcomes).toEqual(["ok", "ok", "unauthorized"]);
  });

  it.each([
    [2011, { isChild: true, isAdult: false }],
    [2010, { isChild: false, isAdult: false }],
    [2009, { isChild: false, isAdult: false }],
    [2008, { isChild: false, isAdult: true }],
  ])("in 2027, counts birth year %i as %j", async (birthYear, expected) => {
    const user = await scenario.createUser(null);
    await user.call("updateProfile", {
      body: { displayName: "Kim", birthYear },
    });

    expect((await user.getState()).account).toMatchObject(expected);
  });

  it("counts an emoji as one character of a name", async () => {
    const user = await scenario.createUser();

    expect(
      await user.getOutcome("updateProfile", {
        body: { ...user.profile, displayName: "😀".repeat(40) },
      }),
    ).toBe("ok");
  });

  it.each([
    { birthYear: 2028 },
    { displayName: " " },
    { displayName: "x".repeat(41) },
    { displayName: "a\0b" },
    { displayName: "\ud83d" },
  ])("refuses the profile %j", async (overrides) => {
    const user = await scenario.createUser();

    expect(
      await user.getOutcome("updateProfile", {
        body: { ...user.profile, ...overrides },
      }),
    ).toBe("invalid_request");
  });
});
