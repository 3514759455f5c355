import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { lostAlarmAtMsAtom } from "../../../atoms/readinessAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatRelativeDate } from "../../../core/i18n/format";
import { getBerlinDate, getBerlinTime } from "../../../core/time/berlinTime";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";

export function LostAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchEvent = useDispatchEvent();
  const lostAlarmAtMs = useAtomValue(lostAlarmAtMsAtom);
  const today = useAtomValue(todayAtom);

  if (lostAlarmAtMs === null) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="alarm-off"
      title={t("readiness.lostTitle")}
      message={t("readiness.lostMessage", {
        date: formatRelativeDate(t, getBerlinDate(lostAlarmAtMs), today),
        time: getBerlinTime(lostAlarmAtMs),
      })}
      action={{
        label: t("readiness.lostAction"),
        onPress: () => navigation.navigate("Readiness"),
      }}
      onDismiss={() => dispatchEvent({ type: "lostAlarmsSeen" })}
    />
  );
}
