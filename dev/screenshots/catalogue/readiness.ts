import { saveSchoolExample } from "../../examples/schoolExample";
import type { Phone } from "../../preview/phone/Phone";
import type { CatalogueEntry } from "../CatalogueEntry";

async function setUpProblems({ device, runtime }: Phone): Promise<void> {
  await saveSchoolExample(runtime);
  Object.assign(device.systemSettings.condition, {
    alarmVolumePercent: 10,
    batteryPercent: 12,
  });
  device.permissions.statuses.backgroundLocation = "blocked";
  await runtime.synchronize("refresh");
}

export const entries: CatalogueEntry[] = [
  {
    name: "ready",
    async setUp(phone: Phone): Promise<void> {
      await saveSchoolExample(phone.runtime);
      await phone.navigate("Readiness");
    },
  },
  {
    name: "problems",
    async setUp(phone: Phone): Promise<void> {
      await setUpProblems(phone);
      await phone.navigate("Readiness");
    },
  },
  {
    name: "no-permissions",
    permissionStatus: "blocked",
    async setUp(phone: Phone): Promise<void> {
      await saveSchoolExample(phone.runtime);
      await phone.navigate("Readiness");
    },
  },
  { name: "no-alarm", setUp: (phone) => phone.navigate("Readiness") },
  {
    name: "test-started",
    setUp: (phone) => phone.navigate("Readiness"),
    interact: (page, t) =>
      page.getByRole("button", { name: t("readiness.test") }).click(),
  },
  { name: "problem-on-main-screen", setUp: setUpProblems },
  {
    name: "lost-alarm",
    async setUp(phone: Phone): Promise<void> {
      await saveSchoolExample(phone.runtime);
      await phone.settle();
      // The system drops every alarm, as after a force-stop.
      const { alarms } = phone.device;
      const { setSchedule } = alarms;
      alarms.setSchedule = (schedule) =>
        setSchedule({ ...schedule, alarms: [] });
      await alarms.setSchedule(alarms.getSchedule()!);
      await phone.setTime("20:00", "2027-01-12");
    },
    interact: (page, t) =>
      page.getByText(t("readiness.lostTitle")).scrollIntoViewIfNeeded(),
  },
];
