import { randomBytes } from "node:crypto";

import { pushPayloadSchema } from "@startklar/api-schema/account";

import { createFakeAccountBackend } from "../../../dev/account/createFakeAccountBackend";
import { dumpDatabase } from "../../support/dumpDatabase";
import { createRecordingLogger } from "../createRecordingLogger";
import { setUpScenario } from "./support/describeWithEachStore";
import { createScenario } from "./support/scenario";

const TEXT_WITH_METACHARACTERS = `'); drop table members;-- <b>&"$1\\😀`;

describe("what the account API keeps", () => {
  const { logger, getOutput } = createRecordingLogger();
  const scenario = setUpScenario("PostgreSQL", { logger });

  async function createActiveFamily() {
    const parent = await scenario.createAdmin();
    const child = await scenario.addChild(parent);
    const location = scenario.buildLocation([parent]);
    await scenario.startTrip(child, [parent], {
      title: "Schwimmkurs",
      missedConnectionCount: 1,
    });
    await child.call("uploadLocation", location);
    await child.call(
      "createCantGoRequest",
      scenario.buildCantGo({ reason: "Zahnweh" }),
      "key",
    );
    await parent.call(
      "createProposal",
      scenario.buildProposal(child, { message: "Reitstunde" }),
      "key",
    );
    await parent.call("sendNudge", scenario.buildNudge(child));
    await scenario.backend.runDueJobs();
    return { parent, child, ciphertext: location.body.envelopes[0].ciphertext };
  }

  it("stores and logs neither a sign-in code nor a session token", async () => {
    const user = await scenario.signIn("hashed@example.org");
    await user.call("requestCode", { body: { email: user.email } });
    const storedText = (await dumpDatabase(scenario.database)) + getOutput();

    expect(storedText).toContain(user.email);
    expect(storedText).not.toContain(user.token);
    expect(storedText).not.toMatch(
      new RegExp(
        `[(,"]${scenario.backend.mailer.getLatestCode(user.email)}[),"]`,
      ),
    );
  });

  it("keeps no coordinate that a client sends beside the ciphertext", async () => {
    const position = { lat: 52.37051, lon: 9.73322 };
    const { parent, child } = await createActiveFamily();
    scenario.advanceMinutes(1);
    await child.call(
      "reportStatus",
      scenario.buildReport("underway", {
        ...position,
        routeEnvelopes: [scenario.buildEnvelope(parent, position)],
      }),
    );
    await child.call(
      "uploadLocation",
      scenario.buildLocation([parent], position),
    );
    await parent.call(
      "createProposal",
      scenario.buildProposal(child, {
        ...position,
        appointmentDraft: scenario.buildEnvelope(child, position),
      }),
    );
    await scenario.backend.runDueJobs();

    expect(
      (await dumpDatabase(scenario.database)) +
        getOutput() +
        JSON.stringify(scenario.backend.push.deliveredMessages),
    ).not.toMatch(/52\.37051|9\.73322/);
  });

  it("puts no name, address or text into logs or push messages", async () => {
    const { parent, child } = await createActiveFamily();
    const { deliveredMessages } = scenario.backend.push;

    expect(getOutput() + JSON.stringify(deliveredMessages)).not.toMatch(
      /Alex|Mia|Schwimmkurs|Zahnweh|Reitstunde|@example/,
    );
    expect(getOutput()).not.toMatch(new RegExp(`${parent.id}|${child.id}`));
    expect(
      deliveredMessages.map(
        ({ payload }) => pushPayloadSchema.strict().parse(payload).kind,
      ),
    ).toEqual(
      expect.arrayContaining(["notice", "cantGoRequest", "proposal", "nudge"]),
    );
  });

  it("keeps the address out of the log when the mail server refuses it", async () => {
    const mailer = {
      sendMail: ({ to }) => Promise.reject(new Error(`550 <${to}> rejected`)),
    };
    const client = createScenario(
      await createFakeAccountBackend({ clock: scenario.clock, logger, mailer }),
    ).createClient();

    expect(
      await client.getOutcome("requestCode", {
        body: { email: "refused@example.org" },
      }),
    ).toBe("service_unavailable");
    expect(getOutput()).toContain("550 <address> rejected");
  });

  it("leaves no trace of a deleted account", async () => {
    const { parent, child } = await createActiveFamily();
    await child.call("deleteAccount");
    await scenario.backend.runDueJobs();
    expect(await dumpDatabase(scenario.database)).not.toContain(child.id);

    await parent.call("deleteAccount");
    await scenario.backend.runDueJobs();
    expect(await dumpDatabase(scenario.database)).not.toMatch(
      new RegExp(
        `${parent.id}|${parent.email}|${parent.storeAccountToken}|${parent.pushToken}`,
      ),
    );
  });

  it("deletes each kind of content at the end of its retention", async () => {
    const { ciphertext } = await createActiveFamily();
    const contents = [ciphertext, "Schwimmkurs", "Zahnweh", "Reitstunde"];
    const startMs = scenario.clock.getNowMs();
    const remainingContents = [];
    for (const ageHours of [1, 2, 26, 7 * 24, 30 * 24]) {
      scenario.clock.setNowMs(startMs + ageHours * 3_600_000);
      await scenario.store.deleteExpiredRecords();
      const dump = await dumpDatabase(scenario.database);
      remainingContents.push(
        contents.filter((content) => dump.includes(content)),
      );
    }

    expect(remainingContents).toEqual(
      [0, 1, 2, 3, 4].map((index) => contents.slice(index)),
    );
  });

  it("returns names and messages unchanged", async () => {
    const parent = await scenario.createAdmin();
    const child = await scenario.addChild(parent);
    await child.call("updateProfile", {
      body: { ...child.profile, displayName: TEXT_WITH_METACHARACTERS },
    });
    await child.call(
      "createCantGoRequest",
      scenario.buildCantGo({ reason: TEXT_WITH_METACHARACTERS }),
    );

    expect(await parent.getState()).toMatchObject({
      family: { members: [{}, { displayName: TEXT_WITH_METACHARACTERS }] },
      cantGoRequests: [{ reason: TEXT_WITH_METACHARACTERS }],
    });
  });

  it("accepts five routes of the largest size, and refuses larger bodies", async () => {
    const admin = await scenario.createAdmin();
    const members = [];
    for (let count = 0; count < 5; count += 1) {
      members.push(await scenario.addMember(admin));
    }
    await admin.call("registerShare", scenario.buildRegistration(members));
    const reportRoutes = (byteCount) => {
      const routeEnvelopes = members.map((member) =>
        scenario.buildEnvelope(member, {
          ciphertext: randomBytes(byteCount).toString("base64"),
        }),
      );
      return admin.getOutcome(
        "reportStatus",
        scenario.buildReport("underway", { routeEnvelopes }),
      );
    };

    expect([
      await reportRoutes(24_576),
      await reportRoutes(24_577),
      await reportRoutes(40_000),
    ]).toEqual(["ok", "invalid_request", "body_too_large"]);
    expect(
      await admin.getOutcome(
        "createProposal",
        scenario.buildProposal(members[0], { message: "x".repeat(70_000) }),
      ),
    ).toBe("body_too_large");
  });
});
