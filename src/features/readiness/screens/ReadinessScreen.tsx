import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useAppTheme } from "../../../app/theme";
import {
  announcesReadinessAtom,
  readinessResultsAtom,
} from "../../../atoms/readinessAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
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
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { ProblemBanner } from "../components/ProblemBanner";
import { ReadyRow } from "../components/ReadyRow";
import { READINESS_ICONS } from "../readinessIcons";

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { buffer } = useAppTheme();
  const { systemSettings } = useRuntime().dependencies;
  const dispatchEvent = useDispatchEvent();
  const showMessage = useShowMessage();
  const { runAction } = useAsyncAction();
  const results = useAtomValue(readinessResultsAtom);
  const announcesReadiness = useAtomValue(announcesReadinessAtom);
  const failedChecks = READINESS_CHECKS.filter(
    (check) => results[check] === "failed",
  );
  const passedChecks = READINESS_CHECKS.filter(
    (check) => results[check] === "passed",
  );
  const isIos = Platform.OS === "ios";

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
      {findRingingProblem(results) === null && <ReadyRow />}
      {failedChecks.length > 0 && (
        <SectionLabel>{t("readiness.toFix")}</SectionLabel>
      )}
      {failedChecks.map((check) => (
        <ProblemBanner key={check} check={check} />
      ))}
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
      <Banner
        icon="lightbulb-on-outline"
        title={t("readiness.tipsTitle")}
        message={t(isIos ? "readiness.iosTip" : "readiness.androidTip")}
        action={{
          label: t("common.openSettings"),
          onPress: () =>
            runAction(() => systemSettings.openPage(isIos ? "app" : "battery")),
        }}
      />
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
    </Screen>
  );
}
