import { RequestRefusedError, ServerUnavailableError } from "./requestJson";

/** Null if the server is unavailable or refuses. Any other error is a fault, and is thrown on. */
export async function resolveOrNull<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (
      error instanceof ServerUnavailableError ||
      error instanceof RequestRefusedError
    ) {
      return null;
    }
    throw error;
  }
}
