import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { lostAlarmAtMsAtom } from "../../../atoms/readinessAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { formatRelativeDate } from "../../../core/i18n/format";
import type { Runtime } from "../../../core/state/createRuntime";
import { getBerlinDate, getBerlinTime } from "../../../core/time/berlinTime";
import { useAsyncValue } from "../../../hooks/useAsyncValue";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";

/** The native event log may still hold the proof that the alarm rang, so it is read first. */
async function confirmLostAlarm(
  runtime: Runtime,
  startAtMs: number,
): Promise<number> {
  await runtime.synchronize("update");
  return startAtMs;
}

export function LostAlarmBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchEvent = useDispatchEvent();
  const lostAlarmAtMs = useAtomValue(lostAlarmAtMsAtom);
  const confirmedAtMs = useAsyncValue(confirmLostAlarm, lostAlarmAtMs).value;
  const today = useAtomValue(todayAtom);

  if (lostAlarmAtMs !== confirmedAtMs) {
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
