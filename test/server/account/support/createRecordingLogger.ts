import { createLogger } from "../../../../server/src/shared/logger";

export function createRecordingLogger() {
  const lines = [];
  return {
    logger: createLogger("debug", { write: (line) => lines.push(line) }),
    getLogText: () => lines.join(""),
  };
}
