import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import {
  nextOccurrencesAtom,
  upcomingNoticesAtom,
} from "../../../atoms/planningAtoms";
import { NoLiveDataBanner } from "../../../components/NoLiveDataBanner";
import { groupNotices } from "../../../core/planning/planNotices";
import { TimeZoneBanner } from "../../morning/components/TimeZoneBanner";
import { PlanNoticeBanner } from "../../plan/components/PlanNoticeBanner";
import { PlanProblemBanner } from "../../plan/components/PlanProblemBanner";
import { SilenceBanners } from "./SilenceBanners";

/** Everything that departs from the usual, the most serious first. */
export function PlanBanners(): ReactElement {
  const notices = useAtomValue(upcomingNoticesAtom);
  const nextOccurrences = [...useAtomValue(nextOccurrencesAtom).values()];
  const unplannedOccurrences = nextOccurrences.filter(
    ({ plan, silence }) => !plan && !silence,
  );
  return (
    <>
      {unplannedOccurrences.map((occurrence) => (
        <PlanProblemBanner key={occurrence.id} occurrence={occurrence} />
      ))}
      {/* It promises an alarm, so it needs a plan. */}
      {unplannedOccurrences.length < nextOccurrences.length && (
        <NoLiveDataBanner />
      )}
      {groupNotices(notices).map((group) => (
        <PlanNoticeBanner key={group[0].appointmentId} notices={group} />
      ))}
      <SilenceBanners />
      <TimeZoneBanner />
    </>
  );
}
