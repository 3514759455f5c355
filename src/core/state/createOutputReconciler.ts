import isEqual from "fast-deep-equal";

import type { Reconciler } from "./Reconciler";

/** A reconciler that derives a value and writes it when it has changed, and at every refresh. */
export function createOutputReconciler<Output>(
  buildOutput: () => Output,
  writeOutput: (output: Output) => Promise<void>,
): Reconciler {
  let writtenOutput: Output | undefined;
  return async (cause) => {
    const output = buildOutput();
    if (cause === "refresh" || !isEqual(output, writtenOutput)) {
      await writeOutput(output);
      writtenOutput = output;
    }
  };
}
