import {
  MAX_TITLE_LENGTH,
  type Member,
  type StatusReport,
} from "@startklar/api-schema/account";

import type { AccountCall } from "../../../models/AccountCall";
import type { Appointment } from "../../../models/Appointment";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getLiveBuffer } from "../../occurrence/getLiveBuffer";
import { isRunning } from "../../occurrence/occurrenceSelectors";
import {
  getActiveConnection,
  getEstimatedArrivalMs,
} from "../../occurrence/trip/tripSelectors";
import { MINUTE_MS } from "../../time/units";
import { toServerText } from "../toServerText";
import { buildSharedRoute } from "./buildSharedRoute";

/** The recipients get a notice if no departure is reported this long after the leave time. */
export const DEPARTURE_DEADLINE_MIN = 10;

export interface Share {
  occurrence: OccurrenceWithPlan;
  recipients: Member[];
  shareMode: Appointment["shareMode"];
}

function toIsoInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

function getRecipientIds({ recipients }: Share): string[] {
  return recipients.map(({ id }) => id);
}

/** Differs whenever `buildRegistrationCall` does. */
export function getRegistrationKey(share: Share): string {
  return `${share.occurrence.plan.leaveAtMs} ${getRecipientIds(share).join()}`;
}

export function buildRegistrationCall(share: Share): AccountCall {
  const { id: occurrenceId, plan } = share.occurrence;
  const deadlineAtMs = plan.leaveAtMs + DEPARTURE_DEADLINE_MIN * MINUTE_MS;
  return {
    name: "registerShare",
    subjectId: occurrenceId,
    input: {
      params: { occurrenceId },
      body: {
        recipientIds: getRecipientIds(share),
        deadlineAt: toIsoInstant(deadlineAtMs),
      },
    },
  };
}

function buildReport(
  { occurrence, shareMode }: Share,
  nowMs: number,
): Omit<StatusReport, "reportedAt"> {
  const buffer = isRunning(occurrence)
    ? getLiveBuffer(occurrence, nowMs)
    : null;
  const arrivalMs =
    buffer?.projectedArrivalMs ?? getEstimatedArrivalMs(occurrence);
  return {
    title: toServerText(occurrence.title, MAX_TITLE_LENGTH),
    shareMode,
    status: occurrence.status,
    bufferLevel: buffer?.level ?? null,
    leaveAt: toIsoInstant(occurrence.plan.leaveAtMs),
    estimatedArrivalAt: toIsoInstant(
      Math.ceil(arrivalMs / MINUTE_MS) * MINUTE_MS,
    ),
    missedConnectionCount: occurrence.trip.missedConnectionCount,
  };
}

/** Differs whenever the recipients need a new report, or the route encrypted for another key. */
export function getReportKey(share: Share, nowMs: number): string {
  return JSON.stringify([
    buildReport(share, nowMs),
    getActiveConnection(share.occurrence).departureAtMs,
    share.recipients.map(({ publicKey }) => publicKey),
  ]);
}

export function buildReportCall(share: Share, nowMs: number): AccountCall {
  const { occurrence, shareMode } = share;
  const hasRoute = shareMode === "liveMap" && isRunning(occurrence);
  return {
    name: "reportStatus",
    subjectId: occurrence.id,
    input: {
      params: { occurrenceId: occurrence.id },
      body: { ...buildReport(share, nowMs), reportedAt: toIsoInstant(nowMs) },
    },
    plaintextRoute: hasRoute
      ? {
          recipientIds: getRecipientIds(share),
          route: buildSharedRoute(occurrence),
        }
      : undefined,
  };
}

export function buildDeletionCall(occurrenceId: string): AccountCall {
  return {
    name: "deleteShare",
    subjectId: occurrenceId,
    input: { params: { occurrenceId } },
  };
}
