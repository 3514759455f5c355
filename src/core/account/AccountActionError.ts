import {
  RequestRefusedError,
  ServerUnavailableError,
} from "../api/requestJson";

/** An action that cannot succeed. `code` is a code of the account API or of a check on the device. */
export class AccountActionError extends Error {
  constructor(readonly code: string) {
    super(`Account action refused with code=${code}`);
    this.name = "AccountActionError";
  }
}

/** The code that selects the text for an error of any account service. */
export function getErrorCode(error: unknown): string {
  if (error instanceof ServerUnavailableError) {
    return error.code ?? "offline";
  }
  return error instanceof AccountActionError ||
    error instanceof RequestRefusedError
    ? error.code
    : "unknown";
}

/** True if the server refused or did not answer, as opposed to a fault on the device. */
export function isServerError(error: unknown): boolean {
  return (
    error instanceof ServerUnavailableError ||
    error instanceof RequestRefusedError
  );
}
