import type { PendingJoin } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { todayAtom } from "../../../atoms/timeAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { CheckboxRow } from "../../../components/CheckboxRow";
import { RowGroup } from "../../../components/RowGroup";
import { mayBeUnder16 } from "../../../core/account/accountSelectors";
import { confirmJoin, revokeInvite } from "../../../core/account/inviteService";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { PromptCard } from "./PromptCard";

interface JoinRequestCardProps {
  join: PendingJoin;
  onDecided?: () => void;
}

export function JoinRequestCard({
  join,
  onDecided,
}: JoinRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const today = useAtomValue(todayAtom);
  const { runAction, isRunning } = useAccountAction();
  const [isMarkedAsChild, setIsMarkedAsChild] = useState(false);
  const { kind, displayName: name, birthYear } = join;
  const isCertainlyChild = kind === "child" || mayBeUnder16(birthYear, today);
  const isChild = isCertainlyChild || isMarkedAsChild;

  async function handleConfirm(): Promise<void> {
    if (await runAction(() => confirmJoin(runtime, join, isChild))) {
      showMessage({ text: t("join.request.confirmed", { name }) });
      onDecided?.();
    }
  }

  async function handleReject(): Promise<void> {
    if (await runAction(() => revokeInvite(runtime, join.inviteId))) {
      onDecided?.();
    }
  }

  return (
    <PromptCard
      title={t(
        kind === "replacement"
          ? "join.request.replacementTitle"
          : "join.request.title",
        { name },
      )}
      message={t("join.request.message", { birthYear })}
    >
      {kind !== "replacement" && !isCertainlyChild && (
        <RowGroup>
          <CheckboxRow
            label={t("member.isChild")}
            description={t("member.isChildDescription")}
            value={isChild}
            onChange={setIsMarkedAsChild}
          />
        </RowGroup>
      )}
      <ButtonRow
        isDisabled={isRunning}
        buttons={[
          { label: t("join.request.confirm"), onPress: handleConfirm },
          {
            label: t("join.request.reject"),
            variant: "surface",
            onPress: handleReject,
          },
        ]}
      />
    </PromptCard>
  );
}
