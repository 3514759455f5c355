import { randomBytes } from "node:crypto";

import { Client } from "pg";

const DEFAULT_DATABASE_URL =
  "postgres://startklar:startklar@127.0.0.1:5432/startklar";

export interface TemporaryDatabase {
  url: string;
  /** Runs SQL on a connection of its own, and returns the rows. */
  runQuery(
    text: string,
    values?: unknown[],
  ): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

async function runQuery(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Record<string, unknown>[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `DATABASE_URL`, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const name = `startklar_temporary_${randomBytes(6).toString("hex")}`;
  try {
    await runQuery(serverUrl, `create database ${name}`);
  } catch (error) {
    throw new Error(
      `PostgreSQL is required: set DATABASE_URL (default ${DEFAULT_DATABASE_URL}) to a running server whose role may create databases. ${String(error)}`,
      { cause: error },
    );
  }
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    async drop() {
      // `with (force)` fails for an ordinary role while autovacuum is connected.
      await runQuery(
        serverUrl,
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
        [name],
      );
      await runQuery(serverUrl, `drop database ${name}`);
    },
  };
}
