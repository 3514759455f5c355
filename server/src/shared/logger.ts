import { type DestinationStream, type Logger, pino } from "pino";

export type { Logger };

/** Keeps only these fields: others, such as a database error's `detail`, can hold personal data. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  return {
    type: error.name,
    message: error.message,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines to `destination`, by default to standard output. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  const serializers = {
    err: serializeError,
    req: () => undefined,
    res: () => undefined,
  };
  return pino({ level, serializers }, destination);
}
