import type { Coordinate } from "@startklar/api-schema/public";
import type { ParseKeys } from "i18next";

import type { OccurrenceEvent } from "../../../src/core/occurrence/MorningEvent";
import { SECOND_MS } from "../../../src/core/time/units";
import type { Appointment } from "../../../src/models/Appointment";
import type { MotionActivity } from "../../../src/models/DeviceEvent";
import { changePlace } from "../../examples/changePlace";
import { saveSchoolBusExample } from "../../examples/schoolBusExample";
import {
  saveSchoolExample,
  saveTrainingExample,
} from "../../examples/schoolExample";
import {
  createInboxReader,
  grantPhonePlus,
  startCompanion,
} from "../../family/phoneFamily";
import { addChild, foundFamily } from "../../family/sampleFamily";
import { findCurrentPlan } from "../../preview/phone/findCurrentPlan";
import { getPlannedPosition } from "../../preview/phone/getPlannedPosition";
import type { Phone } from "../../preview/phone/Phone";
import { SAMPLE_PLACES, SAMPLE_STOPS } from "../../region/samplePlaces";
import type { Disruption } from "../../servers/devControlSchema";
import type { CatalogueEntry } from "../CatalogueEntry";

type Action = (phone: Phone) => Promise<unknown>;

const DATE = "2027-01-12";
const OCCURRENCE_ID = `lessons:${DATE}`;

function chain(...actions: Action[]): Action {
  return async (phone) => {
    for (const action of actions) {
      await action(phone);
      await phone.settle();
    }
  };
}

const saveSchool =
  (overrides?: Partial<Appointment>): Action =>
  (phone) =>
    saveSchoolExample(phone.runtime, overrides);
const setTime =
  (timeOfDay: string): Action =>
  (phone) =>
    phone.setTime(timeOfDay, DATE);
const dispatch =
  (event: OccurrenceEvent): Action =>
  (phone) =>
    phone.runtime.dispatcher.dispatch({
      ...event,
      occurrenceId: OCCURRENCE_ID,
    });
const setPosition =
  (position: Coordinate, activity: MotionActivity = "walking"): Action =>
  async (phone) =>
    phone.device.location.setPosition(position, activity);
const completeStep = (stepId: string, timeOfDay: string) =>
  chain(setTime(timeOfDay), dispatch({ type: "stepCompleted", stepId }));
const snoozeAt = (timeOfDay: string) =>
  chain(setTime(timeOfDay), dispatch({ type: "snoozePressed" }));
const press =
  (key: ParseKeys): CatalogueEntry["interact"] =>
  (page, t) =>
    page.getByRole("button", { name: t(key) }).click();

const travelUntil = (timeOfDay: string) =>
  chain(setTime(timeOfDay), async (phone) => {
    const { position, activity } = getPlannedPosition(
      findCurrentPlan(phone)!,
      phone.device.clock.getNowMs(),
    );
    phone.device.location.setPosition(position, activity);
  });

const disruptBus = (disruption: Disruption) =>
  chain(grantPhonePlus, (phone) =>
    phone.sendControl("/realtime", {
      disruptions: [
        {
          stopId: SAMPLE_STOPS.lindenplatz.id,
          departureTime: "07:01",
          ...disruption,
        },
      ],
    }),
  );

const denyLocation: Action = (phone) => {
  phone.device.permissions.statuses.location = "blocked";
  return phone.runtime.synchronize("refresh");
};

const joinAsChild: Action = async (phone) => {
  const admin = await startCompanion(phone);
  await foundFamily(admin, createInboxReader(phone));
  await addChild(admin, phone.runtime);
  admin.stop();
};

const saveBikeRide = saveSchool({
  routes: [
    {
      mode: "bike",
      originPlaceId: "home",
      destinationPlaceId: "school",
      durationMin: 20,
    },
  ],
});
const saveSchoolBus: Action = (phone) =>
  saveSchoolBusExample(
    phone.runtime,
    "Seniorenzentrum St. Elisabeth/Annette-von-Droste-Hülshoff-Straße",
  );
