import type { TFunction } from "i18next";
import type { Page } from "playwright-core";

import {
  requestSignInCode,
  signIn,
} from "../../../src/core/account/sessionService";
import type { FakePurchaseKind } from "../../account/fakeReceipt";
import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import type { FakeBilling } from "../../fakes/accountFakes";
import { startAsChild, startAsParent } from "../../family/familyScenes";
import { createInboxReader, grantPhonePlus } from "../../family/phoneFamily";
import { grantPlus, signUp } from "../../family/sampleFamily";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";
import { pressButtons } from "../pressButtons";

type SetUp = (phone: Phone) => Promise<unknown>;

function openAfter(
  routeName: "Account" | "FreeAppointment" | "Profile",
  prepareState: SetUp,
): SetUp {
  return async (phone) => {
    await prepareState(phone);
    await phone.navigate(routeName);
  };
}

function openPaywall(purchaseOutcome: FakeBilling["purchaseOutcome"]): SetUp {
  return async (phone) => {
    phone.device.billing.purchaseOutcome = purchaseOutcome;
    await signUpPhone(phone);
    await phone.navigate("Paywall", { feature: "family" });
  };
}

function signUpPhone(phone: Phone): Promise<void> {
  return signUp(phone.runtime, createInboxReader(phone));
}

/** Saves two appointments with Plus, and then changes the subscription. */
function changeSubscription(kind: FakePurchaseKind): SetUp {
  return async (phone) => {
    await grantPhonePlus(phone);
    await saveSchoolExample(phone.runtime);
    await saveTrainingExample(phone.runtime);
    await grantPlus(phone.runtime, createInboxReader(phone), kind);
  };
}

function startTrial(page: Page, t: TFunction): Promise<void> {
  return pressButtons(page, t("paywall.startTrial"));
}

export const entries: CatalogueEntry[] = [
  {
    name: "paywall-signed-out",
    setUp: (phone) => phone.navigate("Paywall", { feature: "appointments" }),
  },
  { name: "paywall-trial", setUp: openPaywall("trial") },
  {
    name: "paywall-refused",
    setUp: openPaywall("refused"),
    interact: startTrial,
  },
  { name: "paywall-store-down", setUp: openPaywall("unavailable") },
  {
    name: "paywall-unsupported",
    setUp: (phone: Phone): Promise<void> => {
      phone.device.billing.isSupported = false;
      return phone.navigate("Paywall");
    },
  },
  {
    name: "paywall-purchased",
    setUp: openPaywall("trial"),
    interact: startTrial,
  },
  { name: "sign-in-email", setUp: (phone) => phone.navigate("SignIn") },
  {
    name: "sign-in-wrong-code",
    setUp: (phone) => phone.navigate("SignIn"),
    interact: async (page: Page, t: TFunction): Promise<void> => {
      await page
        .getByLabel(t("signIn.email.label"))
        .fill(`mama.${crypto.randomUUID().slice(0, 4)}@example.org`);
      await pressButtons(page, t("signIn.email.submit"));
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
  { name: "free", setUp: openAfter("Account", signUpPhone) },
  { name: "trial", setUp: openAfter("Account", changeSubscription("trial")) },
  { name: "child", setUp: openAfter("Account", startAsChild) },
  { name: "profile", setUp: openAfter("Profile", startAsParent) },
  { name: "ending-banner", setUp: changeSubscription("cancelled") },
  {
    name: "lapsed",
    setUp: openAfter("Account", changeSubscription("expired")),
  },
  {
    name: "free-appointment",
    setUp: openAfter("FreeAppointment", changeSubscription("expired")),
  },
  {
    name: "delete",
    setUp: openAfter("Account", grantPhonePlus),
    interact: (page, t) => pressButtons(page, t("account.delete.action")),
  },
];
