import type { i18n as I18n } from "i18next";

import type { AppState } from "../../models/AppState";
import { cancelReasonSchema, type Occurrence } from "../../models/Occurrence";
import type { WidgetEntry, WidgetSnapshot } from "../../models/WidgetSnapshot";
import { getLatestNudge } from "../account/getLatestNudge";
import { formatDuration } from "../i18n/format";
import {
  findActiveOccurrences,
  hasPlan,
  isFinished,
} from "../occurrence/occurrenceSelectors";
import { formatSilence } from "../planning/planTexts";
import { memoizeByLanguage } from "../state/memoizeByLanguage";
import {
  BLANK_ENTRY,
  buildOccurrenceTimeline,
  formatDatedTitle,
  type OccurrenceTimeline,
} from "./buildOccurrenceTimeline";

/** Every morning runs the app, which extends the timeline, so a few occurrences suffice. */
const MAX_RINGING_OCCURRENCE_COUNT = 5;

function buildSilentTimeline(
  i18n: I18n,
  occurrence: Occurrence,
): OccurrenceTimeline | null {
  const { t } = i18n;
  const { silence, arriveByMs } = occurrence;
  if (!silence || silence.reason === "plusRequired") {
    return null;
  }
  const detailText = t("widget.silent", {
    reason: formatSilence(i18n, silence),
  });
  return {
    entries: [
      {
        ...BLANK_ENTRY,
        phase: "holiday",
        title: formatDatedTitle(t, occurrence),
        detailText,
      },
    ],
    endAtMs: arriveByMs,
  };
}

const getTimeline = memoizeByLanguage((i18n, occurrence: Occurrence) =>
  hasPlan(occurrence) && !isFinished(occurrence)
    ? buildOccurrenceTimeline(i18n.t, occurrence)
    : buildSilentTimeline(i18n, occurrence),
);

const getSteps = memoizeByLanguage(
  ({ t }, { id: occurrenceId, steps, stepResults }: Occurrence) =>
    steps.map(({ id, label, durationMin }) => ({
      id,
      occurrenceId,
      label,
      durationText: formatDuration(t, durationMin),
      isCompleted: stepResults.some(({ stepId }) => stepId === id),
    })),
);

/** The entries from `startAtMs` on; the one that applies at that instant starts there. */
function trimEntries(entries: WidgetEntry[], startAtMs: number): WidgetEntry[] {
  const current = findCurrentEntry(entries, startAtMs);
  return current
    ? [
        { ...current, startAtMs },
        ...entries.slice(entries.indexOf(current) + 1),
      ]
    : [];
}

/**
 * One occurrence after the other. Of two that overlap, the earlier one shows until it ends. A silent
 * one shows only if nothing else rings on its date.
 */
function buildEntries(
  { appointments, occurrences }: AppState,
  i18n: I18n,
  nowMs: number,
): WidgetEntry[] {
  const entries: WidgetEntry[] = [];
  let endAtMs = 0;
  let ringingCount = 0;
  const ringingDates = findActiveOccurrences(
    occurrences,
    MAX_RINGING_OCCURRENCE_COUNT,
  ).map(({ date }) => date);
  for (const occurrence of occurrences) {
    const isSuperseded =
      occurrence.silence && ringingDates.includes(occurrence.date);
    const timeline = isSuperseded ? null : getTimeline(i18n, occurrence);
    if (timeline && timeline.endAtMs > Math.max(endAtMs, nowMs)) {
      entries.push(...trimEntries(timeline.entries, endAtMs));
      endAtMs = timeline.endAtMs;
      ringingCount += occurrence.silence ? 0 : 1;
    }
    if (ringingCount === MAX_RINGING_OCCURRENCE_COUNT) {
      break;
    }
  }
  const phase = appointments.some(({ weekdays }) => weekdays.length > 0)
    ? "stale"
    : "empty";
  return [
    ...entries,
    {
      ...BLANK_ENTRY,
      startAtMs: endAtMs,
      phase,
      title: i18n.t("widget.appName"),
      detailText: i18n.t(`widget.${phase}`),
    },
  ];
}

export function findCurrentEntry(
  entries: WidgetEntry[],
  atMs: number,
): WidgetEntry | undefined {
  return (
    entries.filter(({ startAtMs }) => startAtMs <= atMs).at(-1) ?? entries[0]
  );
}

export function buildWidgetSnapshot(
  state: AppState,
  i18n: I18n,
  nowMs: number,
): WidgetSnapshot {
  return {
    version: 1,
    entries: buildEntries(state, i18n, nowMs),
    steps: findActiveOccurrences(state.occurrences, 1).flatMap((occurrence) =>
      getSteps(i18n, occurrence),
    ),
    cancelReasons: cancelReasonSchema.options.map((reason) => ({
      reason,
      label: i18n.t(`cantGo.reason.${reason}`),
    })),
    nudge: getLatestNudge(state.account, i18n, nowMs),
  };
}
