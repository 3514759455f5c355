import { createFakeClock } from "../../dev/fakes/createFakeClock";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice";
import { createRuntime } from "../../src/core/state/createRuntime";
import type { RandomChoices } from "./createRandomChoices";
import { createSimulatedApi } from "./createSimulatedApi";

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

class SimulatedFault extends Error {}

/** The real runtime on a fake device whose process, storage and event delivery fail at random. */
export function createSimulatedPhone({
  random,
  nowMs,
  timetable,
  counts,
  injectFault,
}: { random: RandomChoices } & Record<string, any>) {
  const device = createFakeDevice({ clock: createFakeClock(nowMs) });
  device.publicApi = createSimulatedApi(device.network, timetable);
  const acknowledgedEvents = [];
  let duplicateEvents = [];
  let isDeliveryDelayed = false;
  let writesUntilKill = Infinity;
  let appProcess = null;

  function kill() {
    appProcess?.runtime?.stop();
    appProcess = null;
    writesUntilKill = Infinity;
  }

  /** A killed process can write nothing, and it dies either just before or just after a write. */
  function guardWrite(owner, write) {
    const passCheckpoint = () => {
      if (owner === appProcess && (writesUntilKill -= 0.5) <= 0) {
        counts.kills += 1;
        kill();
      }
      if (owner !== appProcess) {
        throw new SimulatedFault("The process was killed");
      }
    };
    return async (value) => {
      passCheckpoint();
      await write(value);
      passCheckpoint();
    };
  }

  async function writeEntries(entries) {
    if (device.storage.rejectsWrites) {
      counts.failedWrites += 1;
      throw new SimulatedFault("The storage is full");
    }
    await device.storage.writeEntries(entries);
  }

  /** Sensors and the watch deliver late; the alarm module logs at once. */
  async function readEvents() {
    const events = await device.deviceEvents.readEvents();
    return [
      ...events.filter((event) => !isDeliveryDelayed || "alarmId" in event),
      ...duplicateEvents,
    ];
  }

  async function acknowledgeEvents(eventIds: string[]) {
    acknowledgedEvents.push(
      ...(await device.deviceEvents.readEvents()).filter(({ id }) =>
        eventIds.includes(id),
      ),
    );
    duplicateEvents = duplicateEvents.filter(
      ({ id }) => !eventIds.includes(id),
    );
    await device.deviceEvents.acknowledgeEvents(eventIds);
  }

  async function settle() {
    const settledProcess = appProcess;
    await settledProcess?.runtime.reconcileLoop.waitUntilIdle();
    for (const error of Object.values(
      settledProcess?.runtime.reconcileLoop.getFailures() ?? {},
    )) {
      if (!(error instanceof SimulatedFault)) {
        throw error;
      }
    }
  }

  async function launch() {
    if (appProcess) {
      return;
    }
    const owner = { runtime: null };
    appProcess = owner;
    counts.launches += 1;
    owner.runtime = await createRuntime(
      injectFault({
        ...device,
        storage: {
          ...device.storage,
          writeEntries: guardWrite(owner, writeEntries),
        },
        alarms: {
          ...device.alarms,
          setSchedule: guardWrite(owner, device.alarms.setSchedule),
        },
        deviceEvents: {
          ...device.deviceEvents,
          readEvents,
          acknowledgeEvents: guardWrite(owner, acknowledgeEvents),
        },
      }),
    );
    if (appProcess !== owner) {
      owner.runtime.stop();
    }
    await settle();
  }

  return {
    device,
    acknowledgedEvents,
    kill,
    launch,
    settle,
    getRuntime: () => appProcess?.runtime,

    async setNowMs(instantMs: number) {
      device.clock.setNowMs(instantMs);
      await settle();
    },

    /** Opens the app and acts. Resolves to whether the app confirmed the action. */
    async useApp(action): Promise<boolean> {
      await launch();
      const [result] = appProcess
        ? await Promise.allSettled([action(appProcess.runtime)])
        : [];
      if (
        result?.status === "rejected" &&
        !(result.reason instanceof SimulatedFault)
      ) {
        throw result.reason;
      }
      await settle();
      return result?.status === "fulfilled";
    },

    /** Chooses the faults of the next moment. */
    async chooseFaults(probability: number) {
      device.storage.rejectsWrites = random.isChosen(probability);
      isDeliveryDelayed = random.isChosen(probability);
      writesUntilKill = random.isChosen(probability)
        ? random.pickInteger(1, 6) / 2
        : Infinity;
      if (acknowledgedEvents.length > 0 && random.isChosen(probability)) {
        counts.duplicateEvents += 1;
        duplicateEvents.push(random.pickItem(acknowledgedEvents));
      }
      if (random.isChosen(probability / 2)) {
        device.network.setOnline(!device.network.isOnline());
      }
      await settle();
    },

    /** Ends all faults but a lost network, and lets the app catch up. */
    async recover() {
      device.storage.rejectsWrites = false;
      isDeliveryDelayed = false;
      writesUntilKill = Infinity;
      await launch();
      await appProcess.runtime.synchronize("update");
      await settle();
    },
  };
}
