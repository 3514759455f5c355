export function areInputsIdentical(
  first: readonly unknown[] | undefined,
  second: readonly unknown[],
): boolean {
  return (
    first !== undefined &&
    second.every((input, index) => input === first[index])
  );
}

/** The returned function tells whether its inputs differ, by reference, from those of its last call. */
export function createChangeDetector(): (
  inputs: readonly unknown[],
) => boolean {
  let previousInputs: readonly unknown[] | undefined;
  return (inputs) => {
    const hasChanged = !areInputsIdentical(previousInputs, inputs);
    previousInputs = inputs;
    return hasChanged;
  };
}
