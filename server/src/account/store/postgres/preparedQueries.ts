import type { Pool } from "pg";

import type { Clock } from "../../../shared/Clock";
import type { AccountStore, SessionSummary } from "../AccountStore";
import { batchLookups } from "./batchLookups";

const FIND_SESSIONS = {
  name: "find_sessions",
  text: `
    select id, account_id as "accountId", expires_at as "expiresAt"
    from sessions where id = any($1) and expires_at > $2`,
};

const REPLACE_LOCATION = {
  name: "replace_location",
  text: `
    update trips set location_envelopes = $2, location_sent_at = $3
    from shares
    where trips.id = $1 and shares.id = $1
      and trips.accepts_locations and trips.expires_at > $4
      and (trips.location_sent_at is null or trips.location_sent_at < $3)
      and shares.recipient_ids ?& $5`,
};

/** The two queries of a location upload. Each connection plans them once, which Kysely cannot ask for. */
export function createPreparedQueries(
  pool: Pool,
  clock: Clock,
): Pick<AccountStore, "findSession" | "replaceLocation"> {
  return {
    findSession: batchLookups(async (ids) => {
      const values = [ids, new Date(clock.getNowMs())];
      const { rows } = await pool.query<SessionSummary>({
        ...FIND_SESSIONS,
        values,
      });
      return rows;
    }),
    async replaceLocation({ tripId, envelopes, sentAt }) {
      const recipientIds = envelopes.map((envelope) => envelope.recipientId);
      const values = [
        tripId,
        JSON.stringify(envelopes),
        sentAt,
        new Date(clock.getNowMs()),
        recipientIds,
      ];
      const { rowCount } = await pool.query({ ...REPLACE_LOCATION, values });
      return rowCount === 1;
    },
  };
}
