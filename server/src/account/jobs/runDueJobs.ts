import type { AccountDependencies } from "../AccountDependencies";
import { requireConfigured } from "../AccountError";
import type { TransactionContext } from "../http/Handler";
import { remindAdmins } from "../messages/cantGoRequests";
import { deliverPush } from "../push/pushMessages";
import { checkDeadline } from "../sharing/notices";
import type { Job } from "../store/AccountStore";

const DUE_RECORD_BATCH_SIZE = 200;

async function runJob(
  dependencies: AccountDependencies,
  job: Job,
): Promise<void> {
  try {
    if (job.type === "sendPush") {
      await deliverPush(dependencies, job);
    } else {
      const verifier = requireConfigured(
        dependencies.receiptVerifiers[job.store],
      );
      await verifier.acknowledgePurchase?.(job.subscriptionId);
    }
  } catch (error) {
    dependencies.logger.warn({ err: error, jobType: job.type }, "job failed");
    throw error;
  }
}

/** `process` reads the record again in its transaction, so two replicas handle it once. */
async function processRecords(
  { store, clock, logger }: AccountDependencies,
  records: { id: string }[],
  process: (context: TransactionContext, id: string) => Promise<void>,
): Promise<number> {
  let processedCount = 0;
  for (const { id } of records) {
    try {
      await store.runTransaction((db) =>
        process({ db, now: new Date(clock.getNowMs()) }, id),
      );
      processedCount += 1;
    } catch (error) {
      logger.error({ err: error }, "processing a due record failed");
    }
  }
  return processedCount;
}

/**
 * Checks passed deadlines, sends reminders and runs queued jobs, until nothing is due. Deadlines
 * are columns and not delayed jobs, so moving or deleting a record leaves nothing behind.
 */
export async function runDueJobs(
  dependencies: AccountDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { store } = dependencies;
  let processedCount;
  do {
    const shares = await store.shares.findDue("checkAt", DUE_RECORD_BATCH_SIZE);
    const requests = await store.cantGoRequests.findDue(
      "remindAt",
      DUE_RECORD_BATCH_SIZE,
    );
    processedCount =
      (await processRecords(dependencies, shares, checkDeadline)) +
      (await processRecords(dependencies, requests, remindAdmins)) +
      (await store.processJobs((job) => runJob(dependencies, job)));
  } while (processedCount > 0 && !signal?.aborted);
}
