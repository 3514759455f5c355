import { getDistanceMeters } from "@startklar/api-schema/public";

import {
  type Appointment,
  APPOINTMENT_DEFAULTS,
} from "../../models/Appointment";
import type { AppointmentDraft } from "../../models/EncryptedContent";
import type { Place } from "../../models/Place";
import { findHome } from "../places/placeSelectors";
import { getFreeAppointmentId } from "../planning/freeTier";
import type { AppContext } from "../state/Reconciler";
import { getBerlinDate } from "../time/berlinTime";
import { hasPlus } from "./hasPlus";

/** A saved place this near to the proposed destination is the same place. */
const SAME_PLACE_RADIUS_METERS = 50;

const MORNING_WAKE = { wakeMode: "alarm", wakeOffsetMin: 40 } as const;
const AFTERNOON_WAKE = { wakeMode: "notification", wakeOffsetMin: 15 } as const;

export function isDraftDestination(
  place: Place,
  { destination }: AppointmentDraft,
): boolean {
  return getDistanceMeters(place, destination) <= SAME_PLACE_RADIUS_METERS;
}

function getDestinationPlace(
  places: Place[],
  id: string,
  draft: AppointmentDraft,
): Place {
  const { destination } = draft;
  const savedPlace = places.find((place) => isDraftDestination(place, draft));
  return (
    savedPlace ?? {
      ...destination,
      id,
      // The author's home is not the recipient's, whose home selects the holidays.
      kind: destination.kind === "home" ? "other" : destination.kind,
      federalState: null,
      municipalHolidays: [],
      schoolGroup: "general",
    }
  );
}

/** Without Plus one appointment rings, by default the most frequent, which a proposal must not displace. */
async function keepFreeAppointment({
  dependencies,
  dispatcher,
}: AppContext): Promise<void> {
  const state = dispatcher.getState();
  const nowMs = dependencies.clock.getNowMs();
  const appointmentId = getFreeAppointmentId(state, getBerlinDate(nowMs));
  if (appointmentId && !hasPlus(state.account, nowMs)) {
    await dispatcher.dispatch({ type: "freeAppointmentChosen", appointmentId });
  }
}

/** The proposal's ID becomes that of the appointment and of a new place, so a repeat adds nothing. */
async function applyDraft(
  { dependencies, dispatcher }: AppContext,
  proposalId: string,
  draft: AppointmentDraft,
  home: Place,
): Promise<void> {
  const { title, arriveAt, weekdays, oneOffDate } = draft;
  const place = getDestinationPlace(
    dispatcher.getState().places,
    proposalId,
    draft,
  );
  const appointment: Appointment = {
    ...APPOINTMENT_DEFAULTS,
    ...(arriveAt < "12:00" ? MORNING_WAKE : AFTERNOON_WAKE),
    id: proposalId,
    title,
    arriveAt,
    weekdays,
    oneOffDate,
    originPlaceId: home.id,
    destinationPlaceId: place.id,
    steps: [],
    skipSchoolHolidays: place.kind === "school",
    createdAtMs: dependencies.clock.getNowMs(),
  };
  await dispatcher.dispatch({ type: "placeSaved", place });
  await dispatcher.dispatch({ type: "appointmentSaved", appointment });
  await dispatcher.dispatch({ type: "proposalApplied", proposalId });
}

/** The server's `accepted` is not enough: this device must have accepted or written that revision. */
export async function applyAcceptedProposals(
  context: AppContext,
): Promise<void> {
  const { account, places } = context.dispatcher.getState();
  const { snapshot, agreedRevisions, verified } = account;
  for (const { id, status, revision, toMemberId } of snapshot?.proposals ??
    []) {
    const draft = verified.drafts[id];
    const home = findHome(places);
    const isAgreed =
      status === "accepted" &&
      toMemberId === snapshot?.account.id &&
      agreedRevisions[id] === revision;
    if (isAgreed && draft && home) {
      await keepFreeAppointment(context);
      await applyDraft(context, id, draft, home);
    }
  }
}
