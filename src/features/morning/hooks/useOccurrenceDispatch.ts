import { useRuntime } from "../../../atoms/runtimeAtoms";
import type { OccurrenceEvent } from "../../../core/occurrence/MorningEvent";
import { useDispatchEvent } from "../../../hooks/useDispatchEvent";

const CELEBRATED_EVENT_TYPES: OccurrenceEvent["type"][] = [
  "stepCompleted",
  "departureConfirmed",
  "arrivalConfirmed",
];

/** Dispatches an event of one occurrence, and confirms it with haptics once it is stored. */
export function useOccurrenceDispatch(
  occurrenceId: string,
): (event: OccurrenceEvent) => Promise<boolean> {
  const { haptics } = useRuntime().dependencies;
  const dispatchEvent = useDispatchEvent();

  return async (event) => {
    const isStored = await dispatchEvent({ ...event, occurrenceId });
    if (isStored) {
      haptics.playFeedback(
        CELEBRATED_EVENT_TYPES.includes(event.type) ? "success" : "selection",
      );
    }
    return isStored;
  };
}
