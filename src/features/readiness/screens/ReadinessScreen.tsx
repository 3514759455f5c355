import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import {
  announcesReadinessAtom,
  lostAlarmAtMsAtom,
  readinessResultsAtom,
} from "../../../atoms/readinessAtoms";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { SwitchRow } from "../../../components/SwitchRow";
import {
  findRingingProblem,
  READINESS_CHECKS,
} from "../../../core/readiness/checkAlarmReadiness";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { PlatformTip } from "../components/PlatformTip";
import { ProblemBanner } from "../components/ProblemBanner";
import { ReadyRow } from "../components/ReadyRow";
import { READINESS_ICONS } from "../readinessIcons";

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { buffer } = useAppTheme();
  const dispatchEvent = useDispatchEvent();
  const showMessage = useShowMessage();
  const results = useAtomValue(readinessResultsAtom);
  const announcesReadiness = useAtomValue(announcesReadinessAtom);
  const hasLostAlarm = useAtomValue(lostAlarmAtMsAtom) !== null;
  const failedChecks = READINESS_CHECKS.filter(
    (check) => results[check] === "failed",
  );
  const passedChecks = READINESS_CHECKS.filter(
    (check) => results[check] === "passed",
  );

  async function handleTestPress(): Promise<void> {
    if (await dispatchEvent({ type: "testAlarmRequested" })) {
      showMessage({ text: t("readiness.testStarted") });
    }
  }

  return (
    <Screen
      title={t("readiness.title")}
      footer={
        <Button
          icon="alarm"
          label={t("readiness.test")}
          onPress={handleTestPress}
        />
      }
    >
      {hasLostAlarm && <PlatformTip />}
      {findRingingProblem(results) === null && <ReadyRow />}
      {failedChecks.length > 0 && (
        <SectionLabel>{t("readiness.toFix")}</SectionLabel>
      )}
      {failedChecks.map((check) => (
        <ProblemBanner key={check} check={check} />
      ))}
      <SectionLabel>{t("readiness.passed")}</SectionLabel>
      <RowGroup>
        {passedChecks.map((check) => (
          <Row
            key={check}
            icon={READINESS_ICONS[check]}
            label={t(`readiness.checks.${check}.ok`)}
            trailing={<Icon name="check-circle" color={buffer.relaxed.color} />}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="weather-night"
          label={t("readiness.announce")}
          description={t("readiness.announceDescription")}
          value={announcesReadiness}
          onChange={(isEnabled) =>
            dispatchEvent({ type: "readinessAnnouncementToggled", isEnabled })
          }
        />
      </RowGroup>
      {!hasLostAlarm && <PlatformTip />}
    </Screen>
  );
}
