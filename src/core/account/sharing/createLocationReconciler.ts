import { LOCATION_MAX_AGE_MS } from "@startklar/api-schema/account";

import type { LocationFix } from "../../../models/DeviceEvent";
import { getLocationSubjectId } from "../../crypto/subjectIds";
import type { AppContext, Reconciler } from "../../state/Reconciler";
import { SECOND_MS } from "../../time/units";
import { isServerError } from "../AccountActionError";
import { callAccountApi } from "../callAccountApi";
import { encryptContent } from "../encryptContent";
import { hasQueuedCalls } from "../outbox";
import type { Share } from "./buildShareCalls";
import { listShares } from "./listShares";

const MIN_UPLOAD_INTERVAL_MS = 10 * SECOND_MS;

async function uploadPosition(
  context: AppContext,
  { occurrence, recipients }: Share,
  { lat, lon, atMs }: LocationFix,
): Promise<void> {
  const envelopes = await encryptContent(context, {
    recipientIds: recipients.map(({ id }) => id),
    subjectId: getLocationSubjectId(occurrence.id),
    content: { lat, lon, atMs },
  });
  if (envelopes.length > 0) {
    await callAccountApi(context, "uploadLocation", {
      body: { occurrenceId: occurrence.id, envelopes },
    });
  }
}

/** Sends the latest fix while a trip with a live map is underway. A position is never queued. */
export function createLocationReconciler(context: AppContext): Reconciler {
  const { dependencies, dispatcher } = context;
  let uploadedFix: LocationFix | null = null;
  let attemptedAtMs = 0;

  return async () => {
    const state = dispatcher.getState();
    const nowMs = dependencies.clock.getNowMs();
    const fix = state.morning.sensors.latestFix;
    if (
      !fix ||
      fix === uploadedFix ||
      nowMs - fix.atMs > LOCATION_MAX_AGE_MS ||
      Math.abs(nowMs - attemptedAtMs) < MIN_UPLOAD_INTERVAL_MS
    ) {
      return;
    }
    // The server accepts positions only once it has the `underway` report.
    const liveShares = listShares(state, nowMs).filter(
      ({ occurrence, shareMode }) =>
        shareMode === "liveMap" &&
        occurrence.status === "underway" &&
        !hasQueuedCalls(state.account, occurrence.id),
    );
    try {
      for (const share of liveShares) {
        attemptedAtMs = nowMs;
        await uploadPosition(context, share, fix);
        uploadedFix = fix;
      }
    } catch (error) {
      // The next attempt sends the fix that is the latest by then.
      if (!isServerError(error)) {
        throw error;
      }
    }
  };
}
