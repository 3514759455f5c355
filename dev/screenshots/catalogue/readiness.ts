import { saveSchoolExample } from "../../examples/schoolExample";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";

const setUpSchool = ({ runtime }: Phone) => saveSchoolExample(runtime);

async function setUpProblems({ device, runtime }: Phone): Promise<void> {
  await saveSchoolExample(runtime);
  Object.assign(device.systemSettings.condition, {
    alarmVolumePercent: 10,
    batteryPercent: 12,
  });
  device.permissions.statuses.backgroundLocation = "blocked";
  await runtime.synchronize("refresh");
}

/** The system drops every alarm, as after a force-stop. */
async function setUpLostAlarm(phone: Phone): Promise<void> {
  const { alarms } = phone.device;
  const { setSchedule } = alarms;
  alarms.setSchedule = (schedule) => setSchedule({ ...schedule, alarms: [] });
  await setUpSchool(phone);
  await phone.settle();
  await phone.setTime("20:00", "2027-01-12");
}

function createEntry(
  name: string,
  prepare?: (phone: Phone) => Promise<unknown>,
): CatalogueEntry {
  return {
    name,
    async setUp(phone) {
      await prepare?.(phone);
      await phone.navigate("Readiness");
    },
  };
}

export const entries: CatalogueEntry[] = [
  createEntry("ready", setUpSchool),
  {
    ...createEntry("ready-end", setUpSchool),
    interact: (page, t) =>
      page
        .getByRole("button", { name: t("common.openSettings") })
        .scrollIntoViewIfNeeded(),
  },
  createEntry("problems", setUpProblems),
  {
    ...createEntry("no-permissions", setUpSchool),
    permissionStatus: "blocked",
  },
  createEntry("no-alarm"),
  {
    ...createEntry("test-started", setUpSchool),
    interact: (page, t) =>
      page.getByRole("button", { name: t("readiness.test") }).click(),
  },
  { name: "problem-on-main-screen", setUp: setUpProblems },
  { name: "lost-alarm-on-main-screen", setUp: setUpLostAlarm },
  createEntry("lost-alarm", setUpLostAlarm),
];
