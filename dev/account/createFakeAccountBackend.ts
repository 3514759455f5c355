import { generateKeyPairSync } from "node:crypto";

import type { AccountDependencies } from "../../server/src/account/AccountDependencies";
import { buildAccountServer } from "../../server/src/account/buildAccountServer";
import { runDueJobs } from "../../server/src/account/jobs/runDueJobs";
import type { ApiServer } from "../../server/src/shared/createBaseServer";
import { createLogger } from "../../server/src/shared/logger";
import { createFakeMailer, type FakeMailer } from "./createFakeMailer";
import {
  createFakePushSender,
  type FakePushSender,
} from "./createFakePushSender";
import { createMemoryStore } from "./createMemoryStore";
import { fakeReceiptVerifier } from "./fakeReceiptVerifier";

export type FakeAccountBackendOptions = Pick<AccountDependencies, "clock"> &
  Partial<AccountDependencies>;

export interface FakeAccountBackend {
  server: ApiServer;
  dependencies: AccountDependencies;
  mailer: FakeMailer;
  push: FakePushSender;
  /** Nothing runs on a timer: deadlines, reminders and pushes wait for this call. */
  runDueJobs(): Promise<void>;
}

/** The real account server, with a fake for each dependency that `options` leaves out. */
export async function createFakeAccountBackend(
  options: FakeAccountBackendOptions,
): Promise<FakeAccountBackend> {
  const mailer = createFakeMailer();
  const push = createFakePushSender(options.clock);
  const dependencies: AccountDependencies = {
    mailer,
    pushSenders: { apns: push, apnsSandbox: push, fcm: push },
    receiptVerifiers: {
      appStore: fakeReceiptVerifier,
      googlePlay: fakeReceiptVerifier,
    },
    ...options,
    logger: options.logger ?? createLogger("silent"),
    store: options.store ?? createMemoryStore(options.clock),
    plusTokenPrivateKey:
      options.plusTokenPrivateKey ?? generateKeyPairSync("ed25519").privateKey,
  };
  const server = await buildAccountServer(dependencies);
  return {
    server,
    dependencies,
    mailer,
    push,
    runDueJobs: () => runDueJobs(dependencies),
  };
}
