import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import type { IconName } from "./Icon";

interface ErrorStateProps {
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
  title?: string;
  icon?: IconName;
}

export function ErrorState({
  message,
  onRetry,
  title,
  icon = "alert-circle-outline",
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t("common.errorTitle")}
      message={message}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
