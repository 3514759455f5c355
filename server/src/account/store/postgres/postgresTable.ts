import type { ExpressionBuilder, Kysely } from "kysely";

import type { Clock } from "../../../shared/Clock";
import type { Filter, Table } from "../AccountStore";
import type { StoredRecord, TableName } from "../records";

/** Columns are the records' fields in snake case. The `Table` interface supplies their types. */
export type Schema = Record<
  TableName | "rateCounters",
  Record<string, unknown>
>;

/** Objects and lists are stored as JSON. The driver would write a list as a PostgreSQL array. */
function toColumnValues(fields: object): Record<string, unknown> {
  const entries = Object.entries(fields).map(([name, value]) => {
    const isJson =
      typeof value === "object" && value !== null && !(value instanceof Date);
    return [name, isJson ? JSON.stringify(value) : value];
  });
  return Object.fromEntries(entries);
}

function toRecord(row: Record<string, unknown>): StoredRecord {
  delete row.insertionIndex;
  return row as unknown as StoredRecord;
}

function matchesNothing(filter: Filter<StoredRecord>): boolean {
  return Object.values(filter).some(
    (value) => Array.isArray(value) && value.length === 0,
  );
}

function buildCondition(filter: Filter<StoredRecord>) {
  return (eb: ExpressionBuilder<Schema, TableName>) =>
    eb.and(
      Object.entries(filter).map(([column, value]) =>
        eb(column, "in", [value].flat()),
      ),
    );
}

export function createPostgresTable(
  db: Kysely<Schema>,
  name: TableName,
  clock: Clock,
): Table<StoredRecord> {
  const selectUnexpired = () =>
    db
      .selectFrom(name)
      .selectAll()
      .where((eb) =>
        eb("expiresAt", "is", null).or(
          "expiresAt",
          ">",
          new Date(clock.getNowMs()),
        ),
      );

  return {
    async get(id) {
      const row = await selectUnexpired()
        .where("id", "=", id)
        .executeTakeFirst();
      return row && toRecord(row);
    },
    async find(filter) {
      if (matchesNothing(filter)) {
        return [];
      }
      const rows = await selectUnexpired()
        .where(buildCondition(filter))
        .orderBy("insertionIndex")
        .execute();
      return rows.map(toRecord);
    },
    async findDue(column, limit) {
      const rows = await selectUnexpired()
        .where(column, "<=", new Date(clock.getNowMs()))
        .orderBy(column)
        .limit(limit)
        .execute();
      return rows.map(toRecord);
    },
    async save(record) {
      const values = toColumnValues(record);
      await db
        .insertInto(name)
        .values(values)
        .onConflict((conflict) => conflict.column("id").doUpdateSet(values))
        .execute();
    },
    async update(filter, changes) {
      if (!matchesNothing(filter)) {
        await db
          .updateTable(name)
          .set(toColumnValues(changes))
          .where(buildCondition(filter))
          .execute();
      }
    },
    async delete(filter) {
      if (!matchesNothing(filter)) {
        await db.deleteFrom(name).where(buildCondition(filter)).execute();
      }
    },
  };
}
