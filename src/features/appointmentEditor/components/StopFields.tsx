import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RadioList } from "../../../components/RadioList";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { Skeleton } from "../../../components/Skeleton";
import { formatDuration } from "../../../core/i18n/format";
import { chooseStop } from "../../../core/planning/chooseRoute";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useBackPress } from "../../../hooks/useBackPress";
import type { TransitRoute } from "../../../models/Route";
import { listOfferedStops } from "../transitRoutes";

interface StopFieldsProps {
  end: "origin" | "destination";
  placeId: string;
  stops: TransitRoute["originStops"];
  onChange: (stops: TransitRoute["originStops"]) => void;
}

/** The stop at one end of the ride, and the walk between it and its place. */
export function StopFields({
  end,
  placeId,
  stops,
  onChange,
}: StopFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  useBackPress(isChoosing, () => setIsChoosing(false));
  const nearby = useAsyncValue(listOfferedStops, isChoosing ? placeId : null);
  const [chosenStop] = stops;
  // The route's own stops may carry walk times that the user has corrected.
  const offeredStops = [
    ...stops,
    ...(nearby.value ?? []).filter((stop) =>
      stops.every(({ id }) => id !== stop.id),
    ),
  ];

  function selectStop(stopId: string): void {
    onChange(
      chooseStop(
        stops,
        offeredStops.find(({ id }) => id === stopId) ?? chosenStop,
      ),
    );
    setIsChoosing(false);
  }

  if (nearby.isLoading) {
    return <Skeleton heights={[128]} />;
  }
  if (isChoosing) {
    return (
      <>
        <SectionLabel>{t(`editor.travel.${end}.stop`)}</SectionLabel>
        <RadioList
          label={t(`editor.travel.${end}.stop`)}
          options={offeredStops.map(({ id, name, walkMin }) => ({
            value: id,
            label: name,
            description: t("editor.travel.walk", {
              duration: formatDuration(t, walkMin),
            }),
          }))}
          value={chosenStop.id}
          onChange={selectStop}
        />
        {!nearby.value && (
          <Banner
            icon="cloud-off-outline"
            message={t("editor.travel.stopsUnreachable")}
            action={{ label: t("common.retry"), onPress: nearby.reload }}
          />
        )}
      </>
    );
  }
  return (
    <RowGroup>
      <Row
        label={t(`editor.travel.${end}.stop`)}
        value={chosenStop.name}
        onPress={() => setIsChoosing(true)}
      />
      <MinuteStepper
        label={t(`editor.travel.${end}.walk`)}
        valueMin={chosenStop.walkMin}
        onChange={(walkMin) =>
          onChange(chooseStop(stops, { ...chosenStop, walkMin }))
        }
      />
    </RowGroup>
  );
}
