import {
  type AppointmentPreview,
  previewAppointment,
} from "../../../core/planning/previewAppointment";
import { type AsyncValue, useAsyncValue } from "../../../hooks/useAsyncValue";
import type { Appointment } from "../../../models/Appointment";
import type { Route } from "../../../models/Route";

const PREVIEW_DEBOUNCE_MS = 250;

/** Held constant, so that editing them sends no request. The wake time is computed for display. */
const FIELDS_WITHOUT_EFFECT: Partial<Appointment> = {
  title: "",
  steps: [],
  wakeOffsetMin: 0,
  wakeMode: "alarm",
  shareWith: [],
  shareMode: "status",
};

export interface PlanPreview extends AsyncValue<AppointmentPreview> {
  /** The route of the current draft, once it is planned. */
  route: Route | undefined;
}

export function usePlanPreview(draft: Appointment | null): PlanPreview {
  const preview = useAsyncValue(
    previewAppointment,
    draft && { ...draft, ...FIELDS_WITHOUT_EFFECT },
    PREVIEW_DEBOUNCE_MS,
  );
  const { value, isLoading } = preview;
  return {
    ...preview,
    route: !isLoading && value && "route" in value ? value.route : undefined,
  };
}
