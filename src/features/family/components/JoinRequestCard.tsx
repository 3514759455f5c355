import {
  getAgeGroupByYear,
  type PendingJoin,
} from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentYearAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { ButtonRow } from "../../../components/ButtonRow";
import { RadioList } from "../../../components/RadioList";
import { describeJoin } from "../../../core/account/familyTexts";
import { confirmJoin, revokeInvite } from "../../../core/account/inviteService";
import { updateMember } from "../../../core/account/membershipService";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { PromptCard } from "./PromptCard";

const ROLE_TEXT_KEYS = {
  member: { label: "member.title", description: "member.isMemberDescription" },
  admin: { label: "member.admin", description: "member.isAdminDescription" },
  child: { label: "member.isChild", description: "member.isChildDescription" },
} as const;

type JoinRole = keyof typeof ROLE_TEXT_KEYS;

/** The roles that the server allows for this newcomer, the default first. */
function listRoles(
  { kind, birthYear }: PendingJoin,
  currentYear: number,
): [JoinRole, ...JoinRole[]] {
  const { isAdult, isChild } = getAgeGroupByYear(birthYear, currentYear);
  if (kind === "replacement") {
    return ["member"];
  }
  if (kind === "child" || isChild) {
    return ["child"];
  }
  return isAdult ? ["member", "admin", "child"] : ["member", "child"];
}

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
  const currentYear = useAtomValue(currentYearAtom);
  const { runAction, isRunning } = useAccountAction();
  const { kind, displayName: name, birthYear } = join;
  const roles = listRoles(join, currentYear);
  const [role, setRole] = useState(roles[0]);
  const isReplacement = kind === "replacement";

  async function admitMember(): Promise<void> {
    await confirmJoin(runtime, join, role === "child");
    if (role === "admin") {
      await updateMember(runtime, join.memberId, { role });
    }
  }

  async function handleConfirm(): Promise<void> {
    if (await runAction(admitMember)) {
      showMessage({
        text: t(
          isReplacement ? "join.request.replaced" : "join.request.confirmed",
          { name },
        ),
      });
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
      title={describeJoin(t, join)}
      message={t(
        isReplacement
          ? "join.request.replacementMessage"
          : "join.request.message",
        { birthYear },
      )}
    >
      {roles.length > 1 && (
        <RadioList
          label={t("join.request.role")}
          options={roles.map((value) => ({
            value,
            label: t(ROLE_TEXT_KEYS[value].label),
            description: t(ROLE_TEXT_KEYS[value].description),
          }))}
          value={role}
          onChange={setRole}
        />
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
