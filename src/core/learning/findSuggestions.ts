import type { Appointment } from "../../models/Appointment";
import type { HistoryRecord } from "../../models/HistoryRecord";
import type { ProgressState } from "../../models/ProgressState";
import { groupBy } from "../statistics/groupBy";
import { addCalendarDays } from "../time/calendar";
import { type LearningTarget, listLearningTargets } from "./learningTargets";

const MIN_DEVIATING_SAMPLE_COUNT = 5;
const MIN_DEVIATION_MIN = 2;
/** Habits change, so only the latest samples count. */
const MAX_SAMPLE_COUNT = 10;
const MAX_SAMPLE_AGE_DAY_COUNT = 183;

interface Sample {
  date: string;
  /** Not rounded. */
  durationMin: number;
}

export interface Suggestion {
  id: string;
  appointmentId: string;
  target: LearningTarget;
  proposedMin: number;
  /** In chronological order. */
  samples: Sample[];
  lastSampleDate: string;
}

function getMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  const lower = sorted[Math.floor(middleIndex)] ?? NaN;
  const upper = sorted[Math.ceil(middleIndex)] ?? NaN;
  return (lower + upper) / 2;
}

/** The median, if it and enough samples deviate from `currentMin` in the same direction. */
function proposeDurationMin(
  samples: Sample[],
  currentMin: number,
): number | null {
  const durationsMin = samples.map(({ durationMin }) => durationMin);
  const proposedMin = Math.max(1, Math.round(getMedian(durationsMin)));
  const direction = Math.sign(proposedMin - currentMin);
  const isDeviating = (durationMin: number) =>
    (durationMin - currentMin) * direction >= MIN_DEVIATION_MIN;
  return isDeviating(proposedMin) &&
    durationsMin.filter(isDeviating).length >= MIN_DEVIATING_SAMPLE_COUNT
    ? proposedMin
    : null;
}

function listSamples(records: HistoryRecord[], key: string): Sample[] {
  const samples: Sample[] = [];
  for (const { date, measurements } of [...records].reverse()) {
    const measurement = measurements.find(({ targetKey }) => targetKey === key);
    if (measurement) {
      samples.unshift({ date, durationMin: measurement.durationSec / 60 });
    }
    if (samples.length === MAX_SAMPLE_COUNT) {
      break;
    }
  }
  return samples;
}

/** `records` must be in chronological order. */
export function findSuggestions(
  records: HistoryRecord[],
  appointments: Appointment[],
  dismissedSampleDates: ProgressState["dismissedSampleDates"],
  today: string,
): Suggestion[] {
  const firstDate = addCalendarDays(today, -MAX_SAMPLE_AGE_DAY_COUNT);
  const recordsByAppointmentId = groupBy(
    records.filter(({ date }) => date >= firstDate),
    ({ appointmentId }) => appointmentId,
  );

  function findSuggestion(
    appointmentId: string,
    target: LearningTarget,
  ): Suggestion | [] {
    const id = `${appointmentId}/${target.key}`;
    const samples = listSamples(
      recordsByAppointmentId.get(appointmentId) ?? [],
      target.key,
    ).filter(({ date }) => date > (dismissedSampleDates[id] ?? ""));
    const lastSampleDate = samples.at(-1)?.date;
    const proposedMin = proposeDurationMin(samples, target.currentMin);
    return proposedMin !== null && lastSampleDate
      ? { id, appointmentId, target, proposedMin, samples, lastSampleDate }
      : [];
  }

  return appointments.flatMap((appointment) =>
    listLearningTargets(appointment).flatMap((target) =>
      findSuggestion(appointment.id, target),
    ),
  );
}
