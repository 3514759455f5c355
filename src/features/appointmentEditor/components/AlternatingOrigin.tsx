import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { todayAtom } from "../../../atoms/timeAtoms";
import { ChoiceTiles } from "../../../components/ChoiceTiles";
import { RadioList } from "../../../components/RadioList";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { formatDayAndMonth } from "../../../core/i18n/format";
import { findPlace } from "../../../core/places/placeSelectors";
import { isInAlternatingWeek } from "../../../core/planning/appointmentSelectors";
import { addCalendarDays, getWeekStart } from "../../../core/time/calendar";
import type { Place } from "../../../models/Place";
import { toPlaceOption } from "../../places/toPlaceOption";
import type { DraftProps } from "../hooks/useAppointmentForm";

interface AlternatingOriginProps extends DraftProps {
  otherOrigins: [Place, ...Place[]];
}

export function AlternatingOrigin({
  draft: { alternatingOrigin },
  onChange,
  otherOrigins,
}: AlternatingOriginProps): ReactElement {
  const { t } = useTranslation();
  const thisWeek = getWeekStart(useAtomValue(todayAtom));
  const nextWeek = addCalendarDays(thisWeek, 7);
  const place =
    findPlace(otherOrigins, alternatingOrigin?.placeId) ?? otherOrigins[0];
  const weekLabel = t("editor.originRules.week", { name: place.name });
  const describeWeek = (weekStart: string) =>
    `${formatDayAndMonth(t, weekStart)} – ${formatDayAndMonth(t, addCalendarDays(weekStart, 6))}`;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="calendar-sync-outline"
          label={t("editor.originRules.alternating")}
          description={t("editor.originRules.alternatingHint", {
            name: place.name,
          })}
          value={alternatingOrigin !== null}
          onChange={(isOn) =>
            onChange({
              alternatingOrigin: isOn
                ? { placeId: place.id, referenceDate: nextWeek }
                : null,
            })
          }
        />
      </RowGroup>
      {alternatingOrigin && (
        <>
          {otherOrigins.length > 1 && (
            <ChoiceTiles
              label={t("editor.originRules.alternating")}
              options={otherOrigins.map(toPlaceOption)}
              value={alternatingOrigin.placeId}
              onChange={(placeId) =>
                onChange({
                  alternatingOrigin: { ...alternatingOrigin, placeId },
                })
              }
            />
          )}
          <SectionLabel>{weekLabel}</SectionLabel>
          <RadioList
            label={weekLabel}
            options={[
              {
                value: thisWeek,
                label: t("editor.originRules.thisWeek"),
                description: describeWeek(thisWeek),
              },
              {
                value: nextWeek,
                label: t("editor.originRules.nextWeek"),
                description: describeWeek(nextWeek),
              },
            ]}
            value={
              isInAlternatingWeek(alternatingOrigin.referenceDate, thisWeek)
                ? thisWeek
                : nextWeek
            }
            onChange={(referenceDate) =>
              onChange({
                alternatingOrigin: { ...alternatingOrigin, referenceDate },
              })
            }
          />
        </>
      )}
    </>
  );
}
