import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { todayAtom } from "../../../atoms/timeAtoms";
import { AppText } from "../../../components/AppText";
import { LineBadge } from "../../../components/LineBadge";
import {
  formatBufferMinutes,
  formatRelativeDate,
} from "../../../core/i18n/format";
import { isSelfPaced } from "../../../core/planning/connections";
import {
  buildPlan,
  getBufferMin,
  getWakeLeadMin,
} from "../../../core/planning/planFormulas";
import type { AppointmentPreview } from "../../../core/planning/previewAppointment";
import { getBerlinTime } from "../../../core/time/berlinTime";
import { useLiveRegionFallback } from "../../../hooks/useLiveRegionFallback";
import type { Appointment } from "../../../models/Appointment";

interface PreviewTimesProps {
  draft: Appointment;
  preview: Extract<AppointmentPreview, { plan: unknown }>;
}

function LabelledTime({
  label,
  timeMs,
}: {
  label: string;
  timeMs: number;
}): ReactElement {
  return (
    <AppText variant="caption">
      {`${label} `}
      <AppText variant="bodyBold" isTabular>
        {getBerlinTime(timeMs)}
      </AppText>
    </AppText>
  );
}

export function PreviewTimes({
  draft,
  preview: { plan, date, arriveByMs },
}: PreviewTimesProps): ReactElement {
  const { t } = useTranslation();
  const today = useAtomValue(todayAtom);
  const { wakeAtMs, leaveAtMs, arriveEstimateMs } = buildPlan(
    plan.connection,
    plan,
    getWakeLeadMin(draft),
  );
  const [firstLeg] = plan.connection.legs;
  const details = [
    formatRelativeDate(t, date, today),
    t("editor.preview.arrival", { time: getBerlinTime(arriveEstimateMs) }),
    plan.isConfirmed
      ? formatBufferMinutes(t, getBufferMin(arriveByMs, arriveEstimateMs))
      : t("editor.preview.unconfirmed"),
  ];
  useLiveRegionFallback(
    `${t("appointments.leaveAt")} ${getBerlinTime(leaveAtMs)}`,
  );

  return (
    <View accessible aria-live="polite" style={styles.lines}>
      <View style={styles.times}>
        <LabelledTime
          label={t(`editor.wake.${draft.wakeMode}.label`)}
          timeMs={wakeAtMs}
        />
        <LabelledTime label={t("editor.preview.leave")} timeMs={leaveAtMs} />
        <View style={styles.ride}>
          <LineBadge line={firstLeg} />
          {!isSelfPaced(firstLeg) && (
            <AppText variant="bodyBold" isTabular>
              {getBerlinTime(firstLeg.departureAtMs)}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="caption" isMuted isCentered>
        {details.join(" · ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { justifyContent: "center", gap: 2, minHeight: 44 },
  times: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
    rowGap: 2,
    // Keeps the three times on one line at 320 dp.
    marginHorizontal: -spacing.sm,
  },
  ride: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
  },
});
