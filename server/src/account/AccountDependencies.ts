import type { KeyObject } from "node:crypto";

import type {
  BillingStore,
  PushRegistration,
} from "@startklar/api-schema/account";

import type { Clock } from "../shared/Clock";
import type { Logger } from "../shared/logger";
import type { NotConfigured } from "./AccountError";
import type { Mailer } from "./auth/Mailer";
import type { ReceiptVerifier } from "./plus/ReceiptVerifier";
import type { PushSender } from "./push/PushSender";
import type { AccountStore } from "./store/AccountStore";

export interface AccountDependencies {
  clock: Clock;
  logger: Logger;
  store: AccountStore;
  mailer: Mailer;
  pushSenders: Record<PushRegistration["service"], PushSender | NotConfigured>;
  receiptVerifiers: Record<BillingStore, ReceiptVerifier | NotConfigured>;
  plusTokenPrivateKey: KeyObject | NotConfigured;
  trustedProxies?: string[];
}
