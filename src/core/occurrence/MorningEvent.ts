import type { Connection } from "../../models/Connection";
import type { DeviceEvent } from "../../models/DeviceEvent";
import type { Cancellation } from "../../models/Occurrence";
import type { LegRealtime } from "../../models/TripProgress";

export type CantGoAnswer =
  | { answer: "ok" | "goNow" }
  /** "Be there at `laterTime`" (`HH:mm`). */
  | { answer: "okLater"; laterTime: string };

/** What can happen to one occurrence. An event that its status does not allow changes nothing. */
export type OccurrenceEvent =
  /** "Quiet for a moment", on the alarm that is due. */
  | { type: "snoozePressed" }
  /** "I'm up". */
  | { type: "wakeAlarmDismissed" }
  /** "I'm already up", shortly before the wake alarm. */
  | { type: "wakeAlarmSkipped" }
  | { type: "routineStarted" }
  | { type: "stepCompleted"; stepId: string }
  | { type: "stepReopened"; stepId: string }
  | { type: "stepsSkipped"; stepIds: string[] }
  /** Cancels, or becomes a request to the adults if this device must ask first. */
  | ({ type: "cantGoReported" } & Cancellation)
  | ({ type: "cantGoAnswered" } & CantGoAnswer)
  /** "Go after all". */
  | { type: "cancellationRetracted" }
  /** "I'm on my way". */
  | { type: "departureConfirmed" }
  /** "I am at home", although the fixes say otherwise. */
  | { type: "presenceAtOriginConfirmed" }
  | { type: "missedConnectionReported" }
  /** "I caught it after all". */
  | { type: "missedConnectionRetracted" }
  /** `connections` is null without network and cache. */
  | { type: "onwardConnectionsLoaded"; connections: Connection[] | null }
  /** "Someone is driving me". */
  | { type: "carRideReported" }
  | { type: "carRideRetracted" }
  /** Chosen by the user, or detected from the fixes. */
  | { type: "earlierConnectionTaken"; connection: Connection }
  | { type: "realtimeLoaded"; legs: LegRealtime[] }
  /** "I'm here", or the later answer to an unconfirmed arrival. */
  | { type: "arrivalConfirmed"; wasOnTime?: boolean }
  | { type: "outcomeAcknowledged" };

export type MorningEvent =
  | (OccurrenceEvent & { occurrenceId: string })
  /** The unacknowledged entries of the native log, oldest first. */
  | { type: "deviceEventsRead"; events: DeviceEvent[] }
  | { type: "testAlarmRequested" }
  | { type: "testAlarmDismissed" };
