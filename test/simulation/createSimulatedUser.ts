import { snoozeAlarm } from "../../src/core/occurrence/alarms/alarmService";
import { MINUTE_MS } from "../../src/core/time/units";
import { moveWest } from "../fixtures/morningFixtures";
import type { RandomChoices } from "./createRandomChoices";
import type { SimulatedPhone } from "./createSimulatedPhone";

const INTENTS = [
  "leave",
  "leave",
  "leaveLate",
  "leaveEarly",
  "leaveAndReturn",
  "stayHome",
  "cancel",
  "cancelOnWatch",
];
const TRAVEL_MS = 25 * MINUTE_MS;

/** Someone who lives through one morning, and keeps their own account of it for the invariants. */
export function createSimulatedUser(
  random: RandomChoices,
  phone: SimulatedPhone,
  day,
  { origin, destination, steps },
) {
  const { device } = phone;
  const { occurrenceId, wakeAtMs, leaveAtMs } = day;
  const intent = random.pickItem(INTENTS);
  const isLocationDenied = device.permissions.statuses.location !== "granted";
  const actionAtMs =
    leaveAtMs +
    MINUTE_MS *
      random.pickInteger(
        ...({ leave: [0, 2], leaveLate: [3, 30], leaveEarly: [-15, -5] }[
          intent
        ] ?? [-20, 20]),
      );
  const history = {
    hasEnded: false,
    mayHaveEnded: false,
    wasSilenced: false,
    hasLeftEarly: false,
    mayBeAwake: false,
    snoozedAtMs: -Infinity,
    snoozeCounts: { wake: 0, leave: 0 },
    rungAlarmIds: { wake: new Set(), leave: new Set() },
    dismissedAlarmIds: new Set(),
    confirmedStepIds: [],
    expectedStatus: "missed",
  };
  const dispatch = (event) =>
    phone.useApp(({ dispatcher }) =>
      dispatcher.dispatch({ ...event, occurrenceId }),
    );
  const findRingingAlarm = () => device.alarms.getRingingAlarms()[0];

  async function snooze(alarm) {
    history.snoozedAtMs = device.clock.getNowMs();
    if (random.isChosen(0.5)) {
      device.alarms.snoozeFromNotification(alarm.id);
    } else {
      await phone.useApp((runtime) => snoozeAlarm(runtime, occurrenceId));
    }
    const isSilenced =
      !findRingingAlarm() &&
      device.alarms.getSchedule().alarms.some(({ id }) => id === alarm.id);
    history.snoozeCounts[alarm.kind] += isSilenced ? 1 : 0;
  }

  async function dismiss(alarm) {
    history.mayBeAwake = true;
    if (random.isChosen(0.5)) {
      device.alarms.dismissFromNotification(alarm.id);
    } else {
      await dispatch({ type: "wakeAlarmDismissed" });
    }
    if (findRingingAlarm()?.id !== alarm.id) {
      history.dismissedAlarmIds.add(alarm.id);
    }
  }

  async function completeStep() {
    const stepId = steps[history.confirmedStepIds.length].id;
    history.mayBeAwake = true;
    if (await dispatch({ type: "stepCompleted", stepId })) {
      history.confirmedStepIds.push(stepId);
    }
  }

  async function cancel() {
    history.mayHaveEnded = true;

    if (intent === "cancelOnWatch") {
      device.deviceEvents.appendEvent({
        type: "watchTripCancelled",
        occurrenceId,
        reason: "sick",
      });
    }
    history.hasEnded =
      intent === "cancelOnWatch" ||
      (await dispatch({ type: "cantGoReported", reason: "sick", note: "" }));
    // A process that dies right after its write has cancelled without confirming it.
    history.expectedStatus = history.hasEnded ? "cancelled" : null;
  }

  async function leave(nowMs: number) {
    if (isLocationDenied) {
      history.mayHaveEnded = true;
      await dispatch({ type: "departureConfirmed" });
      history.hasEnded = phone
        .getRuntime()
        ?.dispatcher.getState()
        .occurrences.some(
          ({ id, leftAtMs }) => id === occurrenceId && leftAtMs !== null,
        );
      history.expectedStatus = history.hasEnded ? "arrived" : null;
      return;
    }
    const hasArrived = nowMs >= actionAtMs + TRAVEL_MS;
    device.location.setPosition(
      hasArrived
        ? destination
        : moveWest(origin, 200 + (nowMs - actionAtMs) / 1000),
      hasArrived ? "still" : "walking",
    );
    Object.assign(history, {
      hasEnded: true,
      mayHaveEnded: true,
      expectedStatus: "arrived",
    });
  }

  /** The phone's position drifts indoors, the user takes out the bins, or goes out and comes back. */
  function moveAroundHome(nowMs: number) {
    const isOnErrand =
      intent === "leaveAndReturn" &&
      nowMs > wakeAtMs &&
      nowMs < leaveAtMs - 10 * MINUTE_MS;
    if (isOnErrand) {
      Object.assign(history, { hasLeftEarly: true, mayBeAwake: true });
      device.location.setPosition(moveWest(origin, 250), "walking");
    } else if (history.hasLeftEarly || random.isChosen(0.8)) {
      device.location.setPosition(origin);
    } else {
      device.location.setPosition(
        ...random.pickItem([
          [moveWest(origin, 400), "still", 30],
          [moveWest(origin, 400), "still", 0],
          [moveWest(origin, 30), "walking"],
        ]),
      );
    }
    return isOnErrand;
  }

  async function act() {
    const nowMs = device.clock.getNowMs();
    const isActionDue = nowMs >= actionAtMs && nowMs < day.timeoutAtMs;
    if (isActionDue && intent.startsWith("cancel") && !history.hasEnded) {
      await cancel();
    } else if (
      isActionDue &&
      ["leave", "leaveLate", "leaveEarly"].includes(intent) &&
      !(isLocationDenied && history.hasEnded)
    ) {
      await leave(nowMs);
    } else if (
      !history.mayHaveEnded &&
      !moveAroundHome(nowMs) &&
      !history.hasLeftEarly &&
      nowMs >= wakeAtMs &&
      nowMs < leaveAtMs
    ) {
      if (
        history.confirmedStepIds.length < steps.length &&
        random.isChosen(0.15)
      ) {
        await completeStep();
      }
    }
    await phone.settle();
    const alarm = findRingingAlarm();
    if (alarm && random.isChosen(0.7)) {
      await (alarm.isDismissible && random.isChosen(0.3)
        ? dismiss(alarm)
        : snooze(alarm));
    }
    await phone.settle();
  }

  return { intent, history, act };
}
