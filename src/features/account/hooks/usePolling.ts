import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useRuntime } from "../../../atoms/runtimeAtoms";
import type { AppContext } from "../../../core/state/Reconciler";

/** Calls `poll` when the screen comes into view and then every `intervalMs`, while signed in and in the foreground. */
export function usePolling(
  poll: (context: AppContext) => Promise<void>,
  intervalMs: number,
  isEnabled = true,
): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !isEnabled) {
      return undefined;
    }
    const { clock, lifecycle } = runtime.dependencies;
    let polledAtMs = -Infinity;
    let isPolling = false;

    async function pollIfDue(): Promise<void> {
      const isDue = Math.abs(clock.getNowMs() - polledAtMs) >= intervalMs;
      const { sessionId } = runtime.dispatcher.getState().account;
      if (isDue && !isPolling && sessionId && lifecycle.isInForeground()) {
        isPolling = true;
        polledAtMs = clock.getNowMs();
        // A failure marks the data as stale, which the screen shows.
        await Promise.allSettled([poll(runtime)]);
        isPolling = false;
      }
    }

    void pollIfDue();
    return clock.onTick(pollIfDue);
  }, [runtime, isFocused, isEnabled, poll, intervalMs]);
}
