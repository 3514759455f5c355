import {
  type CantGoRequest,
  getOccurrenceDate,
} from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { accountAtom } from "../../../atoms/accountAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { getPendingCantGoRequests } from "../../../core/account/accountSelectors";
import { countDaysBetween } from "../../../core/time/calendar";
import { CantGoRequestCard } from "./CantGoRequestCard";

/** Today's requests come first. Answering needs no keys, so any signed-in phone of an admin can. */
export function CantGoRequestList(): ReactElement {
  const today = useAtomValue(todayAtom);
  const countDaysApart = ({ occurrenceId }: CantGoRequest) =>
    Math.abs(countDaysBetween(today, getOccurrenceDate(occurrenceId)));
  const requests = getPendingCantGoRequests(useAtomValue(accountAtom)).sort(
    (first, second) => countDaysApart(first) - countDaysApart(second),
  );
  return (
    <>
      {requests.map((request) => (
        <CantGoRequestCard key={request.id} request={request} />
      ))}
    </>
  );
}
