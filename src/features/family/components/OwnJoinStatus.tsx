import type { OwnJoin } from "@startklar/api-schema/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { cancelJoin } from "../../../core/account/membershipService";
import { useAccountAction } from "../../account/hooks/useAccountAction";

interface OwnJoinStatusProps {
  status: OwnJoin["status"];
}

export function OwnJoinStatus({ status }: OwnJoinStatusProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runAction, isRunning } = useAccountAction();
  const isPending = status === "pending";

  return (
    <EmptyState
      icon={isPending ? "account-clock" : "account-cancel"}
      title={t(`join.${status}.title`)}
      message={t(`join.${status}.message`)}
    >
      <Button
        variant={isPending ? "text" : "primary"}
        label={t(isPending ? "join.pending.cancel" : "common.ok")}
        isLoading={isRunning}
        onPress={() => runAction(() => cancelJoin(runtime))}
      />
    </EmptyState>
  );
}
