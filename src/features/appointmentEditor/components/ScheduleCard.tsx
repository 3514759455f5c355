import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { DatePickerDialog } from "../../../components/DatePickerDialog";
import { FieldError } from "../../../components/FieldError";
import { SectionLabel } from "../../../components/SectionLabel";
import { WeekdayPicker } from "../../../components/WeekdayPicker";
import {
  formatRelativeDate,
  formatShortWeekday,
} from "../../../core/i18n/format";
import { addCalendarDays } from "../../../core/time/calendar";
import type { SectionProps } from "../SectionProps";
import { TextLink } from "./TextLink";
import { TimeButton } from "./TimeButton";

interface ScheduleCardProps extends SectionProps {
  errorMessage: string | undefined;
}

export function ScheduleCard({
  draft,
  onChange,
  onOpenSheet,
  errorMessage,
}: ScheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { arriveAt, weekdays, oneOffDate } = draft;
  const otherTimes = draft.weekdayOverrides
    .filter((override) => override.arriveAt !== null)
    .map(
      (override) =>
        `${formatShortWeekday(t, override.weekday)} ${override.arriveAt}`,
    )
    .join(", ");

  return (
    <>
      <View style={styles.heading}>
        <SectionLabel>{t("editor.when")}</SectionLabel>
        <TextLink
          label={t(oneOffDate ? "editor.everyWeek" : "editor.once")}
          onPress={() =>
            onChange({
              oneOffDate: oneOffDate ? null : addCalendarDays(today, 1),
            })
          }
        />
      </View>
      <Card style={styles.card}>
        <TimeButton
          variant="main"
          label={t("editor.arriveAt")}
          value={arriveAt}
          onChange={(time) => onChange({ arriveAt: time })}
        />
        {oneOffDate ? (
          <Button
            variant="tonal"
            size="compact"
            icon="calendar"
            label={formatRelativeDate(t, oneOffDate, today)}
            onPress={() => setIsPickingDate(true)}
          />
        ) : (
          <WeekdayPicker
            value={weekdays}
            onChange={(chosen) => onChange({ weekdays: chosen })}
          />
        )}
        <FieldError message={errorMessage} />
        {(weekdays.length > 1 || otherTimes !== "") && (
          <TextLink
            label={
              otherTimes
                ? `${t("editor.weekdayTimes.summaryLabel")} ${otherTimes}`
                : t("editor.weekdayTimes.link")
            }
            onPress={() => onOpenSheet("weekdayTimes")}
          />
        )}
      </Card>
      <DatePickerDialog
        isVisible={isPickingDate}
        title={t("editor.date")}
        value={oneOffDate}
        minDate={today}
        onCancel={() => setIsPickingDate(false)}
        onConfirm={(date) => {
          setIsPickingDate(false);
          onChange({ oneOffDate: date });
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.xs },
  heading: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    marginVertical: -6,
    paddingRight: spacing.sm,
  },
});
