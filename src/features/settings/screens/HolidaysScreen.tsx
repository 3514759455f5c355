import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom, placesAtom } from "../../../atoms/stateAtoms";
import { EmptyState } from "../../../components/EmptyState";
import { Footnote } from "../../../components/Footnote";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import { formatWeekdays } from "../../../core/i18n/format";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Appointment } from "../../../models/Appointment";
import type { Place } from "../../../models/Place";
import { HolidayRegionFields } from "../../places/components/HolidayRegionFields";

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchEvent = useDispatchEvent();
  const homes = useAtomValue(placesAtom).filter(({ kind }) => kind === "home");
  const recurringAppointments = useAtomValue(appointmentsAtom).filter(
    ({ oneOffDate }) => oneOffDate === null,
  );

  function renderHome(home: Place): ReactElement {
    return (
      <Fragment key={home.id}>
        <SectionLabel>{home.name}</SectionLabel>
        <HolidayRegionFields
          value={home}
          onChange={(region) =>
            dispatchEvent({ type: "placeSaved", place: { ...home, ...region } })
          }
        />
      </Fragment>
    );
  }

  function renderAppointment(appointment: Appointment): ReactElement {
    return (
      <SwitchRow
        key={appointment.id}
        label={appointment.title}
        description={formatWeekdays(t, appointment.weekdays)}
        value={appointment.skipSchoolHolidays}
        onChange={(skipSchoolHolidays) =>
          dispatchEvent({
            type: "appointmentSaved",
            appointment: { ...appointment, skipSchoolHolidays },
          })
        }
      />
    );
  }

  if (homes.length === 0) {
    return (
      <Screen title={t("settings.holidays.title")}>
        <EmptyState
          icon="beach"
          title={t("settings.holidays.empty.title")}
          message={t("settings.holidays.empty.message")}
          action={{
            label: t("settings.holidays.empty.action"),
            onPress: () => navigation.navigate("PlaceEditor", { kind: "home" }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t("settings.holidays.title")}>
      {homes.map(renderHome)}
      <Footnote icon="bell-sleep-outline">
        {t("settings.holidays.hint")}
      </Footnote>
      {recurringAppointments.length > 0 && (
        <>
          <SectionLabel>{t("settings.holidays.school")}</SectionLabel>
          <RowGroup>{recurringAppointments.map(renderAppointment)}</RowGroup>
        </>
      )}
    </Screen>
  );
}
