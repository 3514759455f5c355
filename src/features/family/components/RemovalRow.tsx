import type { Member } from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ownMemberAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { ConfirmedActionRow } from "../../../components/ConfirmedActionRow";
import { removeMember } from "../../../core/account/membershipService";
import { useAccountAction } from "../../account/hooks/useAccountAction";

interface RemovalRowProps {
  member: Member;
  onRemoved?: () => void;
}

/** Removes another member, or leaves the family. */
export function RemovalRow({
  member,
  onRemoved,
}: RemovalRowProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runAction, isRunning } = useAccountAction();
  const action =
    useAtomValue(ownMemberAtom)?.id === member.id ? "leave" : "remove";

  async function handleConfirm(): Promise<void> {
    if (await runAction(() => removeMember(runtime, member.id))) {
      onRemoved?.();
    }
  }

  return (
    <ConfirmedActionRow
      icon="account-remove-outline"
      label={t(`member.${action}.action`)}
      dialog={{
        title: t(`member.${action}.title`, { name: member.displayName }),
        message: t(`member.${action}.message`),
        confirmLabel: t(`member.${action}.confirm`),
      }}
      isDisabled={isRunning}
      onConfirm={handleConfirm}
    />
  );
}
