import type { i18n as I18n } from "i18next";

import type { AppState } from "../../models/AppState";
import type { ScheduledNotification } from "../platform/alarmInterfaces";

export function buildAccountNotifications(
  _state: AppState,
  _i18n: I18n,
  _nowMs: number,
): ScheduledNotification[] {
  return [];
}
