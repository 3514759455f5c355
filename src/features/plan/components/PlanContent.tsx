import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { planNoticesAtom } from "../../../atoms/planningAtoms";
import { Banner } from "../../../components/Banner";
import { NoLiveDataBanner } from "../../../components/NoLiveDataBanner";
import { PlanLock } from "../../../components/PlanLock";
import { RouteMap } from "../../../components/RouteMap";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/Sheet";
import { WeatherHint } from "../../../components/WeatherHint";
import { isBeforeDeparture } from "../../../core/occurrence/occurrenceSelectors";
import { getExpectedConnection } from "../../../core/occurrence/trip/getExpectedConnection";
import { findDateChange } from "../../../core/planning/appointmentSelectors";
import { isSelfPaced } from "../../../core/planning/connections";
import { resolveDateRules } from "../../../core/planning/scheduledDays";
import type { Appointment } from "../../../models/Appointment";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { CantGoBanner } from "../../morning/components/CantGoBanner";
import { TimeZoneBanner } from "../../morning/components/TimeZoneBanner";
import { ConnectionChoice } from "./ConnectionChoice";
import { FallbackRow } from "./FallbackRow";
import { PlanAge } from "./PlanAge";
import { PlanNoticeBanner } from "./PlanNoticeBanner";
import { PlanTimeline } from "./PlanTimeline";
import { PlanWarnings } from "./PlanWarnings";
import { QuickStopForm } from "./QuickStopForm";

/** At the default font size. Below it the map would push the times out of view. */
const MIN_HEIGHT_FOR_MAP_FIRST = 700;

interface PlanContentProps {
  appointment: Appointment;
  occurrence: OccurrenceWithPlan;
}

export function PlanContent({
  appointment,
  occurrence,
}: PlanContentProps): ReactElement {
  const { t } = useTranslation();
  const notice = useAtomValue(planNoticesAtom).find(
    ({ occurrenceId }) => occurrenceId === occurrence.id,
  );
  const [openSheet, setOpenSheet] = useState<
    "connections" | "quickStop" | null
  >(null);
  const { date, destination, origin, plan } = occurrence;
  const { arriveAt, departAt } = resolveDateRules(appointment, date);
  const dateChange = findDateChange(appointment, date);
  const isTripChanged = Boolean(
    dateChange?.arriveAt ?? dateChange?.originPlaceId,
  );
  const hasRide = !isSelfPaced(plan.connection.legs[0]);
  const closeSheet = () => setOpenSheet(null);
  const { height, fontScale } = useWindowDimensions();
  const isMapFirst = height / fontScale >= MIN_HEIGHT_FOR_MAP_FIRST;
  const map = (
    <RouteMap
      connection={getExpectedConnection(occurrence)}
      origin={origin}
      destination={destination}
    />
  );

  return (
    <>
      <CantGoBanner occurrence={occurrence} />
      <TimeZoneBanner />
      <NoLiveDataBanner />
      {notice && <PlanNoticeBanner notices={[notice]} />}
      {isTripChanged && (
        <Banner
          tone="info"
          icon="calendar-edit"
          title={t("plan.changedTitle")}
          message={t("plan.changedMessage", {
            origin: origin.name,
            time: arriveAt,
          })}
        />
      )}
      <PlanWarnings occurrence={occurrence} />
      {isMapFirst && map}
      <PlanTimeline occurrence={occurrence} previousTimes={notice?.previous} />
      {isBeforeDeparture(occurrence) && (
        <RowGroup>
          {hasRide && <FallbackRow occurrence={occurrence} />}
          {hasRide && (
            <Row
              icon="swap-vertical"
              label={t("plan.otherConnection")}
              description={
                departAt === null ? undefined : t("plan.chosenByUser")
              }
              onPress={() => setOpenSheet("connections")}
            />
          )}
          <Row
            icon="baguette"
            label={t("quickStop.title")}
            onPress={() => setOpenSheet("quickStop")}
          />
        </RowGroup>
      )}
      {!isMapFirst && map}
      <WeatherHint occurrence={occurrence} />
      <PlanAge occurrence={occurrence} />
      <Sheet
        isVisible={openSheet === "connections"}
        title={t("plan.otherConnection")}
        onClose={closeSheet}
      >
        <PlanLock>
          <ConnectionChoice
            appointment={appointment}
            occurrence={occurrence}
            onDone={closeSheet}
          />
        </PlanLock>
      </Sheet>
      <Sheet
        isVisible={openSheet === "quickStop"}
        title={t("quickStop.sheetTitle")}
        onClose={closeSheet}
      >
        <QuickStopForm occurrence={occurrence} />
      </Sheet>
    </>
  );
}
