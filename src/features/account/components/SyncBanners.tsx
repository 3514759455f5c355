import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import { Banner } from "../../../components/Banner";
import { isBackgroundCall } from "../../../core/account/outbox";
import { formatAge } from "../../../core/i18n/format";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { QueuedRouteName } from "../../../models/AccountCall";
import { describeErrorCode } from "../describeAccountError";

const REFUSAL_TITLE_KEYS = {
  acceptProposal: "refusedCall.answer",
  answerCantGoRequest: "refusedCall.answer",
  counterProposal: "refusedCall.createProposal",
  createCantGoRequest: "refusedCall.createCantGoRequest",
  createProposal: "refusedCall.createProposal",
  deleteShare: "refusedCall.change",
  dismissNotice: "refusedCall.change",
  registerShare: "refusedCall.share",
  rejectProposal: "refusedCall.answer",
  reportStatus: "refusedCall.share",
  sendNudge: "refusedCall.sendNudge",
  submitReceipt: "refusedCall.submitReceipt",
  updateConsent: "refusedCall.change",
  withdrawCantGoRequest: "refusedCall.change",
} as const satisfies Record<QueuedRouteName, string>;

function StaleBanner(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { syncedAtMs, outbox } = useAtomValue(accountAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const count = outbox.filter(({ name }) => !isBackgroundCall(name)).length;
  const lines = [
    t("account.staleSince", {
      age: formatAge(t, nowMs - (syncedAtMs ?? nowMs)),
    }),
    ...(count > 0 ? [t("account.queued", { count })] : []),
  ];
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      showsAge
      title={t("account.stale")}
      message={lines.join("\n")}
      action={{
        label: t("common.retry"),
        onPress: () => runtime.synchronize("refresh"),
      }}
    />
  );
}

/** What the user must know about the connection to the account API. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation();
  const dispatchEvent = useDispatchEvent();
  const { wasSessionRevoked, isStale, snapshot, refusals } =
    useAtomValue(accountAtom);
  return (
    <>
      {wasSessionRevoked && (
        <Banner icon="logout" message={t("account.revoked")} />
      )}
      {isStale && snapshot && <StaleBanner />}
      {refusals.map(({ id, name, code }) => (
        <Banner
          key={id}
          tone="error"
          icon="alert-circle-outline"
          title={t(REFUSAL_TITLE_KEYS[name])}
          message={describeErrorCode(t, code)}
          onDismiss={() => dispatchEvent({ type: "refusalDismissed", id })}
        />
      ))}
    </>
  );
}
