import {
  type AccountStore,
  createTables,
  type Database,
  type Filter,
  type Job,
  JOB_RETRY_DELAY_SEC,
  JOB_RETRY_LIMIT,
  type LocationUpdate,
  type Table,
} from "../../server/src/account/store/AccountStore";
import {
  type StoredRecord,
  TABLE_NAMES,
  type TableName,
} from "../../server/src/account/store/records";
import type { Clock } from "../../server/src/shared/Clock";

interface QueuedJob {
  job: Job;
  dueAtMs: number;
  retryCount: number;
}

/** Records are replaced and never mutated, so a shallow copy is a snapshot. */
interface Contents {
  tables: Record<TableName, Map<string, StoredRecord>>;
  counters: Map<string, { count: number; expiresAtMs: number }>;
  jobs: QueuedJob[];
}

/** Runs an operation on the contents: inside a transaction directly, outside as one of its own. */
type Access = <Result>(
  operation: (contents: Contents) => Result | Promise<Result>,
) => Promise<Result>;

function copyContents(contents?: Contents): Contents {
  const entries = TABLE_NAMES.map((name) => [
    name,
    new Map(contents?.tables[name]),
  ]);
  return {
    tables: Object.fromEntries(entries),
    counters: new Map(contents?.counters),
    jobs: [...(contents?.jobs ?? [])],
  };
}

function isReached(instant: Date | null, clock: Clock): boolean {
  return instant !== null && instant.getTime() <= clock.getNowMs();
}

function selectRecords(
  records: Map<string, StoredRecord>,
  filter: Filter<StoredRecord>,
): StoredRecord[] {
  return [...records.values()].filter((record) =>
    Object.entries(filter).every(([field, values]) =>
      [values].flat().includes(Reflect.get(record, field)),
    ),
  );
}

function createMemoryTable(
  access: Access,
  name: TableName,
  clock: Clock,
): Table<StoredRecord> {
  const find = (filter: Filter<StoredRecord>) =>
    access(({ tables }) =>
      selectRecords(tables[name], filter).filter(
        (record) => !isReached(record.expiresAt, clock),
      ),
    );
  return {
    find,
    get: async (id) => (await find({ id })).at(0),
    async findDue(column, limit) {
      const records = (await find({})).filter((record) =>
        isReached(record[column], clock),
      );
      return records
        .sort((first, second) => Number(first[column]) - Number(second[column]))
        .slice(0, limit);
    },
    save: (record) =>
      access(({ tables }) => {
        tables[name].set(record.id, record);
      }),
    update: (filter, changes) =>
      access(({ tables }) => {
        for (const record of selectRecords(tables[name], filter)) {
          tables[name].set(record.id, { ...record, ...changes });
        }
      }),
    delete: (filter) =>
      access(({ tables }) => {
        for (const record of selectRecords(tables[name], filter)) {
          tables[name].delete(record.id);
        }
      }),
  };
}

function createDatabase(access: Access, clock: Clock): Database {
  return {
    ...createTables((name) => createMemoryTable(access, name, clock)),
    incrementCounter: (key, windowMs) =>
      access(({ counters }) => {
        const nowMs = clock.getNowMs();
        const previous = counters.get(key);
        const counter =
          previous && previous.expiresAtMs > nowMs
            ? { ...previous, count: previous.count + 1 }
            : { count: 1, expiresAtMs: nowMs + windowMs };
        counters.set(key, counter);
        return counter.count;
      }),
    enqueueJob: (job) =>
      access(({ jobs }) => {
        // Due whatever the clock is set to afterwards.
        jobs.push({ job, dueAtMs: 0, retryCount: 0 });
      }),
  };
}

async function replaceLocation(
  db: Database,
  { tripId, envelopes, sentAt }: LocationUpdate,
): Promise<boolean> {
  const trip = await db.trips.get(tripId);
  const share = await db.shares.get(tripId);
  const isNewer = !trip?.locationSentAt || trip.locationSentAt < sentAt;
  const isForRecipients = envelopes.every(({ recipientId }) =>
    share?.recipientIds.includes(recipientId),
  );
  if (!trip?.acceptsLocations || !isNewer || !isForRecipients) {
    return false;
  }
  await db.trips.update(
    { id: tripId },
    { locationEnvelopes: envelopes, locationSentAt: sentAt },
  );
  return true;
}

async function processJobs(
  access: Access,
  clock: Clock,
  runJob: (job: Job) => Promise<void>,
): Promise<number> {
  const dueJobs = await access((contents) => {
    const due = contents.jobs.filter(
      ({ dueAtMs }) => dueAtMs <= clock.getNowMs(),
    );
    contents.jobs = contents.jobs.filter((queued) => !due.includes(queued));
    return due;
  });
  for (const { job, retryCount } of dueJobs) {
    await runJob(job).catch(async () => {
      if (retryCount < JOB_RETRY_LIMIT) {
        const dueAtMs =
          clock.getNowMs() + JOB_RETRY_DELAY_SEC * 1000 * 2 ** retryCount;
        await access(({ jobs }) =>
          jobs.push({ job, dueAtMs, retryCount: retryCount + 1 }),
        );
      }
    });
  }
  return dueJobs.length;
}

/** Transactions run one after another, each on a copy that replaces the contents on success. */
export function createMemoryStore(clock: Clock): AccountStore {
  let committed = copyContents();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  const accessExclusively: Access = (operation) => {
    const transaction = lastTransaction.then(async () => {
      const draft = copyContents(committed);
      const result = await operation(draft);
      committed = draft;
      return result;
    });
    lastTransaction = Promise.allSettled([transaction]);
    return transaction;
  };
  const runTransaction: AccountStore["runTransaction"] = (work) =>
    accessExclusively((draft) =>
      work(createDatabase(async (operation) => operation(draft), clock)),
    );

  return {
    ...createDatabase(accessExclusively, clock),
    runTransaction,
    readSnapshot: runTransaction,
    findSession: (id) => runTransaction((db) => db.sessions.get(id)),
    replaceLocation: (update) =>
      runTransaction((db) => replaceLocation(db, update)),
    processJobs: (runJob) => processJobs(accessExclusively, clock, runJob),
    deleteExpiredRecords: () =>
      accessExclusively(({ tables }) => {
        for (const records of Object.values(tables)) {
          for (const record of records.values()) {
            if (isReached(record.expiresAt, clock)) {
              records.delete(record.id);
            }
          }
        }
      }),
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
