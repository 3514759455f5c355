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
  { name: "problem-on-main-screen", setUp: setUpProblems },
];
