import type { AppContext, Reconciler } from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import { findAppointment } from "./appointmentSelectors";
import { groupNotices } from "./planNotices";
import { formatNotices, getPlanLink } from "./planTexts";

/** Shows one notification for each appointment whose plans have moved. */
export function createNoticeReconciler({
  dependencies,
  dispatcher,
  i18n,
}: AppContext): Reconciler {
  return async () => {
    const { appointments, planning } = dispatcher.getState();
    for (const notices of groupNotices(
      planning.notices.filter(({ isNotified }) => !isNotified),
    )) {
      const [{ appointmentId, occurrenceId }] = notices;
      const title = findAppointment(appointments, appointmentId)?.title ?? "";
      await dependencies.notifications.showNotification({
        id: `planNotice/${appointmentId}`,
        channel: "notice",
        link: getPlanLink(occurrenceId),
        ...formatNotices(
          i18n.t,
          notices,
          title,
          getBerlinDate(dependencies.clock.getNowMs()),
        ),
      });
      await dispatcher.dispatch({ type: "planNoticesNotified", notices });
    }
  };
}
