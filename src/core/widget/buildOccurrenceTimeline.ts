import type { TFunction } from "i18next";

import type { Occurrence, OccurrenceWithPlan } from "../../models/Occurrence";
import type { WidgetEntry } from "../../models/WidgetSnapshot";
import { formatBufferMinutes, formatDate, formatLine } from "../i18n/format";
import { getLiveBuffer } from "../occurrence/getLiveBuffer";
import { getEndAtMs } from "../occurrence/occurrenceSelectors";
import { getCurrentStep } from "../occurrence/routine/routineSelectors";
import {
  getEstimatedArrivalMs,
  getTripPhase,
  isFollowingConnection,
} from "../occurrence/trip/tripSelectors";
import {
  getBoardingStop,
  getLastStop,
  isSelfPaced,
} from "../planning/connections";
import { getBerlinTime } from "../time/berlinTime";
import { MINUTE_MS } from "../time/units";

export const BLANK_ENTRY: Omit<WidgetEntry, "phase"> = {
  startAtMs: 0,
  occurrenceId: "",
  title: "",
  caption: "",
  timeText: "",
  countdownToMs: null,
  bufferLevel: null,
  bufferText: "",
  detailText: "",
};

type PhaseContent = Pick<
  WidgetEntry,
  "phase" | "caption" | "countdownToMs" | "detailText"
> & { timeMs: number };

/** The entries of one occurrence, which apply until `endAtMs`. */
export interface OccurrenceTimeline {
  entries: WidgetEntry[];
  endAtMs: number;
}

export function formatDatedTitle(
  t: TFunction,
  { date, title }: Occurrence,
): string {
  return `${formatDate(t, date)} · ${title}`;
}

function describeBoarding(
  t: TFunction,
  { plan: { connection } }: OccurrenceWithPlan,
): string {
  const line = formatLine(t, connection.legs[0]);
  if (isSelfPaced(connection.legs[0])) {
    return line;
  }
  return t("widget.boarding", {
    line,
    time: getBerlinTime(connection.departureAtMs),
    stop: getBoardingStop(connection).stopName,
  });
}

function describeBeforeDeparture(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  atMs: number,
): PhaseContent {
  const { leaveAtMs, wakeAtMs } = occurrence.plan;
  const content = {
    timeMs: leaveAtMs,
    caption: t("widget.leaveAt"),
    countdownToMs: null,
    detailText: describeBoarding(t, occurrence),
  };
  if (atMs < wakeAtMs) {
    return { ...content, phase: "planned" };
  }
  if (atMs < leaveAtMs) {
    return {
      ...content,
      phase: "getReady",
      countdownToMs: leaveAtMs,
      detailText: getCurrentStep(occurrence)?.label ?? content.detailText,
    };
  }
  return { ...content, phase: "leave", caption: t("widget.leaveNow") };
}

function describeTrip(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  atMs: number,
): PhaseContent {
  const { kind, leg, untilMs } = getTripPhase(occurrence, atMs);
  if (kind === "toDestination" || !isFollowingConnection(occurrence)) {
    const timeMs = getEstimatedArrivalMs(occurrence);
    return {
      phase: "underway",
      timeMs,
      caption: t("widget.arriveAt"),
      countdownToMs: null,
      detailText: occurrence.destination.name,
    };
  }
  const isRiding = kind === "riding";
  return {
    phase: "underway",
    timeMs: untilMs,
    caption: t(isRiding ? "widget.alightAt" : "widget.departAt"),
    countdownToMs: untilMs,
    detailText: `${formatLine(t, leg)} · ${(isRiding ? getLastStop(leg) : leg.stopTimes[0]).stopName}`,
  };
}

/** Empty while someone drives the user, since hurrying changes nothing then. */
function describeBuffer(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  atMs: number,
): Pick<WidgetEntry, "bufferLevel" | "bufferText"> {
  if (occurrence.trip.isDriven) {
    return { bufferLevel: null, bufferText: "" };
  }
  const { level, bufferMin } = getLiveBuffer(occurrence, atMs);
  return {
    bufferLevel: level,
    bufferText:
      level === "hurry" || bufferMin === null
        ? t("bufferLevel.hurry")
        : formatBufferMinutes(t, bufferMin),
  };
}

function buildEntry(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
  startAtMs: number,
  atMs: number,
): WidgetEntry {
  const describe =
    occurrence.status === "underway" ? describeTrip : describeBeforeDeparture;
  const { timeMs, ...content } = describe(t, occurrence, atMs);
  return {
    ...content,
    startAtMs,
    occurrenceId: occurrence.id,
    title:
      content.phase === "planned"
        ? formatDatedTitle(t, occurrence)
        : occurrence.title,
    timeText: getBerlinTime(timeMs),
    ...describeBuffer(t, occurrence, atMs),
  };
}

/** Equal for two instants exactly if their entries are, and far cheaper than translating them. */
function getEntryKey(occurrence: OccurrenceWithPlan, atMs: number): string {
  const { level, bufferMin } = getLiveBuffer(occurrence, atMs);
  const phase =
    occurrence.status === "underway"
      ? getTripPhase(occurrence, atMs).untilMs
      : atMs < occurrence.plan.leaveAtMs;
  return `${phase}/${level === "hurry" ? level : bufferMin}`;
}

/** What to show of a planned or running occurrence, minute by minute, if nothing happens. */
export function buildOccurrenceTimeline(
  t: TFunction,
  occurrence: OccurrenceWithPlan,
): OccurrenceTimeline {
  const { leftAtMs, plan, status } = occurrence;
  const startAtMs =
    Math.floor((leftAtMs ?? plan.wakeAtMs) / MINUTE_MS) * MINUTE_MS;
  const endAtMs = getEndAtMs(occurrence);
  const entries =
    status === "underway" ? [] : [buildEntry(t, occurrence, 0, startAtMs - 1)];
  let previousKey = "";
  for (let minuteMs = startAtMs; minuteMs < endAtMs; minuteMs += MINUTE_MS) {
    // Just past the minute, a connection that had to be reached by that minute is gone.
    const atMs = minuteMs + 1;
    const key = getEntryKey(occurrence, atMs);
    if (key !== previousKey) {
      entries.push(buildEntry(t, occurrence, minuteMs, atMs));
      previousKey = key;
    }
  }
  return { entries, endAtMs };
}
