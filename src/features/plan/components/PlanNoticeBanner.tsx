import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { appointmentsAtom } from "../../../atoms/stateAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { findAppointment } from "../../../core/planning/appointmentSelectors";
import { formatNotices } from "../../../core/planning/planTexts";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { PlanNotice } from "../../../models/PlanningState";

interface PlanNoticeBannerProps {
  /** Of one appointment. */
  notices: [PlanNotice, ...PlanNotice[]];
}

export function PlanNoticeBanner({
  notices,
}: PlanNoticeBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatchEvent = useDispatchEvent();
  const today = useAtomValue(todayAtom);
  const [{ appointmentId }] = notices;
  const appointment = findAppointment(
    useAtomValue(appointmentsAtom),
    appointmentId,
  );
  const { title, body } = formatNotices(
    t,
    notices,
    appointment?.title ?? "",
    today,
  );
  return (
    <Banner
      tone="warning"
      icon="update"
      title={title}
      message={body}
      onDismiss={() =>
        dispatchEvent({ type: "planNoticesDismissed", appointmentId })
      }
    />
  );
}
