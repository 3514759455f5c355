import assert from "node:assert";

import { MINUTE_MS, SECOND_MS } from "../../src/core/time/units";
import { buildRealtimeEvent } from "../fixtures/morningFixtures";
import type { RandomChoices } from "./createRandomChoices";
import type { SimulatedPhone } from "./createSimulatedPhone";
import { createSimulatedUser } from "./createSimulatedUser";
import { checkRinging, checkStoredState } from "./invariants";

/** Just before and at each deadline, once a snooze apart after it, and sparsely in between. */
function listInstants({ wakeAtMs, leaveAtMs, timeoutAtMs }): number[] {
  const listAround = (startMs: number) =>
    [-1, 0, 61, 122, 183, 244, 305].map(
      (offsetSec) => startMs + offsetSec * SECOND_MS,
    );
  return [
    ...listAround(wakeAtMs),
    ...[-20, -12, -6].map((offsetMin) => leaveAtMs + offsetMin * MINUTE_MS),
    ...listAround(leaveAtMs),
    ...[12, 31, 57].map((offsetMin) => leaveAtMs + offsetMin * MINUTE_MS),
    timeoutAtMs - SECOND_MS,
    timeoutAtMs,
  ];
}

/** The oracle knows nothing of it, since a delay must move no alarm. */
function reportDelay(
  phone: SimulatedPhone,
  occurrenceId: string,
  delayMin: number,
) {
  return phone.useApp(({ dispatcher }) => {
    const { plan } = dispatcher
      .getState()
      .occurrences.find(({ id }) => id === occurrenceId);
    return dispatcher.dispatch({
      ...buildRealtimeEvent([plan.connection.legs[0].tripId, delayMin]),
      occurrenceId,
    });
  });
}

/** Drives one date from before its wake alarm to after its timeout, and checks each moment. */
export async function simulateMorning(
  random: RandomChoices,
  phone: SimulatedPhone,
  household,
  day,
  counts,
): Promise<string> {
  const { device } = phone;
  const findPlace = (placeId: string) =>
    household.places.find(({ id }) => id === placeId);
  const origin = findPlace(day.originPlaceId);
  const { intent, history, act } = createSimulatedUser(random, phone, day, {
    origin,
    destination: findPlace("school"),
    steps: day.steps,
  });
  const faultProbability = random.pickItem([0, 0.1, 0.3]);
  const recoveryProbability = random.pickItem([0, 0.1, 0.3]);
  device.location.setPosition(origin);
  device.notifications.delivered.length = 0;
  phone.acknowledgedEvents.length = 0;

  for (const instantMs of listInstants(day)) {
    await phone.chooseFaults(faultProbability);
    await phone.setNowMs(instantMs);
    checkRinging(phone, day, history, false);
    if (household.hasPlus && random.isChosen(0.1)) {
      counts.reportedDelays += 1;
      await reportDelay(phone, day.occurrenceId, random.pickInteger(0, 25));
    }
    await act();
    const isRecovered = random.isChosen(recoveryProbability);
    if (isRecovered) {
      await phone.recover();
    }
    checkRinging(phone, day, history, isRecovered);
  }

  await phone.setNowMs(day.timeoutAtMs + 120 * MINUTE_MS);
  await phone.recover();
  const { status } = await checkStoredState(
    phone,
    day.occurrenceId,
    history.confirmedStepIds,
  );
  assert(
    [status, null].includes(history.expectedStatus),
    `Expected status=${history.expectedStatus} for intent=${intent}, got ${status}`,
  );
  if (
    device.permissions.statuses.alarms !== "granted" &&
    status === "missed" &&
    !history.hasLeftEarly
  ) {
    assert(
      device.notifications.delivered.some(({ id }) => id.includes("/leave/")),
      "No notification stood in for the leave alarm",
    );
  }
  return status;
}
