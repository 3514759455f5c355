import { useDispatchEvent } from "../../../hooks/useDispatchEvent";
import type { Occurrence } from "../../../models/Occurrence";

export function useRingAnyway(): (occurrence: Occurrence) => Promise<boolean> {
  const dispatchEvent = useDispatchEvent();
  return ({ appointmentId, date }) =>
    dispatchEvent({
      type: "dateChanged",
      appointmentId,
      date,
      changes: { ringMode: "ring" },
    });
}
