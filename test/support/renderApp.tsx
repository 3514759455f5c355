import { createFakeCamera } from "../../dev/fakes/createFakeCamera";
import {
  createFakeDevice,
  type FakeDeviceOptions,
} from "../../dev/fakes/createFakeDevice";
import { FakeMapView } from "../../dev/fakes/FakeMapView";
import { SAMPLE_PLACES } from "../../dev/region/samplePlaces";
import { createApp } from "../../src/app/createApp";
import type { AppEvent } from "../../src/core/state/AppEvent";
import type { Runtime } from "../../src/core/state/createRuntime";
import type { Settings } from "../../src/models/Settings";
import { createTestWorld, type TestWorld } from "./createTestWorld";
import { createUserActions } from "./createUserActions";
import { mountApp } from "./mountApp";

interface RenderAppOptions extends Omit<FakeDeviceOptions, "clock"> {
  /** Pass another app's world to run beside it. */
  world?: TestWorld;
  nowMs?: number;
  /** Onboarding is complete unless this says otherwise. */
  settings?: Partial<Settings>;
  /** Prepares the state before the first render. */
  setUp?: (runtime: Runtime) => Promise<unknown>;
  initialLink?: string;
}

/** Renders the real app on a fake device at the sample home, with the real public server. */
export async function renderApp({
  world: sharedWorld,
  nowMs,
  settings,
  setUp,
  initialLink,
  ...deviceOptions
}: RenderAppOptions = {}) {
  const world = sharedWorld ?? (await createTestWorld({ nowMs }));
  const {
    publicHttpClient = world.publicServer.httpClient,
    accountHttpClient,
  } = deviceOptions;
  const camera = createFakeCamera();
  const device = createFakeDevice({
    clock: world.clock,
    position: SAMPLE_PLACES.home,
    MapView: FakeMapView,
    QrScanner: camera.QrScanner,
    ...deviceOptions,
    publicHttpClient: world.trackRequests(publicHttpClient),
    accountHttpClient:
      accountHttpClient && world.trackRequests(accountHttpClient),
  });
  device.links.initialLink = initialLink ?? null;

  async function launchApp(prepareState?: (runtime: Runtime) => Promise<void>) {
    const { Root, loadRuntime, navigationRef } = createApp(device);
    const runtime = await loadRuntime();
    world.runtimes.add(runtime);
    await world.settle(() => prepareState?.(runtime));
    const view = mountApp(Root);
    await world.settle();
    return { view, runtime, navigationRef };
  }

  let process = await launchApp(async (runtime) => {
    await runtime.dispatcher.dispatch({
      type: "settingsChanged",
      changes: { isOnboardingComplete: true, ...settings },
    });
    await setUp?.(runtime);
  });

  return {
    ...createUserActions(() => process.view, world),
    world,
    device,
    camera,
    /** Testing Library's queries for this app. */
    get screen() {
      return process.view;
    },
    get runtime() {
      return process.runtime;
    },
    getState: () => process.runtime.dispatcher.getState(),
    getRouteName: () => process.navigationRef.getCurrentRoute()?.name,
    dispatch: (event: AppEvent) =>
      world.settle(() => process.runtime.dispatcher.dispatch(event)),
    navigate: (name: string, params?: object) =>
      world.settle(() => process.navigationRef.navigate(name, params)),
    goBack: () => world.settle(() => process.navigationRef.goBack()),
    /** Kills the process, runs `whileClosed`, and launches the app on the same device. */
    async restart(whileClosed?: () => unknown) {
      process.view.unmount();
      process.runtime.stop();
      world.runtimes.delete(process.runtime);
      device.links.initialLink = null;
      await whileClosed?.();
      process = await launchApp();
    },
  };
}
