import type { TFunction } from "i18next";

import { formatDuration, formatLine } from "../../core/i18n/format";
import type { LiveBuffer } from "../../core/occurrence/getLiveBuffer";
import { getBerlinTime } from "../../core/time/berlinTime";
import type { Plan } from "../../models/Plan";

function describeNextConnection(t: TFunction, lateMin: number | null): string {
  if (lateMin === null) {
    return t("morning.slack.noNext");
  }
  return lateMin > 0
    ? t("morning.slack.nextLate", { duration: formatDuration(t, lateMin) })
    : t("morning.slack.nextOnTime");
}

/** "Noch 2 Min. Luft für Bus 62. Mit der nächsten Fahrt kommst du 13 Min. zu spät." Null without a ride. */
export function describeSlack(
  t: TFunction,
  { connection }: Plan,
  { departureSlackMin, isRideGone, nextConnectionLateMin }: LiveBuffer,
): string | null {
  if (departureSlackMin === null) {
    return null;
  }
  const values = {
    line: formatLine(t, connection.legs[0]),
    time: getBerlinTime(connection.departureAtMs),
    duration: formatDuration(t, departureSlackMin),
  };
  const nextText = describeNextConnection(t, nextConnectionLateMin);
  if (isRideGone) {
    const goneText = t("morning.slack.gone", values);
    // The alarm screen already says that no later connection is known.
    return `${goneText} ${nextConnectionLateMin === null ? t("morning.slack.askForLift") : nextText}`;
  }
  const key =
    departureSlackMin > 0 ? "left" : departureSlackMin === 0 ? "none" : "lost";
  return `${t(`morning.slack.${key}`, values)} ${nextText}`;
}
