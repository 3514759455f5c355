import { CommonActions } from "@react-navigation/native";
import { createRoot } from "react-dom/client";

import { type App, createApp } from "../../../src/app/createApp";
import { createHttpClient } from "../../../src/core/api/createHttpClient";
import type { HttpClient } from "../../../src/core/api/HttpClient";
import type { Runtime } from "../../../src/core/state/createRuntime";
import {
  getBerlinDate,
  toBerlinInstant,
} from "../../../src/core/time/berlinTime";
import { createFakeCamera } from "../../fakes/createFakeCamera";
import { createFakeClock } from "../../fakes/createFakeClock";
import {
  createFakeDevice,
  type FakeDevice,
} from "../../fakes/createFakeDevice";
import { createRequestTracker } from "../../fakes/createRequestTracker";
import { FakeMapView } from "../../fakes/FakeMapView";
import { SAMPLE_PLACES } from "../../region/samplePlaces";
import type { DevInfo } from "../../servers/devControlSchema";
import { sendControl } from "../controlApi";
import { openLink } from "./openLink";
import type { Phone, ResetOptions } from "./Phone";
import { drawStatusBar } from "./statusBar";

const RENDER_WAIT_MS = 40;
/** Navigation never becomes ready if the first screen throws. */
const MAX_LAUNCH_WAIT_COUNT = 100;

function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RENDER_WAIT_MS));
}

export function createPhone(info: DevInfo): Phone {
  const root = createRoot(document.getElementById("app")!);
  const camera = createFakeCamera();
  const requestTracker = createRequestTracker();
  const connectServer = (baseUrl: string): HttpClient =>
    requestTracker.trackRequests(createHttpClient(baseUrl));
  let device = createDevice({ nowMs: info.nowMs });
  let app: App;
  let runtime: Runtime | null = null;

  function createDevice({
    nowMs,
    permissionStatus = "requestable",
    languageCode,
    storageEntries,
  }: ResetOptions): FakeDevice {
    const newDevice = createFakeDevice({
      clock: createFakeClock(nowMs ?? device.clock.getNowMs()),
      publicHttpClient: connectServer("/api/public"),
      accountHttpClient: connectServer("/api/account"),
      position: info.isSampleRegion ? SAMPLE_PLACES.home : info.center,
      MapView: FakeMapView,
      QrScanner: camera.QrScanner,
      permissionStatus,
      languageCode,
      storageEntries,
    });
    newDevice.links.onLink((link) =>
      openLink(app.navigationRef, newDevice, link),
    );
    return newDevice;
  }

  async function settle(): Promise<void> {
    do {
      await requestTracker.waitForRequests();
      await runtime?.reconcileLoop.waitUntilIdle();
      await waitForRender();
    } while (requestTracker.hasPendingRequests());
    drawStatusBar(device);
  }

  async function launchApp(settings?: ResetOptions["settings"]): Promise<void> {
    runtime?.stop();
    app = createApp(device);
    const [result] = await Promise.allSettled([app.loadRuntime()]);
    // After a rejection, the app shows its own screen for unusable data.
    runtime = result.status === "fulfilled" ? result.value : null;
    if (settings) {
      await runtime?.dispatcher.dispatch({
        type: "settingsChanged",
        changes: settings,
      });
    }
    root.render(<app.Root />);
    for (
      let attempt = 0;
      runtime &&
      !app.navigationRef.isReady() &&
      attempt < MAX_LAUNCH_WAIT_COUNT;
      attempt += 1
    ) {
      await waitForRender();
    }
    await settle();
  }

  return {
    info,
    camera,
    settle,
    sendControl,
    get device() {
      return device;
    },
    get runtime() {
      if (!runtime) {
        throw new Error(
          "The app has no runtime, because its stored data is unusable",
        );
      }
      return runtime;
    },
    reset(options = {}) {
      device = createDevice(options);
      return launchApp(options.settings);
    },
    restart: () => launchApp(),
    async setTime(timeOfDay, date = getBerlinDate(device.clock.getNowMs())) {
      const nowMs = toBerlinInstant(date, timeOfDay);
      await sendControl("/clock", { nowMs });
      device.clock.setNowMs(nowMs);
      await settle();
    },
    navigate(name, params) {
      app.navigationRef.dispatch(
        CommonActions.navigate(name, params, { pop: true }),
      );
      return settle();
    },
  };
}
