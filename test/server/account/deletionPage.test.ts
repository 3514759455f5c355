import { setUpScenario } from "./support/describeWithEachStore";

describe("account deletion on the web", () => {
  const scenario = setUpScenario("in-memory");

  const submitForm = (fields) =>
    scenario.backend.server.inject({
      method: "POST",
      url: "/account-deletion",
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: new URLSearchParams(fields).toString(),
    });

  async function deleteByForm(email) {
    await submitForm({ email });
    return submitForm({
      email,
      code: scenario.backend.mailer.getLatestCode(email),
    });
  }

  it.each([
    ["de-DE,de", "Ein Abo läuft weiter"],
    ["fr", "A subscription continues"],
  ])(
    "explains in the language for %s that billing continues",
    async (language, expected) => {
      const response = await scenario.backend.server.inject({
        url: "/account-deletion",
        headers: { "accept-language": language },
      });

      expect(response.body).toContain(expected);
    },
  );

  it("deletes the account with a mailed code that says what it is for", async () => {
    const admin = await scenario.createAdmin();
    await deleteByForm(admin.email);

    expect(scenario.backend.mailer.mails.at(-1).text).toContain(
      "delete your Startklar account",
    );
    expect(await admin.getOutcome("getState")).toBe("unauthorized");
  });

  it("deletes the account of an address with an umlaut domain", async () => {
    const asciiAddress = "jana@xn--mller-kva.de";
    const user = await scenario.signIn(asciiAddress);

    await submitForm({ email: "jana@müller.de" });
    await submitForm({
      email: "jana@müller.de",
      code: scenario.backend.mailer.getLatestCode(asciiAddress),
    });

    expect(await user.getOutcome("getState")).toBe("unauthorized");
  });

  it("answers the same for an address without an account", async () => {
    const user = await scenario.createUser();

    expect((await deleteByForm("nobody@example.org")).body).toBe(
      (await deleteByForm(user.email)).body,
    );
  });

  it("keeps the account and asks again after a wrong code", async () => {
    const user = await scenario.createUser();
    await submitForm({ email: user.email });
    const response = await submitForm({ email: user.email, code: "wrong" });

    expect(response.statusCode).toBe(400);
    expect(response.body).toMatch(/role="alert"[\s\S]*name="code"/);
    expect(await user.getOutcome("getState")).toBe("ok");
  });

  it("shows markup in the address as text", async () => {
    const response = await submitForm({ email: '"><b>' });

    expect(response.body).toContain('value="&#34;&#62;&#60;b&#62;"');
  });
});
