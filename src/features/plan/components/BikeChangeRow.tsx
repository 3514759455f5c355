import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";
import { formatDuration } from "../../../core/i18n/format";
import { findRoute, getBikeRoute } from "../../../core/planning/routes";
import { resolveDateRules } from "../../../core/planning/scheduledDays";
import type { Appointment } from "../../../models/Appointment";
import type { Occurrence } from "../../../models/Occurrence";

interface BikeChangeRowProps {
  appointment: Appointment;
  occurrence: Occurrence;
  onChange: (isByBike: boolean) => void;
}

/** Switches one date to the bike, or away from it. */
export function BikeChangeRow({
  appointment,
  occurrence: { date, destination, origin },
  onChange,
}: BikeChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const mode = findRoute(appointment, origin.id)?.mode;

  if (mode === "bike" || resolveDateRules(appointment, date).isByBike) {
    return (
      <Row
        icon={mode === "walk" ? "walk" : "bus"}
        label={t("dateChange.withoutBike")}
        description={t(
          `editor.travel.summary.${!mode || mode === "bike" ? "transit" : mode}`,
        )}
        onPress={() => onChange(false)}
      />
    );
  }
  const { durationMin } = getBikeRoute(appointment, origin, destination);
  return (
    <Row
      icon="bike"
      label={t("dateChange.byBike")}
      description={formatDuration(t, durationMin)}
      onPress={() => onChange(true)}
    />
  );
}
