import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { BarChart, type ChartBar } from "../../../components/BarChart";
import { formatShortWeekday } from "../../../core/i18n/format";
import { getBufferLevel } from "../../../core/planning/planFormulas";
import {
  getFirstRecentDate,
  RECENT_DAY_COUNT,
} from "../../../core/statistics/deriveStatistics";
import { listDates } from "../../../core/statistics/months";
import type { DaySummary } from "../../../core/statistics/summarizeRecords";
import { getWeekday } from "../../../core/time/calendar";
import {
  describeDay,
  getOutcomeColors,
  OUTCOME_ICONS,
} from "../describeOutcomes";

/** A week of tight mornings must not fill the chart. */
const MIN_SCALE_MIN = 8;

interface BufferChartProps {
  days: DaySummary[];
  today: string;
}

export function BufferChart({ days, today }: BufferChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();

  function getBarValue(day: DaySummary): Partial<ChartBar> {
    const { outcome, bufferMin } = day;
    const { color } = getOutcomeColors(outcome, theme);
    if (bufferMin === null || outcome === "missed") {
      return { icon: OUTCOME_ICONS[outcome], color };
    }
    return {
      value: bufferMin,
      color: theme.buffer[getBufferLevel(bufferMin)].graphic,
    };
  }

  const bars = listDates(getFirstRecentDate(today), RECENT_DAY_COUNT).map(
    (date): ChartBar => {
      const day = days.find((candidate) => candidate.date === date);
      return {
        accessibilityLabel: describeDay(t, date, day),
        label: formatShortWeekday(t, getWeekday(date)),
        isEmphasized: date === today,
        color: theme.colors.outlineVariant,
        ...(day && getBarValue(day)),
      };
    },
  );
  return <BarChart bars={bars} height={72} minScale={MIN_SCALE_MIN} />;
}
