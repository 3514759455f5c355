import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { PLACE_KIND_ICONS } from "../../../components/icons";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { formatDuration } from "../../../core/i18n/format";
import {
  changeDate,
  NO_DATE_CHANGE,
} from "../../../core/planning/appointmentEdits";
import { findDateChange } from "../../../core/planning/appointmentSelectors";
import { listOriginPlaceIds } from "../../../core/planning/routes";
import { resolveDateRules } from "../../../core/planning/scheduledDays";
import {
  getBerlinDate,
  getBerlinTime,
  toBerlinInstant,
} from "../../../core/time/berlinTime";
import { MINUTE_MS } from "../../../core/time/units";
import type { Appointment, DateChange } from "../../../models/Appointment";
import type { Occurrence } from "../../../models/Occurrence";
import { BikeChangeRow } from "./BikeChangeRow";

const LESSON_MIN = 45;
const POSTPONEMENT_MIN = 30;

interface DateChangeOptionsProps {
  appointment: Appointment;
  occurrence: Occurrence;
  onChange: (changes: Partial<DateChange>) => void;
  onPickTime: () => void;
  onSkip: () => void;
}

export function DateChangeOptions({
  appointment,
  occurrence,
  onChange,
  onPickTime,
  onSkip,
}: DateChangeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { date, destination, origin } = occurrence;
  const originPlaceIds = listOriginPlaceIds(appointment);
  const otherOrigins = useAtomValue(placesAtom).filter(
    ({ id, kind }) =>
      id !== origin.id &&
      id !== destination.id &&
      (kind === "home" || originPlaceIds.includes(id)),
  );
  const isSchool = destination.kind === "school";
  const usualArriveAt = resolveDateRules(
    changeDate(appointment, date, NO_DATE_CHANGE),
    date,
  ).arriveAt;
  const laterOptions = [1, 2]
    .map((count) => {
      const delayMin = count * (isSchool ? LESSON_MIN : POSTPONEMENT_MIN);
      return {
        arriveByMs: toBerlinInstant(date, usualArriveAt) + delayMin * MINUTE_MS,
        description: isSchool
          ? t("dateChange.lessons", { count })
          : t("dateChange.laterBy", { duration: formatDuration(t, delayMin) }),
      };
    })
    .filter(
      ({ arriveByMs }) =>
        getBerlinDate(arriveByMs) === date &&
        arriveByMs !== occurrence.arriveByMs,
    );

  return (
    <RowGroup>
      {laterOptions.map(({ arriveByMs, description }) => (
        <Row
          key={arriveByMs}
          icon="clock-plus-outline"
          label={t("dateChange.arriveAt", { time: getBerlinTime(arriveByMs) })}
          description={description}
          onPress={() => onChange({ arriveAt: getBerlinTime(arriveByMs) })}
        />
      ))}
      <Row
        icon="clock-edit-outline"
        label={t("dateChange.otherTime")}
        onPress={onPickTime}
      />
      <BikeChangeRow
        appointment={appointment}
        occurrence={occurrence}
        onChange={(isByBike) => onChange({ isByBike })}
      />
      {otherOrigins.map(({ id, kind, name }) => (
        <Row
          key={id}
          icon={PLACE_KIND_ICONS[kind]}
          label={t("dateChange.startAt", { place: name })}
          onPress={() => onChange({ originPlaceId: id })}
        />
      ))}
      {/* Once the morning has begun, "Can't go" cancels it, which a child's admins must approve. */}
      {occurrence.status === "planned" && (
        <Row
          icon="alarm-off"
          label={t("dateChange.skip")}
          description={t("dateChange.skipHint")}
          onPress={onSkip}
        />
      )}
      {findDateChange(appointment, date) && (
        <Row
          icon="restore"
          label={t("dateChange.reset")}
          onPress={() => onChange(NO_DATE_CHANGE)}
        />
      )}
    </RowGroup>
  );
}
