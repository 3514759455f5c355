import { MAX_MESSAGE_LENGTH } from "@startklar/api-schema/account";
import type { TFunction } from "i18next";

import {
  type Cancellation,
  cancelReasonSchema,
} from "../../../models/Occurrence";
import { toServerText } from "../toServerText";

/** `<reason>:<note>`, so that each admin reads the reason in their own language. */
export function encodeCantGoReason({ reason, note }: Cancellation): string {
  return toServerText(`${reason}:${note.trim()}`, MAX_MESSAGE_LENGTH);
}

export function describeCantGoReason(t: TFunction, encoded: string): string {
  const [prefix, ...noteParts] = encoded.split(":");
  const reason = cancelReasonSchema.catch("other").parse(prefix);
  const note = noteParts.join(":");
  const reasonText = t(`cantGoRequest.reason.${reason}`);
  if (!note) {
    return reasonText;
  }
  const quote = t("family.quote", { text: note });
  return reason === "other" ? quote : `${reasonText}: ${quote}`;
}
