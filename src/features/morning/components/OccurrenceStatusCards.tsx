import { useAtomValue } from "jotai";
import { Fragment, type ReactElement } from "react";

import { unconfirmedArrivalsAtom } from "../../../atoms/morningAtoms";
import { occurrencesAtom } from "../../../atoms/stateAtoms";
import {
  getRunningOccurrences,
  hasPlan,
} from "../../../core/occurrence/occurrenceSelectors";
import { SharingIndicator } from "../../family/components/SharingIndicator";
import { CancellationBanner } from "./CancellationBanner";
import { ReturnCard } from "./ReturnCard";
import { UnconfirmedArrivalCard } from "./UnconfirmedArrivalCard";

/** On the main screen: the minimised mornings and trips, the cancellations, and the latest unconfirmed arrival. */
export function OccurrenceStatusCards(): ReactElement {
  const occurrences = useAtomValue(occurrencesAtom);
  const unconfirmed = useAtomValue(unconfirmedArrivalsAtom)
    .filter(({ isOutcomeAcknowledged }) => !isOutcomeAcknowledged)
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