const wakeUp = chain(
  setTime("06:13"),
  dispatch({ type: "wakeAlarmDismissed" }),
);
const startSteps = chain(
  saveSchool(),
  wakeUp,
  dispatch({ type: "routineStarted" }),
);
const reachBreakfast = chain(
  startSteps,
  completeStep("wash", "06:23"),
  completeStep("dress", "06:31"),
  setTime("06:35"),
);
const reachTeeth = chain(
  reachBreakfast,
  completeStep("breakfast", "06:44"),
  setTime("06:45"),
);
const finishSteps = chain(
  reachTeeth,
  completeStep("teeth", "06:46"),
  completeStep("shoes", "06:48"),
);
const leaveHome = chain(saveSchool(), travelUntil("06:57"));
const missBus = chain(
  setTime("07:02"),
  dispatch({ type: "missedConnectionReported" }),
);
const missLastBus = chain(
  leaveHome,
  (phone) =>
    phone.runtime.dispatcher.dispatch({
      type: "appointmentDeleted",
      appointmentId: "lessons",
    }),
  async (phone) => phone.device.network.setOnline(false),
  missBus,
);
const findNoConnection = chain(
  missLastBus,
  dispatch({ type: "onwardConnectionsLoaded", connections: [] }),
);
const cancelTrip = dispatch({
  type: "cantGoReported",
  reason: "sick",
  note: "",
});
const askFamily = chain(
  joinAsChild,
  saveSchool(),
  setTime("06:54"),
  cancelTrip,
);
const travelAbroad: Action = async (phone) =>
  phone.device.systemSettings.setUtcOffsetMs(0);
const stayFarFromHome = chain(
  saveSchool(),
  setPosition(SAMPLE_PLACES.villageHome, "still"),
  setTime("06:40"),
);
const childMode = { isChildMode: true };

