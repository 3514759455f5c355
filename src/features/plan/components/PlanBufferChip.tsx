import type { ReactElement } from "react";

import { BufferChip } from "../../../components/BufferChip";
import {
  getBufferLevel,
  getBufferMin,
} from "../../../core/planning/planFormulas";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getShownArrivalMs } from "../getShownArrivalMs";

interface PlanBufferChipProps {
  occurrence: OccurrenceWithPlan;
  /** A late plan always shows its minutes. */
  shows: "level" | "minutes";
}

export function PlanBufferChip({
  occurrence,
  shows,
}: PlanBufferChipProps): ReactElement {
  const bufferMin = getBufferMin(
    occurrence.arriveByMs,
    getShownArrivalMs(occurrence),
  );
  return (
    <BufferChip
      level={getBufferLevel(bufferMin)}
      bufferMin={bufferMin}
      shows={bufferMin <= 0 ? "minutes" : shows}
    />
  );
}
