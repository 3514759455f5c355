import {
  addChild,
  foundFamily,
  getMemberId,
} from "../../dev/family/sampleFamily";
import { createFamilyBackend } from "./createFamilyBackend";
import { createTestWorld } from "./createTestWorld";
import { renderApp } from "./renderApp";

/** A test world with the account server, for several rendered apps. */
export async function createFamilyWorld() {
  const world = await createTestWorld();
  const backend = await createFamilyBackend(world.clock, world.publicServer);

  async function renderConnectedApp(options = {}) {
    const app = await renderApp({
      world,
      accountHttpClient: backend.httpClient,
      ...options,
    });
    backend.connectDevice(app.device);
    return app;
  }

  /** "Mama", the admin who pays for Plus, and "Mia". */
  async function renderParentAndChild({ hasConsent = true } = {}) {
    const parent = await renderConnectedApp({
      setUp: (runtime) => foundFamily(runtime, backend.readCode),
    });
    const child = await renderConnectedApp({
      setUp: (runtime) => addChild(parent.runtime, runtime, { hasConsent }),
    });
    return {
      parent,
      child,
      parentId: getMemberId(parent.runtime),
      childId: getMemberId(child.runtime),
    };
  }

  return {
    world,
    backend,
    readCode: backend.readCode,
    renderApp: renderConnectedApp,
    renderParentAndChild,
  };
}
