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

/** Stands in for the arrival time that a request from an earlier app version lacks. */
const TYPICAL_ARRIVAL_TIME = "07:30";

/** The first full hour that is after the planned arrival and more than an hour away. */
function proposeLaterTime(arriveByMs: number, nowMs: number): string {
  const earliestMs = Math.max(arriveByMs, nowMs + HOUR_MS);
  return getBerlinTime((Math.floor(earliestMs / HOUR_MS) + 1) * HOUR_MS);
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
  const { title, arriveAt } = request;
  const trip = arriveAt
    ? t("cantGoRequest.trip", { title, time: arriveAt })
    : title;

  function sendAnswer(answer: CantGoAnswer): void {
    void runQueuedAction(
      () => answerCantGoRequest(runtime, request.id, answer),
      t("family.sentTo", { name }),
    );
  }

  function handleLaterTime(laterTime: string): void {
    setIsPickingTime(false);
    if (toBerlinInstant(date, laterTime) <= nowMs) {
      showMessage({ text: t("cantGoRequest.laterTooEarly") });
    } else if (arriveAt && laterTime <= arriveAt) {
      showMessage({ text: t("cantGoRequest.notLater", { time: arriveAt }) });
    } else {
      sendAnswer({ answer: "okLater", laterTime });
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
      message={`${describeCantGoReason(t, request.reason)}\n${trip} · ${age}`}
    >
      <DecisionButtons
        subjectId={request.id}
        buttons={buttons}
        isSending={isRunning}
      />
      <TimePickerDialog
        isVisible={isPickingTime}
        title={
          arriveAt
            ? t("cantGoRequest.laterThanTitle", { name, time: arriveAt })
            : t("cantGoRequest.laterTitle", { name })
        }
        value={proposeLaterTime(
          toBerlinInstant(date, arriveAt ?? TYPICAL_ARRIVAL_TIME),
          nowMs,
        )}
        onConfirm={handleLaterTime}
        onCancel={() => setIsPickingTime(false)}
      />
    </PromptCard>
  );
}
