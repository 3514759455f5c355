import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import { createPushGateway } from "../../../src/core/account/PushGateway";
import { startSession } from "../../../src/core/account/sessionService";
import {
  saveHomeAndSchool,
  saveSchoolExample,
} from "../../examples/schoolExample";
import {
  addCompanionChild,
  addSharingChild,
  advanceTrip,
  openFamilyTab,
  openFamilyTabAfter,
  proposeTraining,
  reportArrival,
  requestCantGo,
  startAsChild,
  startAsParent,
  startSharedTrip,
} from "../../family/familyScenes";
import { createInboxReader, startCompanion } from "../../family/phoneFamily";
import { addAdult, getMemberId } from "../../family/sampleFamily";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

function openChildScreen(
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

function openEditor(hasConsent: boolean): CatalogueEntry["setUp"] {
  return async (phone) => {
    const parent = await startAsChild(phone, { hasConsent });
    await saveSchoolExample(phone.runtime, {
      shareWith: hasConsent ? [getMemberId(parent)] : [],
    });
    await phone.navigate("AppointmentEditor", { appointmentId: "lessons" });
  };
}

async function receiveProposal(phone: Phone): Promise<void> {
  await saveHomeAndSchool(phone.runtime);
  await proposeTraining(await startAsChild(phone), phone.runtime);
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
    setUp: openFamilyTabAfter(async (phone) => {
      await startSharedTrip(phone, "liveMap");
      await requestCantGo(phone);
    }),
  },
  {
    name: "live-sketch",
    setUp: openFamilyTabAfter((phone) => startSharedTrip(phone, "liveMap")),
  },
  {
    name: "arrived",
    setUp: openFamilyTabAfter(async (phone) =>
      reportArrival(phone, await startSharedTrip(phone, "status")),
    ),
  },
  {
    name: "leaving",
    setUp: openFamilyTabAfter(async (phone) =>
      advanceTrip(phone, await addSharingChild(phone, "status"), "06:54"),
    ),
  },
  {
    name: "plan-change",
    setUp: openFamilyTabAfter(async (phone) => {
      const child = await addSharingChild(phone, "status");
      await child.synchronize("update");
      await child.dispatcher.dispatch({
        type: "appointmentDeleted",
        appointmentId: "lessons",
      });
      await child.synchronize("update");
    }),
  },
  {
    name: "request-later",
    setUp: openFamilyTabAfter(async (phone) => {
      await startAsParent(phone);
      await requestCantGo(phone);
    }),
    interact: (page, t) => pressButtons(page, t("cantGoRequest.okLater")),
  },
  {
    name: "stale",
    setUp: openFamilyTabAfter(async (phone) => {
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
    name: "proposal-received",
    setUp: openFamilyTabAfter(receiveProposal),
  },
  {
    name: "proposal-needs-home",
    setUp: openFamilyTabAfter(async (phone) =>
      proposeTraining(await startAsChild(phone), phone.runtime),
    ),
  },
  {
    name: "proposal-counter",
    setUp: openFamilyTabAfter(receiveProposal),
    interact: (page, t) => pressButtons(page, t("proposal.counter")),
  },
  {
    name: "proposal-sent",
    setUp: openFamilyTabAfter(async (phone) => {
      await startAsParent(phone);
      await proposeTraining(phone.runtime, await addCompanionChild(phone));
    }),
  },
  {
    name: "load-failed",
    setUp: openFamilyTabAfter((phone) => {
      phone.device.network.unreachableServers.add("account");
      return startSession(phone.runtime, "token");
    }),
  },
  { name: "proposal-form", setUp: openChildScreen("Proposal") },
  {
    name: "proposal-incomplete",
    setUp: openChildScreen("Proposal"),
    interact: (page, t) => pressButtons(page, t("proposal.send")),
  },
  {
    name: "sharing-options",
    setUp: openEditor(true),
    interact: scrollToSharing,
  },
  {
    name: "sharing-needs-consent",
    setUp: openEditor(false),
    interact: scrollToSharing,
  },
  { name: "member", setUp: openChildScreen("Member") },
  {
    name: "member-adult",
    setUp: async (phone: Phone): Promise<void> => {
      await startAsParent(phone);
      const father = await startCompanion(phone);
      await addAdult(phone.runtime, father, createInboxReader(phone));
      await phone.navigate("Member", { memberId: getMemberId(father) });
    },
  },
  {
    name: "member-gone",
    setUp: (phone) => phone.navigate("Member", { memberId: "former" }),
  },
  { name: "consent", setUp: openChildScreen("Consent") },
  {
    name: "invite-replacement",
    setUp: openChildScreen("Member"),
    interact: (page, t) => pressButtons(page, t("member.replacePhone")),
  },
  {
    name: "sharer-nudged",
    setUp: async (phone: Phone): Promise<void> => {
      const parent = await startAsChild(phone);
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
