import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isPlanLockedAtom } from "../atoms/planLockAtom";
import { Banner } from "./Banner";

interface PlanLockProps {
  /** Controls that can move or silence an alarm. */
  children: ReactNode;
  /** Where the screen explains the lock elsewhere. */
  hidesExplanation?: boolean;
}

/** Replaces its children with an explanation while a child's morning runs. */
export function PlanLock({
  children,
  hidesExplanation,
}: PlanLockProps): ReactNode {
  const { t } = useTranslation();
  if (!useAtomValue(isPlanLockedAtom)) {
    return children;
  }
  return hidesExplanation ? null : (
    <Banner icon="lock-clock" message={t("editor.locked")} />
  );
}
