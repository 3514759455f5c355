import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Banner } from "../../../components/Banner";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

/** Names what can silence an alarm without any check detecting it. */
export function PlatformTip(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useRuntime().dependencies;
  const { runAction } = useAsyncAction();
  return (
    <Banner
      icon="lightbulb-on-outline"
      title={t("readiness.tipsTitle")}
      message={t(
        Platform.OS === "ios" ? "readiness.iosTip" : "readiness.androidTip",
      )}
      action={{
        label: t("common.openSettings"),
        onPress: () => runAction(() => systemSettings.openPage("battery")),
      }}
    />
  );
}
