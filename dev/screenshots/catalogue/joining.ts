import {
  createInvite,
  revokeInvite,
} from "../../../src/core/account/inviteService";
import {
  createFamily,
  removeMember,
} from "../../../src/core/account/membershipService";
import { deleteKeyring } from "../../../src/core/crypto/keyring";
import type { Runtime } from "../../../src/core/state/createRuntime";
import {
  addCompanionChild,
  openFamilyTabAfter,
  startAsChild,
  startAsParent,
  startCompanionParent,
} from "../../family/familyScenes";
import { createInboxReader, startCompanion } from "../../family/phoneFamily";
import {
  getMemberId,
  requestJoin,
  SAMPLE_PROFILES,
  signUp,
} from "../../family/sampleFamily";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

function openInviteLink(kind: "child" | "member"): CatalogueEntry["setUp"] {
  return async (phone) => {
    const { link } = await createInvite(await startCompanionParent(phone), {
      kind,
    });
    await phone.navigate("Join", { link });
  };
}

async function openInvite(phone: Phone): Promise<void> {
  await startAsParent(phone);
  await phone.navigate("Invite");
}

async function requestChildJoin(phone: Phone): Promise<Runtime> {
  const parent = await startCompanionParent(phone);
  await requestJoin(
    parent,
    phone.runtime,
    { kind: "child" },
    SAMPLE_PROFILES.daughter,
  );
  return parent;
}

export const entries: CatalogueEntry[] = [
  {
    name: "open-invite",
    setUp: openFamilyTabAfter(async (phone) => {
      await startAsParent(phone);
      await addCompanionChild(phone, {
        profile: { displayName: "Anna-Katharina Sophie", birthYear: 2014 },
      });
      await createInvite(phone.runtime, { kind: "member" });
    }),
  },
  {
    name: "no-family",
    setUp: openFamilyTabAfter((phone) =>
      signUp(phone.runtime, createInboxReader(phone)),
    ),
  },
  {
    name: "removed",
    setUp: openFamilyTabAfter(async (phone) =>
      removeMember(await startAsChild(phone), getMemberId(phone.runtime)),
    ),
  },
  {
    name: "alone-without-plus",
    setUp: openFamilyTabAfter(async (phone) => {
      await signUp(phone.runtime, createInboxReader(phone));
      await createFamily(phone.runtime);
    }),
  },
  {
    name: "request",
    setUp: openFamilyTabAfter(async (phone) => {
      await startAsParent(phone);
      await addCompanionChild(phone, { hasConsent: false });
      const father = await startCompanion(phone);
      await signUp(father, createInboxReader(phone), SAMPLE_PROFILES.father);
      await requestJoin(phone.runtime, father, { kind: "member" });
    }),
  },
  {
    name: "new-phone",
    setUp: openFamilyTabAfter(async (phone) => {
      await startAsParent(phone);
      await deleteKeyring(phone.device.keychain);
    }),
  },
  { name: "invite", setUp: openInvite },
  {
    name: "invite-code",
    setUp: openInvite,
    interact: (page, t) => pressButtons(page, t("invite.child")),
  },
  { name: "scan", setUp: (phone) => phone.navigate("ScanInvite") },
  {
    name: "scan-permission",
    permissionStatus: "requestable",
    setUp: (phone) => phone.navigate("ScanInvite"),
  },
  {
    name: "scan-blocked",
    permissionStatus: "blocked",
    setUp: (phone) => phone.navigate("ScanInvite"),
  },
  {
    name: "link-invalid",
    setUp: (phone) => phone.navigate("Join", { link: "join#" }),
  },
  { name: "link-child", setUp: openInviteLink("child") },
  { name: "link-member", setUp: openInviteLink("member") },
  {
    name: "pending",
    setUp: openFamilyTabAfter(requestChildJoin),
  },
  {
    name: "rejected",
    setUp: openFamilyTabAfter(async (phone) => {
      const parent = await requestChildJoin(phone);
      const { snapshot } = phone.runtime.dispatcher.getState().account;
      await revokeInvite(parent, snapshot!.ownJoin!.inviteId);
    }),
  },
];
