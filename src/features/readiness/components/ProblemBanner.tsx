import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import type { ReadinessCheck } from "../../../core/readiness/checkAlarmReadiness";
import { fixReadinessProblem } from "../../../core/readiness/fixReadinessProblem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { READINESS_ICONS } from "../readinessIcons";

interface ProblemBannerProps {
  check: ReadinessCheck;
}

/** Names a failed check, with the button that fixes it. */
export function ProblemBanner({ check }: ProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runAction } = useAsyncAction();

  const action =
    check === "battery"
      ? undefined
      : {
          label: t(
            check === "planAge" ? "readiness.update" : "readiness.openSetting",
          ),
          onPress: () => runAction(() => fixReadinessProblem(runtime, check)),
        };

  return (
    <Banner
      tone="warning"
      icon={READINESS_ICONS[check]}
      title={t(`readiness.checks.${check}.problem`)}
      message={t(`readiness.checks.${check}.advice`)}
      action={action}
    />
  );
}
