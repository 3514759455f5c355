import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { accountAtom } from "../../../atoms/accountAtoms";
import { ButtonRow, type RowButton } from "../../../components/ButtonRow";
import { hasQueuedCalls } from "../../../core/account/outbox";
import { QueuedNote } from "./QueuedNote";

interface DecisionButtonsProps {
  /** The subject of the calls that the buttons queue. */
  subjectId: string;
  buttons: RowButton[];
  isSending?: boolean;
}

/** Shows a note instead of the buttons while their call waits in the outbox. */
export function DecisionButtons({
  subjectId,
  buttons,
  isSending,
}: DecisionButtonsProps): ReactElement {
  const isQueued = hasQueuedCalls(useAtomValue(accountAtom), subjectId);
  return isQueued && !isSending ? (
    <QueuedNote />
  ) : (
    <ButtonRow buttons={buttons} isDisabled={isSending} />
  );
}
