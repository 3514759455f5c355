import type { Runtime } from "../../src/core/state/createRuntime";
import {
  type Appointment,
  APPOINTMENT_DEFAULTS,
} from "../../src/models/Appointment";
import type { Place, PlaceKind } from "../../src/models/Place";
import type { Step, StepKind } from "../../src/models/Step";
import {
  SAMPLE_PLACES,
  SAMPLE_TOWN,
  type SamplePlace,
} from "../region/samplePlaces";

const TEXTS = {
  de: {
    home: "Zuhause",
    school: "Schule",
    training: "Training",
    wash: "Waschen",
    dress: "Anziehen",
    breakfast: "Frühstücken",
    teeth: "Zähne putzen",
    shoes: "Schuhe und Jacke",
    sportsGear: "Sporttasche packen",
  },
  en: {
    home: "Home",
    school: "School",
    training: "Training",
    wash: "Wash",
    dress: "Get dressed",
    breakfast: "Breakfast",
    teeth: "Brush teeth",
    shoes: "Shoes and jacket",
    sportsGear: "Pack sports bag",
  },
};
type TextKey = keyof typeof TEXTS.de;

function getText({ i18n }: Runtime, key: TextKey): string {
  return TEXTS[i18n.language === "de" ? "de" : "en"][key];
}

/** The place's ID is its kind. */
function savePlace(
  runtime: Runtime,
  kind: PlaceKind & TextKey,
  { lat, lon, address }: SamplePlace,
): Promise<void> {
  const place: Place = {
    id: kind,
    kind,
    lat,
    lon,
    name: getText(runtime, kind),
    address: `${address}, ${SAMPLE_TOWN.name}`,
    federalState: kind === "home" ? SAMPLE_TOWN.federalState : null,
    municipalHolidays: [],
    schoolGroup: "general",
  };
  return runtime.dispatcher.dispatch({ type: "placeSaved", place });
}

/** The step's ID is its kind. */
function buildStep(
  runtime: Runtime,
  kind: StepKind & TextKey,
  durationMin: number,
): Step {
  return {
    id: kind,
    kind,
    label: getText(runtime, kind),
    durationMin,
    isOptional: kind === "breakfast",
  };
}

async function saveAppointment(
  runtime: Runtime,
  appointment: Omit<
    Appointment,
    keyof typeof APPOINTMENT_DEFAULTS | "createdAtMs" | "originPlaceId"
  >,
  overrides: Partial<Appointment>,
): Promise<void> {
  await runtime.dispatcher.dispatch({
    type: "appointmentSaved",
    appointment: {
      ...APPOINTMENT_DEFAULTS,
      originPlaceId: "home",
      createdAtMs: runtime.dependencies.clock.getNowMs(),
      ...appointment,
      ...overrides,
    },
  });
  await runtime.synchronize("update");
}

export async function saveHomeAndSchool(runtime: Runtime): Promise<void> {
  await savePlace(runtime, "home", SAMPLE_PLACES.home);
  await savePlace(runtime, "school", SAMPLE_PLACES.school);
}

/** Home, School, and "07:30 on weekdays": wake 06:13, leave 06:53, bus 62 at 07:01, arrive 07:23. */
export async function saveSchoolExample(
  runtime: Runtime,
  overrides: Partial<Appointment> = {},
): Promise<void> {
  await saveHomeAndSchool(runtime);
  await saveAppointment(
    runtime,
    {
      id: "lessons",
      title: getText(runtime, "school"),
      destinationPlaceId: "school",
      arriveAt: "07:30",
      weekdays: [1, 2, 3, 4, 5],
      wakeOffsetMin: 40,
      wakeMode: "alarm",
      skipSchoolHolidays: true,
      steps: [
        buildStep(runtime, "wash", 10),
        buildStep(runtime, "dress", 8),
        buildStep(runtime, "breakfast", 13),
        buildStep(runtime, "teeth", 4),
        buildStep(runtime, "shoes", 5),
      ],
    },
    overrides,
  );
}

/** A second appointment, with a transfer. It needs the saved Home, and Plus to ring. */
export async function saveTrainingExample(
  runtime: Runtime,
  overrides: Partial<Appointment> = {},
): Promise<void> {
  await savePlace(runtime, "training", SAMPLE_PLACES.sportsGround);
  await saveAppointment(
    runtime,
    {
      id: "training",
      title: getText(runtime, "training"),
      destinationPlaceId: "training",
      arriveAt: "17:10",
      weekdays: [2, 4],
      wakeOffsetMin: 15,
      wakeMode: "notification",
      skipSchoolHolidays: false,
      steps: [buildStep(runtime, "sportsGear", 10)],
    },
    overrides,
  );
}
