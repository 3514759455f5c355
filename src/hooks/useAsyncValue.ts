import isEqual from "fast-deep-equal";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { isOnlineAtom, useRuntime } from "../atoms/runtimeAtoms";
import type { Runtime } from "../core/state/createRuntime";

export interface AsyncValue<Value> {
  /** While loading, the value of the previous input. Undefined if `load` rejected. */
  value: Value | undefined;
  isLoading: boolean;
  reload: () => void;
}

/**
 * Calls `load` whenever `input` changes by value, or the network comes or goes. A null `input`
 * loads nothing. `load` must keep its identity between renders.
 */
export function useAsyncValue<Input, Value>(
  load: (runtime: Runtime, input: Input) => Promise<Value>,
  input: Input | null,
  debounceMs = 0,
): AsyncValue<Value> {
  const runtime = useRuntime();
  const isOnline = useAtomValue(isOnlineAtom);
  const [request, setRequest] = useState({ input, isOnline });
  const [response, setResponse] = useState<{
    request: typeof request;
    value?: Value;
  }>();
  const reload = () => setRequest({ input, isOnline });

  if (!isEqual(request, { input, isOnline })) {
    reload();
  }

  useEffect(() => {
    const requestedInput = request.input;
    if (requestedInput === null) {
      setResponse(undefined);
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(
      () =>
        load(runtime, requestedInput).then(
          (value) => isCurrent && setResponse({ request, value }),
          () => isCurrent && setResponse({ request }),
        ),
      debounceMs,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [debounceMs, load, request, runtime]);

  return {
    value: input === null ? undefined : response?.value,
    isLoading: input !== null && response?.request !== request,
    reload,
  };
}
