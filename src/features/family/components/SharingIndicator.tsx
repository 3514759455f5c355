import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { getShareRecipients } from "../../../core/account/accountSelectors";
import { formatNames } from "../../../core/account/familyTexts";
import { isFinished } from "../../../core/occurrence/occurrenceSelectors";
import { findAppointment } from "../../../core/planning/appointmentSelectors";
import type { Occurrence } from "../../../models/Occurrence";
import { NudgeBanner } from "./NudgeBanner";
import { UnsentRequestBanner } from "./UnsentRequestBanner";

interface SharingIndicatorProps {
  occurrence: Occurrence;
}

/** Tells the sharer who sees this occurrence, and shows a received nudge and an unsent request. */
export function SharingIndicator({
  occurrence,
}: SharingIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const appointment = findAppointment(
    useAtomValue(appointmentsAtom),
    occurrence.appointmentId,
  );
  const recipients =
    appointment && !isFinished(occurrence)
      ? getShareRecipients(account, appointment, nowMs)
      : [];
  const names = formatNames(
    t,
    recipients.map(({ displayName }) => displayName),
  );

  return (
    <>
      {appointment && recipients.length > 0 && (
        <Banner
          icon="eye-outline"
          message={t(`sharing.indicator.${appointment.shareMode}`, {
            names,
            count: recipients.length,
          })}
        />
      )}
      <NudgeBanner />
      <UnsentRequestBanner occurrenceId={occurrence.id} />
    </>
  );
}
