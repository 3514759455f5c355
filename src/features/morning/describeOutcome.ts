import type { TFunction } from "i18next";

import type { IconName } from "../../components/Icon";
import { PLACE_KIND_ICONS } from "../../components/icons";
import { getBerlinTime } from "../../core/time/berlinTime";
import type { Occurrence } from "../../models/Occurrence";

export function describeOutcome(
  t: TFunction,
  { arriveByMs, arrivedAtMs, destination, status, title }: Occurrence,
): { icon: IconName; title: string; message: string } {
  if (arrivedAtMs !== null) {
    const message = t("outcome.arrivedAt", {
      title,
      time: getBerlinTime(arrivedAtMs),
    });
    return arrivedAtMs <= arriveByMs
      ? { icon: "flag-checkered", title: t("outcome.onTime"), message }
      : {
          icon: PLACE_KIND_ICONS[destination.kind],
          title: t("outcome.late"),
          message: `${message}\n${t("outcome.lateMessage")}`,
        };
  }
  return status === "cancelled"
    ? {
        icon: "thumb-up",
        title: t("outcome.cancelled"),
        message: t("outcome.cancelledMessage", { title }),
      }
    : {
        icon: "alarm-off",
        title: t("outcome.missed"),
        message: t("outcome.missedMessage", { title }),
      };
}
