import { createLogger } from "../../server/src/shared/logger";

export function createRecordingLogger() {
  const lines = [];
  const logger = createLogger("debug", { write: (line) => lines.push(line) });
  return { logger, getOutput: () => lines.join("") };
}
