import type { TFunction } from "i18next";

import { getErrorCode } from "../../core/account/AccountActionError";

/** The reason in the user's words, or a general message for a code that has none. */
export function describeErrorCode(t: TFunction, code: string): string {
  const texts: Record<string, string> = t("accountError", {
    returnObjects: true,
  });
  return texts[code] ?? t("common.actionFailed");
}

export function describeAccountError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
}
