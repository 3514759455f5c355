import "./phone.css";
import "./polyfills";

import type { DevInfo } from "../../servers/devControlSchema";
import { sendControl } from "../controlApi";
import { createPhone } from "./createPhone";
import { launchSavedDevice } from "./devicePersistence";

// Inside the workbench the page has an `id`, keeps its data, and follows the workbench's clock.
// On its own it starts empty, and its clock stands still until `phone.setTime` moves it.
const phoneId = new URLSearchParams(location.search).get("id");
const phone = createPhone(await sendControl<DevInfo>("/info"));
await Promise.all([...document.fonts].map((font) => font.load()));

if (phoneId) {
  await launchSavedDevice(phone, phoneId);
  const { attachToWorkbench } = await import("./attachToWorkbench");
  attachToWorkbench(phone, phoneId);
} else {
  await phone.restart();
}
window.phone = phone;
