import { setImmediate } from "node:timers/promises";

/** Combines the calls of one event loop turn. `runAll` returns one output per input, in order. */
export function batchCalls<Input, Output>(
  runAll: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let openBatch: { inputs: Input[]; outputs: Promise<Output[]> } | null = null;

  async function runBatch(inputs: Input[]): Promise<Output[]> {
    await setImmediate();
    openBatch = null;
    return runAll(inputs);
  }

  return async (input) => {
    if (!openBatch) {
      const inputs: Input[] = [];
      openBatch = { inputs, outputs: runBatch(inputs) };
    }
    const index = openBatch.inputs.push(input) - 1;
    return (await openBatch.outputs)[index];
  };
}
