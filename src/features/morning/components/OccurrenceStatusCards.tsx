import { useAtomValue } from "jotai";
import { Fragment, type ReactElement } from "react";

import { occurrencesAtom } from "../../../atoms/stateAtoms";
import {
  getRunningOccurrences,
  hasPlan,
  isArrivalUnconfirmed,
} from "../../../core/occurrence/occurrenceSelectors";
import { SharingIndicator } from "../../family/components/SharingIndicator";
import { CancellationBanner } from "./CancellationBanner";
import { ReturnCard } from "./ReturnCard";
import { UnconfirmedArrivalCard } from "./UnconfirmedArrivalCard";

/** On the main screen: the minimised mornings and trips, the cancellations, and the latest unconfirmed arrival. */
export function OccurrenceStatusCards(): ReactElement {
  const occurrences = useAtomValue(occurrencesAtom);
  const unconfirmed = occurrences
    .filter(
      (occurrence) =>
        isArrivalUnconfirmed(occurrence) && !occurrence.isOutcomeAcknowledged,
    )
    .at(-1);
  return (
    <>
      {getRunningOccurrences(occurrences).map((occurrence) => (
        <Fragment key={occurrence.id}>
          <ReturnCard occurrence={occurrence} />
          <SharingIndicator occurrence={occurrence} />
        </Fragment>
      ))}
      {occurrences
        .filter(hasPlan)
        .filter(({ status }) => status === "cancelled")
        .map((occurrence) => (
          <CancellationBanner key={occurrence.id} occurrence={occurrence} />
        ))}
      {unconfirmed && <UnconfirmedArrivalCard occurrence={unconfirmed} />}
    </>
  );
}
