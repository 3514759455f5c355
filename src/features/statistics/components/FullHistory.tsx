import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { getMonth } from "../../../core/statistics/months";
import {
  type DaySummary,
  summarizePeriod,
} from "../../../core/statistics/summarizeRecords";
import { DayList } from "./DayList";
import { MonthCard } from "./MonthCard";

interface FullHistoryProps {
  days: DaySummary[];
}

export function FullHistory({ days }: FullHistoryProps): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const [month, setMonth] = useState(getMonth(today));
  const monthDays = days.filter(({ date }) => getMonth(date) === month);
  const { counts, onTimePercent } = summarizePeriod(days);

  const header = (
    <>
      <MonthCard
        month={month}
        days={monthDays}
        firstDate={days[0]?.date ?? today}
        today={today}
        onChangeMonth={setMonth}
      />
      {onTimePercent !== null && (
        <AppText variant="caption" isMuted isCentered>
          {t("history.total", {
            count: counts.onTime + counts.late + counts.unconfirmed,
            percent: onTimePercent,
          })}
        </AppText>
      )}
    </>
  );
  return <DayList days={monthDays} header={header} />;
}
