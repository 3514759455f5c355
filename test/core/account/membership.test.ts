import {
  admitMember,
  foundFamily,
  requestJoin,
  SAMPLE_PROFILES,
} from "../../../dev/family/sampleFamily";
import {
  formatInviteLink,
  parseInviteLink,
} from "../../../src/core/account/inviteLink";
import {
  confirmJoin,
  createInvite,
} from "../../../src/core/account/inviteService";
import { joinFamily } from "../../../src/core/account/membershipService";
import { createProposal } from "../../../src/core/account/proposalService";
import {
  requestSignInCode,
  signIn,
} from "../../../src/core/account/sessionService";
import { createKeyPair } from "../../../src/core/crypto/keyAgreement";
import { readKeyring } from "../../../src/core/crypto/keyring";
import {
  createHeadlessWorld,
  PROPOSAL_CONTENT,
  startFamily,
} from "./createHeadlessWorld";

const getPublicKey = async (phone) =>
  (await readKeyring(phone.device.keychain)).publicKey;
const getPinnedKey = async (phone, memberId) =>
  (await readKeyring(phone.device.keychain)).peers[memberId]?.publicKey;

describe("an invite link", () => {
  const ticket = {
    inviteId: "0b9c1a52-3c57-4b0e-9a51-5d6f1c2e7a10",
    kind: "child",
    inviterId: "7f1e2d3c-4b5a-4968-8776-655443322110",
    inviterPublicKey: "ab".repeat(32),
    secret: "cd".repeat(32),
  };
  const link = formatInviteLink("https://startklar.example", ticket);

  it.each([
    link,
    `Komm dazu: ${link}.`,
    link.replace("https://startklar.example/", "startklar://"),
  ])("is found in %s", (text) => {
    expect(parseInviteLink(text)).toEqual(ticket);
  });

  it.each([
    "",
    "https://startklar.example/join",
    link.slice(0, -1),
    link.replace("child", "admin"),
  ])("is not found in %j", (text) => {
    expect(parseInviteLink(text)).toBeNull();
  });
});

it("never sends the invite's secret to the server", async () => {
  const world = await createHeadlessWorld();
  const [mother, child] = [await world.startPhone(), await world.startPhone()];
  await foundFamily(mother.runtime, world.backend.readCode);
  const ticket = parseInviteLink(
    (await createInvite(mother.runtime, { kind: "child" })).link,
  );
  await joinFamily(child.runtime, ticket, SAMPLE_PROFILES.daughter);

  expect(child.account.snapshot.ownJoin.status).toBe("pending");
  expect(
    JSON.stringify([mother.listRequests(), child.listRequests()]),
  ).not.toContain(ticket.secret);
});

it("introduces members who never scanned each other", async () => {
  const { father, child } = await startFamily();

  expect(await getPinnedKey(father, child.id)).toBe(await getPublicKey(child));
  expect(await getPinnedKey(child, father.id)).toBe(await getPublicKey(father));
});

describe("a server that substitutes", () => {
  it("a newcomer's public key gets no confirmation", async () => {
    const { world, mother } = await startFamily();
    await requestJoin(
      mother.runtime,
      (await world.startPhone()).runtime,
      { kind: "child" },
      SAMPLE_PROFILES.son,
    );
    const { publicKey } = createKeyPair(mother.device.random);
    const join = { ...mother.account.snapshot.pendingJoins[0], publicKey };

    await expect(confirmJoin(mother.runtime, join, true)).rejects.toMatchObject(
      { code: "join_not_authentic" },
    );
  });

  it("a member's ID for the newcomer's does not replace that member's key", async () => {
    const { world, mother, child } = await startFamily();
    await requestJoin(
      mother.runtime,
      (await world.startPhone()).runtime,
      { kind: "child" },
      SAMPLE_PROFILES.son,
    );
    const join = {
      ...mother.account.snapshot.pendingJoins[0],
      memberId: child.id,
    };

    await expect(confirmJoin(mother.runtime, join, true)).rejects.toMatchObject(
      { code: "join_not_authentic" },
    );
    expect(await getPinnedKey(mother, child.id)).toBe(
      await getPublicKey(child),
    );
  });

  it("a member's public key is reported, and messages still use the pinned key", async () => {
    const { world, mother, child } = await startFamily();
    const { publicKey } = createKeyPair(mother.device.random);
    mother.changeSnapshots(({ family }) =>
      Object.assign(family.members[2], { publicKey }),
    );
    await mother.refresh();
    await createProposal(mother.runtime, child.id, PROPOSAL_CONTENT);
    await world.settle();

    expect(mother.account.verified.unverifiedMemberIds).toEqual([child.id]);
    expect(Object.values(child.account.verified.drafts)).toEqual([
      PROPOSAL_CONTENT.draft,
    ]);
  });
});

it("does not let a link replace the keys of someone who is in a family", async () => {
  const { mother, child } = await startFamily();
  const ticket = parseInviteLink(
    (await createInvite(mother.runtime, { kind: "child" })).link,
  );
  const { publicKey: inviterPublicKey } = createKeyPair(child.device.random);

  await expect(
    joinFamily(child.runtime, { ...ticket, inviterPublicKey }),
  ).rejects.toMatchObject({ code: "already_in_family" });
  expect(await getPinnedKey(child, mother.id)).toBe(await getPublicKey(mother));
});

describe("a replaced phone", () => {
  it("becomes the same child, and signs the old phone out", async () => {
    const { world, mother, father, child } = await startFamily();
    const memberId = child.id;
    const newPhone = await world.startPhone();
    await admitMember(mother.runtime, newPhone.runtime, {
      kind: "replacement",
      memberId,
    });
    await child.refresh();

    expect(newPhone.id).toBe(memberId);
    expect(newPhone.account.verified).toMatchObject({
      isDeviceEnrolled: true,
      unverifiedMemberIds: [],
    });
    expect(await getPinnedKey(father, memberId)).toBe(
      await getPublicKey(newPhone),
    );
    expect(child.account.wasSessionRevoked).toBe(true);
  });

  it("of the only admin is connected by a child", async () => {
    const { world, mother, child } = await startFamily();
    const { email } = mother.account.snapshot.account;
    const newPhone = await world.startPhone();
    await requestSignInCode(newPhone.runtime, email);
    await signIn(newPhone.runtime, email, world.backend.readCode(email));
    expect(newPhone.account.verified.isDeviceEnrolled).toBe(false);
    await admitMember(child.runtime, newPhone.runtime, {
      kind: "replacement",
      memberId: mother.id,
    });

    expect(newPhone.account.verified).toMatchObject({
      isDeviceEnrolled: true,
      unverifiedMemberIds: [],
    });
  });

  it("keeps its key when an old introduction is replayed", async () => {
    const { world, mother, father } = await startFamily();
    const introductions = [];
    father.changeSnapshots((snapshot) =>
      introductions.push(...snapshot.introductions),
    );
    const [oldPhone, newPhone] = [
      await world.startPhone(),
      await world.startPhone(),
    ];
    await admitMember(
      mother.runtime,
      oldPhone.runtime,
      { kind: "child" },
      SAMPLE_PROFILES.son,
    );
    await world.advanceSeconds(60);
    await admitMember(mother.runtime, newPhone.runtime, {
      kind: "replacement",
      memberId: oldPhone.id,
    });
    await world.settle();
    father.changeSnapshots((snapshot) =>
      snapshot.introductions.push(introductions[0]),
    );
    await father.refresh();

    expect(await getPinnedKey(father, newPhone.id)).toBe(
      await getPublicKey(newPhone),
    );
  });
});
