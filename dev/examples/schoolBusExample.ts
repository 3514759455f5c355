import type { Runtime } from "../../src/core/state/createRuntime";
import type { Route } from "../../src/models/Route";
import { saveSchoolExample } from "./schoolExample";

/** The school example with one typed-in bus a day, at the same times. */
export function saveSchoolBusExample(
  runtime: Runtime,
  fromStopName = "Dorfplatz",
): Promise<void> {
  const route: Route = {
    mode: "manual",
    originPlaceId: "home",
    destinationPlaceId: "school",
    vehicle: "bus",
    routeName: "Schulbus",
    fromStopName,
    toStopName: "Schule",
    walkToStopMin: 6,
    walkFromStopMin: 4,
    rides: [{ departAt: "07:01", arriveAt: "07:19" }],
  };
  return saveSchoolExample(runtime, { routes: [route] });
}
