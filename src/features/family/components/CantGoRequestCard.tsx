import {
  type CantGoAnswer,
  type CantGoRequest,
  getOccurrenceDate,
} from "@startklar/api-schema/account";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { accountAtom } from "../../../atoms/accountAtoms";
import { useRuntime } from "../../../atoms/runtimeAtoms";
import { currentMinuteMsAtom } from "../../../atoms/timeAtoms";
import type { RowButton } from "../../../components/ButtonRow";
import { TimePickerDialog } from "../../../components/TimePickerDialog";
import { describeCantGoReason } from "../../../core/account/cantGo/cantGoReason";
import {
  describeCantGoRequest,
  getMemberName,
  getRefusalTextKey,
} from "../../../core/account/familyTexts";
import { answerCantGoRequest } from "../../../core/account/messageService";
import { formatAge } from "../../../core/i18n/format";
import {
  getBerlinDate,
  getBerlinTime,
  toBerlinInstant,
} from "../../../core/time/berlinTime";
import { HOUR_MS } from "../../../core/time/units";
import { useShowMessage } from "../../../hooks/useShowMessage";
import { useAccountAction } from "../../account/hooks/useAccountAction";
import { DecisionButtons } from "./DecisionButtons";
import { PromptCard } from "./PromptCard";

/** The time picker starts at the first full hour that is more than an hour away. */
function proposeLaterTime(nowMs: number): string {
  return getBerlinTime((Math.floor(nowMs / HOUR_MS) + 2) * HOUR_MS);
}

interface CantGoRequestCardProps {
  request: CantGoRequest;
}

export function CantGoRequestCard({
  request,
}: CantGoRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showMessage = useShowMessage();
  const account = useAtomValue(accountAtom);
  const nowMs = useAtomValue(currentMinuteMsAtom);
  const { runQueuedAction, isRunning } = useAccountAction();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const name = getMemberName(t, account, request.childId);
  const date = getOccurrenceDate(request.occurrenceId);
  const today = getBerlinDate(nowMs);
  const age = formatAge(t, nowMs - Date.parse(request.createdAt));

  function sendAnswer(answer: CantGoAnswer): void {
    void runQueuedAction(
      () => answerCantGoRequest(runtime, request.id, answer),
      t("family.sentTo", { name }),
    );
  }

  function handleLaterTime(laterTime: string): void {
    setIsPickingTime(false);
    if (toBerlinInstant(date, laterTime) > nowMs) {
      sendAnswer({ answer: "okLater", laterTime });
    } else {
      showMessage({ text: t("cantGoRequest.laterTooEarly") });
    }
  }

  const buttons: RowButton[] = [
    {
      label: t("cantGoRequest.ok"),
      onPress: () => sendAnswer({ answer: "ok" }),
    },
    {
      label: t(`cantGoRequest.${getRefusalTextKey(request, today)}`),
      variant: "surface",
      onPress: () => sendAnswer({ answer: "goNow" }),
    },
  ];
  if (date >= today) {
    buttons.push({
      label: t("cantGoRequest.okLater"),
      variant: "surface",
      onPress: () => setIsPickingTime(true),
    });
  }

  return (
    <PromptCard
      title={describeCantGoRequest(t, account, request, today)}
      message={`${describeCantGoReason(t, request.reason)}\n${request.title} · ${age}`}
    >
      <DecisionButtons
        subjectId={request.id}
        buttons={buttons}
        isSending={isRunning}
      />
      <TimePickerDialog
        isVisible={isPickingTime}
        title={t("cantGoRequest.laterTitle", { name })}
        value={date === today ? proposeLaterTime(nowMs) : "09:00"}
        onConfirm={handleLaterTime}
        onCancel={() => setIsPickingTime(false)}
      />
    </PromptCard>
  );
}
