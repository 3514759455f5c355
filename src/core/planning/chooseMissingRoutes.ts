import type { Appointment } from "../../models/Appointment";
import type { PlanningProblem } from "../../models/PlanningState";
import type { AppContext } from "../state/Reconciler";
import { chooseDayRoute } from "./chooseRoute";
import { findRoute } from "./routes";
import { listRingingDays, type ScheduledDay } from "./scheduledDays";

/** A route is chosen on the first of these days that has a ride. */
const MAX_ROUTE_DAY_COUNT = 3;

async function chooseOriginRoute(
  { dependencies, dispatcher }: AppContext,
  appointment: Appointment,
  days: ScheduledDay[],
): Promise<PlanningProblem | null> {
  const options = {
    localOnly: appointment.localOnly,
    nowMs: dependencies.clock.getNowMs(),
  };
  for (const day of days.slice(0, MAX_ROUTE_DAY_COUNT)) {
    const choice = await chooseDayRoute(dependencies.publicApi, day, options);
    if (choice.outcome === "chosen") {
      await dispatcher.dispatch({
        type: "routeChosen",
        appointmentId: appointment.id,
        route: choice.route,
        places: [day.origin, day.destination],
      });
      return null;
    }
    if (choice.outcome !== "noConnection") {
      return choice.outcome;
    }
  }
  return "noConnection";
}

/** Gives each origin in use a route. Resolves to the problem of an origin that is left without. */
export async function chooseMissingRoutes(
  context: AppContext,
  appointment: Appointment,
): Promise<PlanningProblem | null> {
  const days = listRingingDays(
    context.dispatcher.getState(),
    appointment,
    context.dependencies.clock.getNowMs(),
  );
  let problem: PlanningProblem | null = null;
  for (const originPlaceId of new Set(days.map(({ origin }) => origin.id))) {
    if (!findRoute(appointment, originPlaceId)) {
      const originDays = days.filter(
        ({ origin }) => origin.id === originPlaceId,
      );
      problem =
        (await chooseOriginRoute(context, appointment, originDays)) ?? problem;
    }
  }
  return problem;
}
