import type { Pool } from "pg";

import type { Clock } from "../../../shared/Clock";
import type {
  AccountStore,
  LocationUpdate,
  SessionSummary,
} from "../AccountStore";
import { batchCalls } from "./batchCalls";
import { retryOnConflict } from "./retryOnConflict";

const FIND_SESSIONS = {
  name: "find_sessions",
  text: `
    select id, account_id as "accountId", expires_at as "expiresAt"
    from sessions where id = any($1) and expires_at > $2`,
};

/** Of several updates for one trip, only the newest counts. */
const REPLACE_LOCATIONS = {
  name: "replace_locations",
  text: `
    with updates as (
      select distinct on ("tripId") *
      from jsonb_to_recordset($1)
        as (index integer, "tripId" text, envelopes jsonb, "sentAt" timestamptz, "recipientIds" jsonb)
      order by "tripId", "sentAt" desc
    )
    update trips set location_envelopes = envelopes, location_sent_at = "sentAt"
    from updates join shares on shares.id = "tripId"
    where trips.id = "tripId" and trips.accepts_locations and trips.expires_at > $2
      and (trips.location_sent_at is null or trips.location_sent_at < "sentAt")
      and shares.recipient_ids @> "recipientIds"
    returning index`,
};

/**
 * The two queries of a location upload. Each connection plans them once, which Kysely cannot ask
 * for, and concurrent uploads share one round trip and one commit.
 */
export function createPreparedQueries(
  pool: Pool,
  clock: Clock,
): Pick<AccountStore, "findSession" | "replaceLocation"> {
  return {
    findSession: batchCalls(async (ids: string[]) => {
      const values = [ids, new Date(clock.getNowMs())];
      const { rows } = await pool.query<SessionSummary>({
        ...FIND_SESSIONS,
        values,
      });
      return ids.map((id) => rows.find((row) => row.id === id));
    }),
    replaceLocation: batchCalls(async (updates: LocationUpdate[]) => {
      const records = updates.map((update, index) => ({
        ...update,
        index,
        recipientIds: update.envelopes.map(({ recipientId }) => recipientId),
      }));
      const values = [JSON.stringify(records), new Date(clock.getNowMs())];
      const { rows } = await retryOnConflict(() =>
        pool.query<{ index: number }>({ ...REPLACE_LOCATIONS, values }),
      );
      return records.map(({ index }) =>
        rows.some((row) => row.index === index),
      );
    }),
  };
}
