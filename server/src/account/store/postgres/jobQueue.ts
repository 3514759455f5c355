import { CompiledQuery, type Kysely } from "kysely";
import type { Pool } from "pg";
import PgBoss from "pg-boss";

import type { Logger } from "../../../shared/logger";
import {
  type AccountStore,
  type Job,
  JOB_RETRY_DELAY_SEC,
  JOB_RETRY_LIMIT,
} from "../AccountStore";
import type { Schema } from "./postgresTable";

const QUEUE_NAME = "account";
const BATCH_SIZE = 50;
/** A job that a killed replica had fetched is retried after this time. */
const JOB_TIMEOUT_SEC = 60;

export interface JobQueue extends Pick<AccountStore, "processJobs"> {
  /** Inserts the job through `db`, so that it commits or rolls back with the transaction. */
  enqueueJob(db: Kysely<Schema>, job: Job): Promise<void>;
  stop(): Promise<void>;
}

/** Under a lock, because pg-boss fails when replicas create its schema or a queue at the same time. */
async function installQueue(pool: Pool, boss: PgBoss): Promise<void> {
  const lockHolder = await pool.connect();
  try {
    await lockHolder.query("select pg_advisory_lock(hashtext('installQueue'))");
    await boss.start();
    await boss.createQueue(QUEUE_NAME);
  } finally {
    // Closes the connection, which frees the lock.
    lockHolder.release(true);
  }
}

export async function startJobQueue(
  pool: Pool,
  logger: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 30,
    archiveCompletedAfterSeconds: 3_600,
    deleteAfterHours: 1,
  });
  boss.on("error", (error) => logger.error({ err: error }, "job queue error"));
  await installQueue(pool, boss);

  return {
    async enqueueJob(db, job) {
      await boss.send(QUEUE_NAME, job, {
        db: {
          executeSql: (text, values) =>
            db.executeQuery(CompiledQuery.raw(text, values)),
        },
        retryLimit: JOB_RETRY_LIMIT,
        retryDelay: JOB_RETRY_DELAY_SEC,
        retryBackoff: true,
        expireInSeconds: JOB_TIMEOUT_SEC,
      });
    },
    // Not `boss.work`: it does not await `complete`, so a lost connection would crash the process.
    async processJobs(runJob) {
      const jobs = await boss.fetch<Job>(QUEUE_NAME, { batchSize: BATCH_SIZE });
      await Promise.all(
        jobs.map(({ id, data }) =>
          runJob(data).then(
            () => boss.deleteJob(QUEUE_NAME, id),
            () => boss.fail(QUEUE_NAME, id),
          ),
        ),
      );
      return jobs.length;
    },
    stop: () => boss.stop({ graceful: false }),
  };
}
