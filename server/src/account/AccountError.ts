import {
  ACCOUNT_ERROR_STATUSES,
  type AccountErrorCode,
} from "@startklar/api-schema/account";

import { ApiError } from "../shared/ApiError";

export class AccountError extends ApiError {
  constructor(code: AccountErrorCode, message: string, cause?: unknown) {
    super(ACCOUNT_ERROR_STATUSES[code], code, message);
    this.cause = cause;
  }
}

/** Stands for an adapter whose credentials the operator has not set. */
export interface NotConfigured {
  missingVariables: string[];
}

function isConfigured<Feature extends object>(
  feature: Feature | NotConfigured,
): feature is Feature {
  return !("missingVariables" in feature);
}

/** The variable names go to the log, as the error's cause, and not to the client. */
export function requireConfigured<Feature extends object>(
  feature: Feature | NotConfigured,
): Feature {
  if (isConfigured(feature)) {
    return feature;
  }
  throw new AccountError(
    "not_configured",
    "This feature is not configured on the server",
    new Error(`Set ${feature.missingVariables.join(", ")}`),
  );
}
