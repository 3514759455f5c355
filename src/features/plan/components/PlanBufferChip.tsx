import type { ReactElement } from "react";

import { BufferChip } from "../../../components/BufferChip";
import {
  getBufferLevel,
  getBufferMin,
} from "../../../core/planning/planFormulas";
import type { Plan } from "../../../models/Plan";

interface PlanBufferChipProps {
  plan: Plan;
  arriveByMs: number;
  /** A late plan always shows its minutes. */
  shows: "level" | "minutes";
}

export function PlanBufferChip({
  plan,
  arriveByMs,
  shows,
}: PlanBufferChipProps): ReactElement {
  const bufferMin = getBufferMin(arriveByMs, plan.arriveEstimateMs);
  return (
    <BufferChip
      level={getBufferLevel(bufferMin)}
      bufferMin={bufferMin}
      shows={bufferMin <= 0 ? "minutes" : shows}
    />
  );
}
