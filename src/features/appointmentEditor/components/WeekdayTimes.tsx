import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { RowGroup } from "../../../components/RowGroup";
import { formatWeekday } from "../../../core/i18n/format";
import {
  changeWeekdayOverride,
  findWeekdayOverride,
} from "../appointmentDraft";
import type { SectionProps } from "../SectionProps";
import { ControlRow } from "./ControlRow";
import { TimeButton } from "./TimeButton";

export function WeekdayTimes({
  draft,
  onChange,
  onOpenSheet,
}: SectionProps): ReactElement {
  const { t } = useTranslation();

  function changeTime(weekday: number, time: string): void {
    const arriveAt = time === draft.arriveAt ? null : time;
    onChange({
      weekdayOverrides: changeWeekdayOverride(draft, weekday, { arriveAt }),
    });
  }

  return (
    <>
      <RowGroup>
        {draft.weekdays.map((weekday) => {
          const { arriveAt } = findWeekdayOverride(draft, weekday);
          const name = formatWeekday(t, weekday);
          return (
            <ControlRow key={weekday} label={name}>
              {arriveAt && (
                <IconButton
                  icon="restore"
                  label={t("editor.weekdayTimes.reset", { weekday: name })}
                  onPress={() => changeTime(weekday, draft.arriveAt)}
                />
              )}
              <TimeButton
                variant={arriveAt ? "highlighted" : "muted"}
                label={name}
                value={arriveAt ?? draft.arriveAt}
                onChange={(time) => changeTime(weekday, time)}
              />
            </ControlRow>
          );
        })}
      </RowGroup>
      <Button label={t("common.done")} onPress={() => onOpenSheet(null)} />
    </>
  );
}
