import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { nextAlarmAtom } from "../../../atoms/readinessAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { formatDate, formatDuration } from "../../../core/i18n/format";
import { getBerlinDate, getBerlinTime } from "../../../core/time/berlinTime";
import { DAY_MS, MINUTE_MS } from "../../../core/time/units";

interface ReadyRowProps {
  onPress?: () => void;
}

/** Says that the alarm is ready, and when it rings. */
export function ReadyRow({ onPress }: ReadyRowProps): ReactElement {
  const { t } = useTranslation();
  const { buffer } = useAppTheme();
  const nextAlarm = useAtomValue(nextAlarmAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);

  function describeAlarmTime(startAtMs: number): string {
    return startAtMs - nowMs < DAY_MS
      ? t("readiness.ringsIn", {
          duration: formatDuration(
            t,
            Math.ceil((startAtMs - nowMs) / MINUTE_MS),
          ),
        })
      : t("readiness.ringsAt", {
          date: formatDate(t, getBerlinDate(startAtMs)),
          time: getBerlinTime(startAtMs),
        });
  }

  return (
    <RowGroup>
      <Row
        leading={<Icon name="shield-check" color={buffer.relaxed.color} />}
        label={t(nextAlarm ? "readiness.ready" : "readiness.phoneReady")}
        description={
          nextAlarm
            ? describeAlarmTime(nextAlarm.startAtMs)
            : t("readiness.noAlarm")
        }
        // A chevron would push the description onto a second line.
        hidesChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
