import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { getEstimatedArrivalMs } from "../../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { ArrivalQuestion } from "../../morning/components/ArrivalQuestion";
import { useOccurrenceDispatch } from "../../morning/hooks/useOccurrenceDispatch";

interface ArrivalButtonProps {
  occurrence: OccurrenceWithPlan;
  /** Whether it is the screen's main action. */
  isMain?: boolean;
}

export function ArrivalButton({
  occurrence,
  isMain,
}: ArrivalButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime().dependencies;
  const dispatch = useOccurrenceDispatch(occurrence.id);
  const [isQuestionVisible, setIsQuestionVisible] = useState(false);
  const { arriveByMs } = occurrence;

  function confirmArrival(): void {
    // Someone who should have been on time may only be late in saying so.
    if (
      clock.getNowMs() > arriveByMs &&
      getEstimatedArrivalMs(occurrence) <= arriveByMs
    ) {
      setIsQuestionVisible(true);
    } else {
      void dispatch({ type: "arrivalConfirmed" });
    }
  }

  return (
    <>
      <Button
        variant={isMain ? "primary" : "surface"}
        icon="flag-checkered"
        label={t("trip.confirmArrival")}
        onPress={confirmArrival}
      />
      <Sheet
        isVisible={isQuestionVisible}
        title={t("outcome.question.title")}
        onClose={() => setIsQuestionVisible(false)}
      >
        <ArrivalQuestion occurrence={occurrence} isInSheet />
      </Sheet>
    </>
  );
}
