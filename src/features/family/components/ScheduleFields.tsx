import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { todayAtom } from "../../../atoms/timeAtoms";
import { DatePickerDialog } from "../../../components/DatePickerDialog";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { TimePickerDialog } from "../../../components/TimePickerDialog";
import { WeekdayPicker } from "../../../components/WeekdayPicker";
import { formatRelativeDate } from "../../../core/i18n/format";
import { addCalendarDays } from "../../../core/time/calendar";
import type { AppointmentDraft } from "../../../models/EncryptedContent";

type Schedule = Pick<AppointmentDraft, "arriveAt" | "weekdays" | "oneOffDate">;

interface ScheduleFieldsProps {
  value: Schedule;
  onChange: (changes: Partial<Schedule>) => void;
}

export function ScheduleFields({
  value,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const [openPicker, setOpenPicker] = useState<"time" | "date" | null>(null);
  const { arriveAt, weekdays, oneOffDate } = value;

  function confirmPicker(changes: Partial<Schedule>): void {
    setOpenPicker(null);
    onChange(changes);
  }

  return (
    <>
      <SectionLabel>{t("proposal.when")}</SectionLabel>
      <RowGroup>
        <Row
          icon="clock-outline"
          label={t("proposal.arriveAt")}
          value={arriveAt}
          onPress={() => setOpenPicker("time")}
        />
        <SwitchRow
          icon="calendar-today"
          label={t("proposal.once")}
          value={oneOffDate !== null}
          onChange={(isOneOff) =>
            onChange({
              oneOffDate: isOneOff ? addCalendarDays(today, 1) : null,
            })
          }
        />
        {oneOffDate ? (
          <Row
            icon="calendar"
            label={t("proposal.date")}
            value={formatRelativeDate(t, oneOffDate, today)}
            onPress={() => setOpenPicker("date")}
          />
        ) : (
          <View style={styles.weekdays}>
            <WeekdayPicker
              value={weekdays}
              onChange={(chosen) => onChange({ weekdays: chosen })}
            />
          </View>
        )}
      </RowGroup>
      <TimePickerDialog
        isVisible={openPicker === "time"}
        title={t("proposal.arriveAt")}
        value={arriveAt}
        onConfirm={(time) => confirmPicker({ arriveAt: time })}
        onCancel={() => setOpenPicker(null)}
      />
      <DatePickerDialog
        isVisible={openPicker === "date"}
        title={t("proposal.date")}
        value={oneOffDate}
        minDate={today}
        onConfirm={(date) => confirmPicker({ oneOffDate: date })}
        onCancel={() => setOpenPicker(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ weekdays: { paddingVertical: spacing.md } });
