import type { Member } from "@startklar/api-schema/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { createPushGateway } from "../../../core/account/PushGateway";
import { useAccountAction } from "../../account/hooks/useAccountAction";

export const NUDGE_ICONS = {
  goNow: "run-fast",
  allOk: "hand-wave-outline",
} as const;

interface NudgeButtonsProps {
  member: Member;
}

export function NudgeButtons({ member }: NudgeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runQueuedAction, isRunning } = useAccountAction();

  function sendNudge(kind: keyof typeof NUDGE_ICONS): void {
    runtime.dependencies.haptics.playFeedback("selection");
    void runQueuedAction(
      () => createPushGateway(runtime).sendMessage(member.id, { kind }),
      t("family.sentTo", { name: member.displayName }),
    );
  }

  return (
    <ButtonRow
      isDisabled={isRunning}
      buttons={(["goNow", "allOk"] as const).map((kind) => ({
        label: t(`nudge.${kind}`),
        icon: NUDGE_ICONS[kind],
        variant: "tonal",
        onPress: () => sendNudge(kind),
      }))}
    />
  );
}
