import type { CantGoAnswer } from "@startklar/api-schema/account";

import type { AppContext } from "../state/Reconciler";
import { submitCall, type SubmitOutcome } from "./syncService";

export function answerCantGoRequest(
  context: AppContext,
  id: string,
  answer: CantGoAnswer,
): Promise<SubmitOutcome> {
  return submitCall(context, {
    name: "answerCantGoRequest",
    subjectId: id,
    input: { params: { id }, body: answer },
  });
}

export function dismissNotice(
  context: AppContext,
  id: string,
): Promise<SubmitOutcome> {
  return submitCall(context, {
    name: "dismissNotice",
    subjectId: id,
    input: { params: { id } },
  });
}
