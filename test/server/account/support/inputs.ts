import { randomBytes, randomUUID } from "node:crypto";

export const OCCURRENCE_ID = "3f0e8a52-6f4b-4c55-9a51-0c6f1f6f2a10:2027-01-12";
export const OCCURRENCE_PARAMS = { occurrenceId: OCCURRENCE_ID };

export function createRandomHex(byteCount = 32) {
  return randomBytes(byteCount).toString("hex");
}

/** Builders of route inputs, with times relative to `clock`. */
export function createInputBuilders(clock) {
  const getInstant = (offsetMin = 0) =>
    new Date(clock.getNowMs() + offsetMin * 60_000).toISOString();

  const buildEnvelope = (recipient, overrides) => ({
    recipientId: recipient.id,
    sentAtMs: clock.getNowMs(),
    iv: createRandomHex(16),
    ciphertext: randomBytes(48).toString("base64"),
    mac: createRandomHex(),
    ...overrides,
  });

  return {
    getInstant,
    buildEnvelope,
    buildJoin: (invite, overrides) => ({
      body: {
        inviteId: invite.id,
        publicKey: createRandomHex(),
        proof: createRandomHex(),
        ...overrides,
      },
    }),
    buildConfirmation: (invite, recipients, isChild = false) => ({
      params: { id: invite.id },
      body: {
        isChild,
        introductions: recipients.map((recipient) => buildEnvelope(recipient)),
      },
    }),
    buildConsent: (child, consentGiven = true) => ({
      params: { id: child.id },
      body: { consentGiven, declaresParentalResponsibility: true },
    }),
    buildRegistration: (recipients, deadlineOffsetMin = 40) => ({
      params: OCCURRENCE_PARAMS,
      body: {
        recipientIds: recipients.map(({ id }) => id),
        deadlineAt: getInstant(deadlineOffsetMin),
      },
    }),
    buildReport: (status, overrides) => ({
      params: OCCURRENCE_PARAMS,
      body: {
        title: "Schule",
        shareMode: "liveMap",
        status,
        bufferLevel: "relaxed",
        leaveAt: getInstant(30),
        estimatedArrivalAt: getInstant(60),
        reportedAt: getInstant(),
        missedConnectionCount: 0,
        ...overrides,
      },
    }),
    buildLocation: (recipients, overrides) => ({
      body: {
        occurrenceId: OCCURRENCE_ID,
        envelopes: recipients.map((recipient) =>
          buildEnvelope(recipient, overrides),
        ),
      },
    }),
    buildProposal: (recipient, overrides) => ({
      body: {
        id: randomUUID(),
        toMemberId: recipient.id,
        message: "Training am Dienstag?",
        appointmentDraft: buildEnvelope(recipient),
        ...overrides,
      },
    }),
    buildCantGo: (overrides) => ({
      body: {
        id: randomUUID(),
        occurrenceId: OCCURRENCE_ID,
        title: "Schule",
        reason: "Bauchweh",
        ...overrides,
      },
    }),
    buildNudge: (recipient, overrides) => ({
      body: {
        toMemberId: recipient.id,
        kind: "goNow",
        sentAt: getInstant(),
        ...overrides,
      },
    }),
  };
}