export const entries: CatalogueEntry[] = [
  { name: "alarm-wake", setUp: chain(saveSchool(), setTime("06:13")) },
  {
    name: "alarm-wake-repeat",
    setUp: chain(saveSchool(), wakeUp, snoozeAt("06:18")),
  },
  {
    name: "alarm-leave-relaxed",
    setUp: chain(saveSchool(), travelUntil("06:54")),
  },
  {
    name: "alarm-leave-tight",
    setUp: chain(disruptBus({ delayMin: 3 }), saveSchool(), setTime("06:54")),
  },
  { name: "alarm-leave-hurry", setUp: chain(saveSchool(), snoozeAt("06:57")) },
  {
    name: "alarm-location-denied",
    setUp: chain(denyLocation, saveSchool(), setTime("06:53")),
  },
  {
    name: "alarm-manual",
    setUp: chain(
      denyLocation,
      saveSchool(),
      snoozeAt("06:53"),
      snoozeAt("06:54"),
      snoozeAt("06:55"),
      setTime("06:56"),
    ),
  },
  { name: "alarm-far", setUp: chain(stayFarFromHome, setTime("06:53")) },
  {
    name: "alarm-at-stop",
    setUp: chain(
      saveSchool(),
      (phone) =>
        changePlace(phone.runtime, "home", {
          lat: SAMPLE_STOPS.lindenplatz.lat + 0.001,
          lon: SAMPLE_STOPS.lindenplatz.lon,
        }),
      setTime("06:59"),
      setPosition(SAMPLE_STOPS.lindenplatz),
    ),
  },
  {
    name: "alarm-no-connection",
    setUp: chain(saveSchoolBus, setTime("07:04")),
  },
  { name: "alarm-long-stop", setUp: chain(saveSchoolBus, setTime("06:53")) },
  { name: "alarm-bike", setUp: chain(saveBikeRide, setTime("07:03")) },
  {
    name: "alarm-time-zone",
    setUp: chain(travelAbroad, saveSchool(), setTime("06:13")),
  },
  {
    name: "alarm-go-now",
    setUp: chain(
      askFamily,
      dispatch({ type: "cantGoAnswered", answer: "goNow" }),
    ),
  },
  {
    name: "alarm-cant-go",
    setUp: chain(saveSchool(), setTime("06:53")),
    interact: press("cantGo.open"),
  },
  { name: "alarm-cant-go-pending", setUp: askFamily },
  {
    name: "alarm-test",
    setUp: chain(
      (phone) =>
        phone.runtime.dispatcher.dispatch({ type: "testAlarmRequested" }),
      async ({ device: { clock } }) =>
        clock.setNowMs(clock.getNowMs() + 10 * SECOND_MS),
    ),
  },
  { name: "steps-start", setUp: chain(saveSchool(), wakeUp) },
  {
    name: "steps-far",
    setUp: chain(
      stayFarFromHome,
      setTime("06:41"),
      dispatch({ type: "routineStarted" }),
    ),
  },
  {
    name: "steps-postponed",
    setUp: chain(
      askFamily,
      dispatch({
        type: "cantGoAnswered",
        answer: "okLater",
        laterTime: "07:50",
      }),
      dispatch({ type: "routineStarted" }),
    ),
  },
  {
    name: "steps-already-up",
    setUp: chain(saveSchool(), setTime("05:50")),
    interact: press("alarm.skipWake"),
  },
  { name: "steps-relaxed", setUp: reachBreakfast },
  {
    name: "steps-tight",
    setUp: chain(disruptBus({ delayMin: 3 }), reachBreakfast),
  },
  {
    name: "steps-recovery",
    setUp: chain(startSteps, completeStep("wash", "06:29"), setTime("06:31")),
  },
  { name: "steps-done", setUp: chain(denyLocation, finishSteps) },
  {
    name: "steps-minimised",
    setUp: reachBreakfast,
    interact: press("common.collapse"),
  },
  {
    name: "steps-child-start",
    settings: childMode,
    setUp: chain(saveSchool(), wakeUp),
  },
  { name: "steps-child", settings: childMode, setUp: reachTeeth },
  {
    name: "steps-child-hurry",
    settings: childMode,
    setUp: chain(startSteps, completeStep("wash", "06:29")),
  },
  { name: "steps-child-done", settings: childMode, setUp: finishSteps },
  { name: "trip-to-stop", setUp: leaveHome },
  {
    name: "trip-early",
    setUp: chain(
      saveSchool(),
      setTime("06:36"),
      setPosition(SAMPLE_STOPS.lindenplatz),
    ),
  },
  {
    name: "trip-long-stop",
    setUp: chain(
      saveSchoolBus,
      setTime("06:55"),
      setPosition(SAMPLE_STOPS.lindenplatz),
    ),
  },
  { name: "trip-bike", setUp: chain(saveBikeRide, travelUntil("07:08")) },
  {
    name: "trip-arrival-question",
    setUp: chain(leaveHome, setTime("07:40")),
    interact: press("trip.confirmArrival"),
  },
  {
    name: "trip-riding",
    setUp: chain(disruptBus({ delayMin: 3 }), leaveHome, travelUntil("07:15")),
  },
  {
    name: "trip-platform",
    setUp: chain(disruptBus({ isPlatformChanged: true }), leaveHome),
  },
  {
    name: "trip-cancelled",
    setUp: chain(
      leaveHome,
      disruptBus({ isCancelled: true }),
      setTime("06:58"),
    ),
  },
  {
    name: "trip-transfer",
    setUp: chain(
      saveSchool({ weekdays: [3] }),
      grantPhonePlus,
      (phone) => saveTrainingExample(phone.runtime),
      travelUntil("16:38"),
      travelUntil("16:45"),
    ),
  },
  { name: "trip-to-destination", setUp: chain(leaveHome, setTime("07:20")) },
  {
    name: "trip-missed",
    setUp: chain(
      leaveHome,
      async (phone) => phone.device.network.setOnline(false),
      missBus,
    ),
  },
  { name: "trip-no-data", setUp: missLastBus },
  { name: "trip-no-connection", setUp: findNoConnection },
  {
    name: "trip-driven",
    setUp: chain(findNoConnection, dispatch({ type: "carRideReported" })),
  },
  { name: "outcome-on-time", setUp: chain(leaveHome, travelUntil("07:23")) },
  {
    name: "outcome-late",
    setUp: chain(leaveHome, missBus, travelUntil("07:43")),
  },
  {
    name: "outcome-unconfirmed",
    setUp: chain(
      saveSchool(),
      wakeUp,
      setTime("06:53"),
      travelUntil("06:57"),
      async (phone) => phone.device.location.setPosition(null),
      setTime("13:30"),
    ),
  },
  {
    name: "outcome-cancelled",
    setUp: chain(saveSchool(), setTime("06:13"), cancelTrip),
  },
  {
    name: "outcome-missed",
    setUp: chain(saveSchool(), setTime("06:53"), setTime("07:53")),
  },
  {
    name: "outcome-approved",
    setUp: chain(askFamily, dispatch({ type: "cantGoAnswered", answer: "ok" })),
  },
];
