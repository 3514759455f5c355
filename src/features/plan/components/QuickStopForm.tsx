import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { placesAtom } from "../../../atoms/stateAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { MinuteStepper } from "../../../components/MinuteStepper";
import { RadioList } from "../../../components/RadioList";
import { RowGroup } from "../../../components/RowGroup";
import { SectionLabel } from "../../../components/SectionLabel";
import { formatBufferMinutes, formatDuration } from "../../../core/i18n/format";
import { findPlace } from "../../../core/places/placeSelectors";
import { isSelfPaced } from "../../../core/planning/connections";
import {
  checkQuickStop,
  type QuickStopAnswer,
} from "../../../core/planning/quickStop";
import { getBerlinTime } from "../../../core/time/berlinTime";
import { useLiveRegionFallback } from "../../../hooks/useLiveRegionFallback";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { toPlaceOption } from "../../places/toPlaceOption";

const DEFAULT_DURATION_MIN = 5;
const MAX_DURATION_MIN = 60;
const WAY_ICONS = {
  beforeRide: "bus-stop",
  afterRide: "flag-checkered",
} as const;

interface QuickStopFormProps {
  occurrence: OccurrenceWithPlan;
}

function describeAnswer(
  t: TFunction,
  { fits, remainingBufferMin, leaveAtMs }: QuickStopAnswer,
  nowMs: number,
): { title: string; detail: string } {
  const time = leaveAtMs === null ? null : getBerlinTime(leaveAtMs);
  if (fits) {
    return time === null
      ? {
          title: t("quickStop.fits"),
          detail: t("quickStop.remaining", {
            buffer: formatBufferMinutes(t, remainingBufferMin),
          }),
        }
      : {
          title: t("quickStop.fitsEarlier", { time }),
          detail: t("quickStop.sameRide"),
        };
  }
  if (leaveAtMs === null) {
    return {
      title: t("quickStop.missing", {
        duration: formatDuration(t, -remainingBufferMin),
      }),
      detail: "",
    };
  }
  return {
    title: t("quickStop.doesNotFit"),
    detail: t(
      leaveAtMs < nowMs ? "quickStop.tooLate" : "quickStop.onlyEarlier",
      { time },
    ),
  };
}

export function QuickStopForm({
  occurrence,
}: QuickStopFormProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const places = useAtomValue(placesAtom).filter(
    ({ id }) => id !== occurrence.origin.id && id !== occurrence.destination.id,
  );
  const ways = isSelfPaced(occurrence.plan.connection.legs[0])
    ? (["afterRide"] as const)
    : (["beforeRide", "afterRide"] as const);
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const [selection, setSelection] = useState<string>(ways[0]);

  const location =
    findPlace(places, selection) ??
    ways.find((way) => way === selection) ??
    ways[0];
  const answer = checkQuickStop(occurrence, { durationMin, location }, nowMs);
  const { title, detail } = describeAnswer(t, answer, nowMs);
  // The banner announces only its error tone.
  useLiveRegionFallback(answer.fits ? title : undefined);
  const detour =
    answer.detourMin > 0
      ? t("quickStop.detour", { duration: formatDuration(t, answer.detourMin) })
      : "";

  return (
    <>
      <Banner
        tone={answer.fits ? "success" : "error"}
        icon={answer.fits ? "check-circle" : "close-circle"}
        title={title}
        message={`${detail} ${detour}`.trim()}
      />
      <RowGroup>
        <MinuteStepper
          label={t("quickStop.duration")}
          valueMin={durationMin}
          onChange={setDurationMin}
          minimumMin={1}
          maximumMin={MAX_DURATION_MIN}
        />
      </RowGroup>
      <SectionLabel>{t("quickStop.location")}</SectionLabel>
      <RadioList<string>
        label={t("quickStop.location")}
        options={[
          ...ways.map((way) => ({
            value: way,
            label: t(`quickStop.${way}`),
            icon: WAY_ICONS[way],
          })),
          ...places.map(toPlaceOption),
        ]}
        value={selection}
        onChange={setSelection}
      />
    </>
  );
}
