import type { DraftProps } from "./hooks/useAppointmentForm";

export type EditorSheetName =
  "weekdayTimes" | "origin" | "originRules" | "steps" | "wake" | "travel";

export interface SectionProps extends DraftProps {
  /** Null closes the open sheet. */
  onOpenSheet: (name: EditorSheetName | null) => void;
}
