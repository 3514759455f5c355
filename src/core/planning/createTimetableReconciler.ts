import type { Appointment } from "../../models/Appointment";
import { refreshAppointmentHolidays } from "../holidays/schoolHolidays";
import type {
  AppContext,
  ReconcileCause,
  Reconciler,
} from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import { MINUTE_MS } from "../time/units";
import { findAppointment } from "./appointmentSelectors";
import { chooseMissingRoutes } from "./chooseMissingRoutes";
import {
  areInputsIdentical,
  createChangeDetector,
} from "./createChangeDetector";
import { listPlanInputs, type Replanner } from "./createReplanner";
import { loadTimetable } from "./loadTimetable";
import { getLastDueReplanMs } from "./replanSchedule";

/** A return to the foreground refreshes no more often than this. */
const FOREGROUND_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Loads connections at launch, nightly, 90 minutes before leaving, on request and after an edit. */
export function createTimetableReconciler(
  context: AppContext,
  replanner: Replanner,
): Reconciler {
  const { dependencies, dispatcher } = context;
  const hasChanged = createChangeDetector();
  const lastRefreshesMs = new Map<string, number>();
  const loadedInputs = new Map<string, unknown[]>();

  function listInputs(appointment: Appointment): unknown[] {
    return listPlanInputs(
      dispatcher.getState(),
      appointment,
      getBerlinDate(dependencies.clock.getNowMs()),
    );
  }

  function isRefreshDue(
    appointment: Appointment,
    cause: ReconcileCause,
    nowMs: number,
  ): boolean {
    const state = dispatcher.getState();
    const status = state.planning.timetableStatuses[appointment.id];
    const lastRefreshMs = lastRefreshesMs.get(appointment.id);
    if (
      lastRefreshMs === undefined ||
      lastRefreshMs > nowMs ||
      status?.isRefreshRequested
    ) {
      return true;
    }
    const ageMs = nowMs - lastRefreshMs;
    const isIntervalOver =
      status?.problem === "unreachable"
        ? cause === "refresh" || ageMs >= RETRY_INTERVAL_MS
        : cause === "refresh" && ageMs >= FOREGROUND_INTERVAL_MS;
    return (
      isIntervalOver ||
      lastRefreshMs < getLastDueReplanMs(state, appointment, nowMs)
    );
  }

  async function updateTimetable(
    original: Appointment,
    isRefresh: boolean,
    nowMs: number,
  ): Promise<void> {
    // Whatever changes from here on, a chosen route included, leads to one more run on the cache.
    const inputs = listInputs(original);
    await refreshAppointmentHolidays(context, original);
    const routeProblem = await chooseMissingRoutes(context, original);
    const appointment = findAppointment(
      dispatcher.getState().appointments,
      original.id,
    );
    if (!appointment) {
      return;
    }
    const { searches, isComplete } = await loadTimetable(
      context,
      appointment,
      isRefresh,
    );
    const isRefreshed =
      isRefresh && isComplete && routeProblem !== "unreachable";
    await replanner.replanFromUpdate(appointment.id, {
      searches,
      isTimetableUpdate: isRefresh,
      statusChanges: {
        problem: isComplete ? routeProblem : "unreachable",
        ...(isRefresh && { isRefreshRequested: false }),
        ...(isRefreshed && { refreshedAtMs: nowMs }),
      },
    });
    loadedInputs.set(appointment.id, inputs);
    if (isRefresh) {
      lastRefreshesMs.set(appointment.id, nowMs);
    }
  }

  return async (cause) => {
    const { appointments, places, planning } = dispatcher.getState();
    const minuteIndex = Math.floor(dependencies.clock.getNowMs() / MINUTE_MS);
    if (
      !hasChanged([appointments, places, planning, minuteIndex]) &&
      cause === "update"
    ) {
      return;
    }
    for (const appointment of appointments) {
      const nowMs = dependencies.clock.getNowMs();
      const isRefresh = isRefreshDue(appointment, cause, nowMs);
      if (
        isRefresh ||
        !areInputsIdentical(
          loadedInputs.get(appointment.id),
          listInputs(appointment),
        )
      ) {
        const wasUnreachable =
          planning.timetableStatuses[appointment.id]?.problem === "unreachable";
        await updateTimetable(appointment, isRefresh || wasUnreachable, nowMs);
      }
    }
  };
}
