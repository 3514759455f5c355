import type {
  BillingStore,
  Envelope,
  PushPayload,
} from "@startklar/api-schema/account";

import {
  type RecordsByTable,
  type SessionRecord,
  type StoredRecord,
  TABLE_NAMES,
  type TableName,
} from "./records";

type KeysOfType<Row, Value> = {
  [Key in keyof Row]: Row[Key] extends Value ? Key : never;
}[keyof Row] &
  string;

/** All conditions must hold. A list matches any of its values. */
export type Filter<Row> = {
  [Key in KeysOfType<Row, string | null>]?: string | string[];
};

export interface Table<Row extends StoredRecord> {
  get(id: string): Promise<Row | undefined>;
  /** In order of insertion. */
  find(filter: Filter<Row>): Promise<Row[]>;
  /** Records whose `column` is not in the future, earliest first. */
  findDue(column: KeysOfType<Row, Date | null>, limit: number): Promise<Row[]>;
  /** Inserts the record, or replaces the one with its ID. */
  save(record: Row): Promise<void>;
  update(filter: Filter<Row>, changes: Partial<Row>): Promise<void>;
  delete(filter: Filter<Row>): Promise<void>;
}

type Tables = { [Name in TableName]: Table<RecordsByTable[Name]> };

export type Job =
  | {
      type: "sendPush";
      sessionId: string;
      payload: PushPayload;
      expiresAtMs: number;
    }
  | {
      type: "acknowledgePurchase";
      store: BillingStore;
      subscriptionId: string;
    };

/** A failed job is retried after this delay, which doubles each time: for about two days in all. */
export const JOB_RETRY_DELAY_SEC = 5;
export const JOB_RETRY_LIMIT = 15;

export interface Database extends Tables {
  /** Returns the count, this call included, of a window that starts with the key's first call. */
  incrementCounter(key: string, windowMs: number): Promise<number>;
  enqueueJob(job: Job): Promise<void>;
}

export interface LocationUpdate {
  tripId: string;
  envelopes: Envelope[];
  sentAt: Date;
}

export type SessionSummary = Pick<
  SessionRecord,
  "id" | "accountId" | "expiresAt"
>;

/** Outside `runTransaction`, each call commits by itself. */
export interface AccountStore extends Database {
  /** Serializable. After a conflict `work` runs again, so it must have no effect outside `db`. */
  runTransaction<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result>;
  /** Reads from one consistent snapshot. */
  readSnapshot<Result>(
    work: (db: Database) => Promise<Result>,
  ): Promise<Result>;
  /** Like `sessions.get`, and faster, since every request calls it. */
  findSession(id: string): Promise<SessionSummary | undefined>;
  /**
   * Atomically replaces a trip's position, if the trip accepts locations, every envelope is for
   * a recipient of its share, and `sentAt` is later than the stored position's.
   */
  replaceLocation(update: LocationUpdate): Promise<boolean>;
  /** Runs a batch of due jobs and returns its size. A job whose `runJob` rejects is retried. */
  processJobs(runJob: (job: Job) => Promise<void>): Promise<number>;
  deleteExpiredRecords(): Promise<void>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

/** For implementations, whose tables all work alike whatever their record type. */
export function createTables(
  createTable: (name: TableName) => Table<StoredRecord>,
): Tables {
  const entries = TABLE_NAMES.map((name) => [name, createTable(name)]);
  return Object.fromEntries(entries) as Tables;
}
