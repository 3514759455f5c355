import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { requestPermission } from "../../../core/readiness/permissionService";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import type { PermissionStatuses } from "../../../models/DeviceStatus";
import {
  listMissingKinds,
  PERMISSION_STEP_ORDER,
  PERMISSION_STEPS,
  type PermissionStep,
} from "../permissionSteps";
import { OnboardingPage } from "./OnboardingPage";

/** Google Play expects a way to decline a disclosure; Apple allows only one button before a prompt. */
const OFFERS_DECLINING = Platform.OS !== "ios";

interface PermissionPageProps {
  step: PermissionStep;
  statuses: PermissionStatuses;
  onSkip: () => void;
  onBack: () => void;
}

/** Says what a permission is for before the system asks, and after a refusal what happens without it. */
export function PermissionPage({
  step,
  statuses,
  onSkip,
  onBack,
}: PermissionPageProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runAction, isRunning } = useAsyncAction();
  const [hasAnswered, setHasAnswered] = useState(false);
  const { icon, sideIcons, kinds, settingsPage } = PERMISSION_STEPS[step];
  const missingKinds = listMissingKinds(step, statuses);
  const isBlocked = missingKinds.every((kind) => statuses[kind] === "blocked");
  const isRefused = !isRunning && (hasAnswered || isBlocked);

  async function requestMissingKinds(): Promise<void> {
    setHasAnswered(true);
    for (const kind of kinds) {
      // Each answer can make a later prompt needless.
      const currentStatuses =
        runtime.dispatcher.getState().device.permissions ?? statuses;
      if (listMissingKinds(step, currentStatuses).includes(kind)) {
        await requestPermission(runtime, kind);
      }
    }
  }

  function openSettings(): Promise<void> {
    return runtime.dependencies.systemSettings.openPage(
      missingKinds[0] === "fullScreenAlarms"
        ? "fullScreenAlarms"
        : settingsPage,
    );
  }

  const requestButtons = (
    <>
      <Button
        label={t("common.continue")}
        isLoading={isRunning}
        onPress={() => runAction(requestMissingKinds)}
      />
      {OFFERS_DECLINING && (
        <Button
          variant="text"
          size="compact"
          label={t("onboarding.notNow")}
          onPress={() => setHasAnswered(true)}
        />
      )}
    </>
  );
  const refusalButtons = (
    <>
      <Button label={t("onboarding.continueWithout")} onPress={onSkip} />
      <Button
        variant="text"
        size="compact"
        label={t(isBlocked ? "common.openSettings" : "onboarding.askAgain")}
        onPress={() =>
          runAction(isBlocked ? openSettings : requestMissingKinds)
        }
      />
    </>
  );

  return (
    <OnboardingPage
      pageNumber={PERMISSION_STEP_ORDER.indexOf(step) + 2}
      onBack={onBack}
      footer={isRefused ? refusalButtons : requestButtons}
    >
      {isRefused ? (
        <EmptyState
          icon={icon}
          title={t(`onboarding.${step}.refusedTitle`)}
          message={t(`onboarding.${step}.fallback`)}
        >
          <Banner icon="cog-outline" message={t("onboarding.changeLater")} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={icon}
          sideIcons={sideIcons}
          title={t(`onboarding.${step}.title`)}
          message={t(`onboarding.${step}.message`)}
        >
          <Banner
            icon="information-outline"
            message={t(`onboarding.${step}.note`)}
          />
        </EmptyState>
      )}
    </OnboardingPage>
  );
}
