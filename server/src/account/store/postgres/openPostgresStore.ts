import { CamelCasePlugin, Kysely, PostgresDialect, sql } from "kysely";
import { Pool } from "pg";

import type { Clock } from "../../../shared/Clock";
import { ConfigurationError } from "../../../shared/configuration";
import type { Logger } from "../../../shared/logger";
import {
  type AccountStore,
  createTables,
  type Database,
} from "../AccountStore";
import { TABLE_NAMES } from "../records";
import { type JobQueue, startJobQueue } from "./jobQueue";
import { migrateDatabase } from "./migrateDatabase";
import { createPostgresTable, type Schema } from "./postgresTable";
import { createPreparedQueries } from "./preparedQueries";
import { runSerializable } from "./runSerializable";

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

interface PostgresStoreOptions {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
}

function createPool({ databaseUrl, logger }: PostgresStoreOptions): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Frees the locks of a replica that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without listeners, a lost connection is an uncaught error. The pool hears only idle clients.
  const logError = (error: Error) =>
    logger.warn({ err: error }, "database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

function createDatabase(
  db: Kysely<Schema>,
  jobQueue: JobQueue,
  clock: Clock,
): Database {
  return {
    ...createTables((name) => createPostgresTable(db, name, clock)),
    enqueueJob: (job) => jobQueue.enqueueJob(db, job),
    async incrementCounter(key, windowMs) {
      const now = new Date(clock.getNowMs());
      const { rows } = await sql<{ callCount: number }>`
        insert into rate_counters as counter (id, call_count, expires_at)
        values (${key}, 1, ${new Date(now.getTime() + windowMs)})
        on conflict (id) do update set
          call_count = case when counter.expires_at > ${now} then counter.call_count + 1 else 1 end,
          expires_at = case when counter.expires_at > ${now} then counter.expires_at else excluded.expires_at end
        returning call_count`.execute(db);
      return rows[0].callCount;
    },
  };
}

/** Connects, and migrates the schema. */
export async function openPostgresStore(
  options: PostgresStoreOptions,
): Promise<AccountStore> {
  const { clock, logger } = options;
  const pool = createPool(options);
  const db = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrateDatabase(db);
  } catch (error) {
    await db.destroy();
    throw new ConfigurationError(
      `Cannot migrate the database at DATABASE_URL: ${String(error)}`,
      { cause: error },
    );
  }
  const jobQueue = await startJobQueue(pool, logger);

  return {
    ...createDatabase(db, jobQueue, clock),
    runTransaction: (work) =>
      runSerializable(db, (transaction) =>
        work(createDatabase(transaction, jobQueue, clock)),
      ),
    readSnapshot: (work) =>
      db
        .transaction()
        .setIsolationLevel("repeatable read")
        .setAccessMode("read only")
        .execute((transaction) =>
          work(createDatabase(transaction, jobQueue, clock)),
        ),
    ...createPreparedQueries(pool, clock),
    processJobs: jobQueue.processJobs,
    async deleteExpiredRecords() {
      for (const name of [...TABLE_NAMES, "rateCounters"] as const) {
        await db
          .deleteFrom(name)
          .where("expiresAt", "<=", new Date(clock.getNowMs()))
          .execute();
      }
    },
    async checkHealth() {
      await pool.query("select 1");
    },
    async close() {
      await jobQueue.stop();
      await db.destroy();
    },
  };
}
