import type { AppState } from "../../models/AppState";
import type { Plan, PlannedOccurrence } from "../../models/Plan";
import type { ExcludedLeg, PlanNotice } from "../../models/PlanningState";
import { getAlightingStop, getBoardingStop, isSelfPaced } from "./connections";
import { findExcludedLeg } from "./selectConnection";

function getNoticeTimes({
  wakeAtMs,
  leaveAtMs,
  connection,
}: Plan): PlanNotice["current"] {
  return { wakeAtMs, leaveAtMs, departureAtMs: connection.departureAtMs };
}

function findReason(
  previous: Plan,
  current: Plan,
  excludedLegs: ExcludedLeg[],
  isTimetableUpdate: boolean,
): PlanNotice["reason"] | null {
  const excludedLeg = findExcludedLeg(excludedLegs, previous.connection);
  if (excludedLeg) {
    return findExcludedLeg([excludedLeg], current.connection)
      ? null
      : excludedLeg.reason;
  }
  if (!isTimetableUpdate) {
    return null;
  }
  const hasOtherStop = [getBoardingStop, getAlightingStop].some(
    (getStop) =>
      getStop(previous.connection).stopName !==
      getStop(current.connection).stopName,
  );
  if (hasOtherStop && !isSelfPaced(previous.connection.legs[0])) {
    return "stopChanged";
  }
  return previous.connection.departureAtMs === current.connection.departureAtMs
    ? null
    : "timetableChanged";
}

function buildNotice(
  previous: PlannedOccurrence | undefined,
  current: PlannedOccurrence,
  excludedLegs: ExcludedLeg[],
  isTimetableUpdate: boolean,
): PlanNotice | null {
  if (
    !previous?.plan ||
    !current.plan ||
    previous.arriveByMs !== current.arriveByMs
  ) {
    return null;
  }
  const reason = findReason(
    previous.plan,
    current.plan,
    excludedLegs,
    isTimetableUpdate,
  );
  return (
    reason && {
      occurrenceId: current.id,
      appointmentId: current.appointmentId,
      date: current.date,
      reason,
      previous: getNoticeTimes(previous.plan),
      current: getNoticeTimes(current.plan),
      isNotified: false,
    }
  );
}

/** Negative if the leave time has moved ahead. */
export function getLeaveShiftMs({ previous, current }: PlanNotice): number {
  return current.leaveAtMs - previous.leaveAtMs;
}

/** Without the notices of a change that has already applied to a departure. */
function listOpenNotices(notices: PlanNotice[], nowMs: number): PlanNotice[] {
  const pastNotices = notices.filter(
    ({ current, reason }) =>
      current.departureAtMs <= nowMs &&
      (reason === "timetableChanged" || reason === "stopChanged"),
  );
  return notices.filter(
    (notice) =>
      !pastNotices.some(
        (past) =>
          past.reason === notice.reason &&
          getLeaveShiftMs(past) === getLeaveShiftMs(notice),
      ),
  );
}

/** The notices after one appointment was replanned. One whose times no longer apply is dropped. */
export function updateNotices(
  before: AppState,
  after: AppState,
  {
    appointmentId,
    isTimetableUpdate,
  }: { appointmentId: string; isTimetableUpdate: boolean },
  nowMs: number,
): PlanNotice[] {
  const { notices, excludedLegs } = before.planning;
  const previousOccurrences = before.occurrences.filter(
    (item) => item.appointmentId === appointmentId,
  );
  const openNotices = listOpenNotices(
    notices.filter((notice) => notice.appointmentId === appointmentId),
    nowMs,
  );
  const ownNotices = after.occurrences
    .filter(
      (item) => item.appointmentId === appointmentId && item.arriveByMs > nowMs,
    )
    .flatMap((current) => {
      const previous = previousOccurrences.find(({ id }) => id === current.id);
      const notice =
        buildNotice(previous, current, excludedLegs, isTimetableUpdate) ??
        openNotices.find(
          ({ occurrenceId, current: { wakeAtMs, leaveAtMs } }) =>
            occurrenceId === current.id &&
            wakeAtMs === current.plan?.wakeAtMs &&
            leaveAtMs === current.plan.leaveAtMs,
        );
      return notice ? [notice] : [];
    });
  return [
    ...notices.filter((notice) => notice.appointmentId !== appointmentId),
    ...ownNotices,
  ].sort((first, second) => first.current.leaveAtMs - second.current.leaveAtMs);
}

/** One group per appointment, each led by its earliest notice. */
export function groupNotices(
  notices: PlanNotice[],
): [PlanNotice, ...PlanNotice[]][] {
  const groups = new Map<string, [PlanNotice, ...PlanNotice[]]>();
  for (const notice of notices) {
    const group = groups.get(notice.appointmentId);
    groups.set(notice.appointmentId, group ? [...group, notice] : [notice]);
  }
  return [...groups.values()];
}
