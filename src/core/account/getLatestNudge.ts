import type { i18n as I18n } from "i18next";

import type { AccountState } from "../../models/AccountState";
import type { WidgetSnapshot } from "../../models/WidgetSnapshot";
import { getReceivedNudges } from "./accountSelectors";

/** The nudge that the watch shows. */
export function getLatestNudge(
  account: AccountState,
  i18n: I18n,
  nowMs: number,
): WidgetSnapshot["nudge"] {
  const nudge = getReceivedNudges(account, nowMs).at(-1);
  return nudge
    ? {
        id: nudge.id,
        text: i18n.t(`nudge.received.${nudge.kind}`, {
          name: nudge.senderName,
        }),
        expiresAtMs: nudge.expiresAtMs,
      }
    : null;
}
