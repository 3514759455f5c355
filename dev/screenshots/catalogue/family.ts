import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { createInvite } from "../../../src/core/account/inviteService";
import { createFamily } from "../../../src/core/account/membershipService";
import { createPushGateway } from "../../../src/core/account/PushGateway";
import { startSession } from "../../../src/core/account/sessionService";
import { deleteKeyring } from "../../../src/core/crypto/keyring";
import {
  saveHomeAndSchool,
  saveSchoolExample,
} from "../../examples/schoolExample";
import {
  addCompanionChild,
  openFamilyTab,
  proposeTraining,
  reportArrival,
  requestCantGo,
  startAsParent,
  startCompanionParent,
  startSharedTrip,
} from "../../family/familyScenes";
import { createInboxReader, startCompanion } from "../../family/phoneFamily";
import {
  addChild,
  getMemberId,
  requestJoin,
  SAMPLE_PROFILES,
  signUp,
} from "../../family/sampleFamily";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";

function onFamilyTab(
  prepareState: (phone: Phone) => Promise<unknown>,
): CatalogueEntry["setUp"] {
  return async (phone) => {
    await prepareState(phone);
    await openFamilyTab(phone);
  };
}

function onChildScreen(
  routeName: "Member" | "Consent" | "Proposal",
): CatalogueEntry["setUp"] {
  return async (phone) => {
    await saveHomeAndSchool(phone.runtime);
    await startAsParent(phone);
    const child = await addCompanionChild(phone, {
      hasConsent: routeName !== "Consent",
    });
    await phone.navigate(routeName, { memberId: getMemberId(child) });
  };
}

function onInviteLink(kind: "child" | "member"): CatalogueEntry["setUp"] {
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

function onEditor(hasConsent: boolean): CatalogueEntry["setUp"] {
  return async (phone) => {
    const parent = await startCompanionParent(phone);
    await addChild(parent, phone.runtime, { hasConsent });
    await saveSchoolExample(phone.runtime, {
      shareWith: hasConsent ? [getMemberId(parent)] : [],
    });
    await phone.navigate("AppointmentEditor", { appointmentId: "lessons" });
  };
}

function scrollToSharing(page: Page, t: TFunction): Promise<void> {
  return page
    .getByText(t("sharing.title"))
    .evaluate((heading) => heading.scrollIntoView());
}

export const entries: CatalogueEntry[] = [
  { name: "signed-out", setUp: openFamilyTab },
  {
    name: "live-map",
    settings: { loadsMapsAutomatically: true },
    setUp: onFamilyTab(async (phone) => {
      await startSharedTrip(phone, "liveMap");
      await requestCantGo(phone);
    }),
  },
  {
    name: "live-sketch",
    setUp: onFamilyTab((phone) => startSharedTrip(phone, "liveMap")),
  },
  {
    name: "arrived",
    setUp: onFamilyTab(async (phone) =>
      reportArrival(phone, await startSharedTrip(phone, "status")),
    ),
  },
  {
    name: "stale",
    setUp: onFamilyTab(async (phone) => {
      const child = await startSharedTrip(phone, "liveMap");
      await phone.runtime.synchronize("refresh");
      phone.device.network.setOnline(false);
      await createPushGateway(phone.runtime).sendMessage(getMemberId(child), {
        kind: "allOk",
      });
      await phone.setTime("07:16");
    }),
  },
  {
    name: "alone-without-plus",
    setUp: onFamilyTab(async (phone) => {
      await signUp(phone.runtime, createInboxReader(phone));
      await createFamily(phone.runtime);
    }),
  },
  {
    name: "join-request",
    setUp: onFamilyTab(async (phone) => {
      await startAsParent(phone);
      await addCompanionChild(phone, { hasConsent: false });
      const father = await startCompanion(phone);
      await signUp(father, createInboxReader(phone), SAMPLE_PROFILES.father);
      await requestJoin(phone.runtime, father, { kind: "member" });
    }),
  },
  {
    name: "proposal-received",
    setUp: onFamilyTab(async (phone) => {
      const parent = await startCompanionParent(phone);
      await addChild(parent, phone.runtime);
      await saveHomeAndSchool(phone.runtime);
      await proposeTraining(parent, phone.runtime);
    }),
  },
  {
    name: "proposal-sent",
    setUp: onFamilyTab(async (phone) => {
      await startAsParent(phone);
      await proposeTraining(phone.runtime, await addCompanionChild(phone));
    }),
  },
  {
    name: "new-phone",
    setUp: onFamilyTab(async (phone) => {
      await startAsParent(phone);
      await deleteKeyring(phone.device.keychain);
    }),
  },
  {
    name: "load-failed",
    setUp: onFamilyTab((phone) => {
      phone.device.network.unreachableServers.add("account");
      return startSession(phone.runtime, "token");
    }),
  },
  { name: "proposal-form", setUp: onChildScreen("Proposal") },
  { name: "sharing-options", setUp: onEditor(true), interact: scrollToSharing },
  {
    name: "sharing-needs-consent",
    setUp: onEditor(false),
    interact: scrollToSharing,
  },
  { name: "member", setUp: onChildScreen("Member") },
  { name: "consent", setUp: onChildScreen("Consent") },
  { name: "invite", setUp: openInvite },
  {
    name: "invite-code",
    setUp: openInvite,
    interact: (page, t) =>
      page.getByRole("button", { name: t("invite.child") }).click(),
  },
  { name: "scan", setUp: (phone) => phone.navigate("ScanInvite") },
  {
    name: "scan-permission",
    permissionStatus: "requestable",
    setUp: (phone) => phone.navigate("ScanInvite"),
  },
  { name: "join-child", setUp: onInviteLink("child") },
  { name: "join-member", setUp: onInviteLink("member") },
  {
    name: "join-pending",
    setUp: onFamilyTab(async (phone) =>
      requestJoin(
        await startCompanionParent(phone),
        phone.runtime,
        { kind: "child" },
        SAMPLE_PROFILES.daughter,
      ),
    ),
  },
  {
    name: "sharer-nudged",
    setUp: async (phone: Phone): Promise<void> => {
      const parent = await startCompanionParent(phone);
      await addChild(parent, phone.runtime);
      await saveSchoolExample(phone.runtime, {
        shareWith: [getMemberId(parent)],
        shareMode: "liveMap",
      });
      await phone.setTime("06:53", "2027-01-12");
      await createPushGateway(parent).sendMessage(getMemberId(phone.runtime), {
        kind: "goNow",
      });
      await phone.runtime.synchronize("refresh");
    },
  },
];
