import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import {
  requestSignInCode,
  signIn,
} from "../../../src/core/account/sessionService";
import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import { createInboxReader, grantPhonePlus } from "../../family/phoneFamily";
import { grantPlus, signUp } from "../../family/sampleFamily";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";

async function openPaywall(phone: Phone): Promise<void> {
  await signUp(phone.runtime, createInboxReader(phone));
  await phone.navigate("Paywall", { feature: "family" });
}

async function endPlus(phone: Phone): Promise<void> {
  await grantPhonePlus(phone);
  await saveSchoolExample(phone.runtime);
  await saveTrainingExample(phone.runtime);
  await grantPlus(phone.runtime, createInboxReader(phone), "expired");
}

async function cancelRenewal(phone: Phone): Promise<void> {
  await grantPhonePlus(phone);
  await saveSchoolExample(phone.runtime);
  await saveTrainingExample(phone.runtime);
  await phone.settle();
  const { dispatcher } = phone.runtime;
  const { sessionId, snapshot, verified } = dispatcher.getState().account;
  const plus = {
    ...snapshot!.plus!,
    willRenew: false,
    plusUntil: "2027-01-13T19:00:00Z",
  };
  await dispatcher.dispatch({
    type: "accountFetched",
    sessionId: sessionId!,
    verified,
    snapshot: { ...snapshot!, plus },
  });
}

export const entries: CatalogueEntry[] = [
  {
    name: "paywall-signed-out",
    setUp: (phone) => phone.navigate("Paywall", { feature: "appointments" }),
  },
  { name: "paywall-trial", setUp: openPaywall },
  {
    name: "paywall-refused",
    setUp: (phone: Phone): Promise<void> => {
      phone.device.billing.purchaseOutcome = "refused";
      return openPaywall(phone);
    },
    interact: (page, t) =>
      page.getByRole("button", { name: t("paywall.startTrial") }).click(),
  },
  {
    name: "paywall-unsupported",
    setUp: (phone: Phone): Promise<void> => {
      phone.device.billing.isSupported = false;
      return phone.navigate("Paywall");
    },
  },
  {
    name: "paywall-purchased",
    setUp: openPaywall,
    interact: (page, t) =>
      page.getByRole("button", { name: t("paywall.startTrial") }).click(),
  },
  { name: "sign-in-email", setUp: (phone) => phone.navigate("SignIn") },
  {
    name: "sign-in-wrong-code",
    setUp: (phone) => phone.navigate("SignIn"),
    interact: async (page: Page, t: TFunction): Promise<void> => {
      await page
        .getByLabel(t("signIn.email.label"))
        .fill(`mama.${crypto.randomUUID().slice(0, 4)}@example.org`);
      await page
        .getByRole("button", { name: t("signIn.email.submit") })
        .click();
      await page
        .getByLabel(t("signIn.code.label"), { exact: true })
        .fill("12345");
      await page.keyboard.press("Enter");
    },
  },
  {
    name: "sign-in-profile",
    setUp: async (phone: Phone): Promise<void> => {
      const email = `${crypto.randomUUID()}@example.org`;
      await requestSignInCode(phone.runtime, email);
      await signIn(phone.runtime, email, await createInboxReader(phone)(email));
      await phone.navigate("SignIn");
    },
  },
  { name: "signed-out", setUp: (phone) => phone.navigate("Account") },
  {
    name: "trial",
    setUp: async (phone: Phone): Promise<void> => {
      await grantPlus(phone.runtime, createInboxReader(phone), "trial");
      await phone.navigate("Account");
    },
  },
  {
    name: "profile",
    setUp: async (phone: Phone): Promise<void> => {
      await grantPhonePlus(phone);
      await phone.navigate("Profile");
    },
  },
  {
    name: "ending-banner",
    setUp: cancelRenewal,
  },
  {
    name: "lapsed",
    setUp: async (phone: Phone): Promise<void> => {
      await endPlus(phone);
      await phone.navigate("Account");
    },
  },
  {
    name: "free-appointment",
    setUp: async (phone: Phone): Promise<void> => {
      await endPlus(phone);
      await phone.navigate("FreeAppointment");
    },
  },
  {
    name: "delete",
    setUp: async (phone: Phone): Promise<void> => {
      await grantPhonePlus(phone);
      await phone.navigate("Account");
    },
    interact: (page, t) =>
      page.getByRole("button", { name: t("account.delete.action") }).click(),
  },
];
