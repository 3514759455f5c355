import type { TFunction } from "i18next";

import type { AppTheme } from "../../app/theme";
import type { IconName } from "../../components/Icon";
import { formatBufferMinutes, formatDate } from "../../core/i18n/format";
import type { DaySummary } from "../../core/statistics/summarizeRecords";
import type { HistoryRecord, Outcome } from "../../models/HistoryRecord";

export const OUTCOME_ICONS: Record<Outcome, IconName> = {
  onTime: "check-bold",
  late: "clock-alert-outline",
  missed: "close-thick",
  unconfirmed: "help",
  cancelled: "calendar-remove-outline",
};

export function getOutcomeColors(
  outcome: Outcome,
  { buffer, colors }: AppTheme,
): { color: string; container: string } {
  switch (outcome) {
    case "onTime":
      return buffer.relaxed;
    case "late":
    case "missed":
      return buffer.hurry;
    default:
      return {
        color: colors.onSurfaceVariant,
        container: colors.surfaceVariant,
      };
  }
}

/** "Pünktlich · 7 Min. Puffer", "3 Min. zu spät" or "Verpasst" */
export function formatOutcome(
  t: TFunction,
  { outcome, bufferMin }: Pick<HistoryRecord, "outcome" | "bufferMin">,
): string {
  const label = t(`statistics.outcome.${outcome}`);
  if (bufferMin === null || outcome === "missed") {
    return label;
  }
  const buffer = formatBufferMinutes(t, bufferMin);
  return outcome === "late" ? buffer : `${label} · ${buffer}`;
}

/** What a screen reader says for a day of the chart or the calendar. */
export function describeDay(
  t: TFunction,
  date: string,
  day: DaySummary | undefined,
): string {
  const outcome = day ? formatOutcome(t, day) : t("statistics.chart.noTrip");
  return `${formatDate(t, date)}: ${outcome}`;
}
