import { getAlertId } from "@startklar/api-schema/account";

import type { AccountSnapshot } from "../../models/AccountState";
import type { AppContext, Reconciler } from "../state/Reconciler";
import {
  type FamilyNotification,
  listFamilyNotifications,
} from "./listFamilyNotifications";

function getNotifiedId({
  subjectId,
  version = "",
}: FamilyNotification): string {
  return `${subjectId}:${version}`;
}

/**
 * A push message has a generic text only, which the system shows unless the app is in front. So the
 * app words each event from the snapshot, and replaces the system's alert without a second sound.
 */
export function createFamilyNotificationReconciler({
  dependencies: { clock, notifications, push },
  dispatcher,
  i18n,
}: AppContext): Reconciler {
  let checkedSnapshot: AccountSnapshot | null = null;

  async function showNotification(
    notification: FamilyNotification,
    replacesAlert: boolean,
  ): Promise<void> {
    const { subjectId, title, body, link } = notification;
    await notifications.showNotification({
      id: `family:${subjectId}`,
      channel: "family",
      title,
      body,
      link: link ?? "startklar://family",
      isSilent: replacesAlert,
    });
    if (replacesAlert) {
      await push.removeAlert(getAlertId(subjectId));
    }
    await dispatcher.dispatch({
      type: "familyNotificationShown",
      id: getNotifiedId(notification),
    });
  }

  return async () => {
    const { account } = dispatcher.getState();
    const isNew = (notification: FamilyNotification) =>
      !account.notifiedIds.includes(getNotifiedId(notification));
    // A late push message can add an alert for a known event. A new snapshot follows each message.
    const candidates = listFamilyNotifications(
      i18n.t,
      account,
      clock.getNowMs(),
    ).filter(
      (notification) =>
        account.snapshot !== checkedSnapshot || isNew(notification),
    );
    const alertIds = candidates.length > 0 ? await push.listAlertIds() : [];
    for (const notification of candidates) {
      const hasAlert = alertIds.includes(getAlertId(notification.subjectId));
      if (hasAlert || isNew(notification)) {
        await showNotification(notification, hasAlert);
      }
    }
    checkedSnapshot = account.snapshot;
  };
}
