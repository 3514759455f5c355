import { createProposal } from "../../src/core/account/proposalService";
import type { Runtime } from "../../src/core/state/createRuntime";
import type { Appointment } from "../../src/models/Appointment";
import { saveSchoolExample } from "../examples/schoolExample";
import type { Phone } from "../preview/phone/Phone";
import { SAMPLE_PLACES } from "../region/samplePlaces";
import { createInboxReader, startCompanion } from "./phoneFamily";
import {
  addChild,
  foundFamily,
  getMemberId,
  SAMPLE_PROFILES,
} from "./sampleFamily";

// Situations for the screenshots. The phone is one member; the others have no screens.

const SCHOOL_DATE = "2027-01-12";

type Companion = Awaited<ReturnType<typeof startCompanion>>;

export async function openFamilyTab(phone: Phone): Promise<void> {
  await phone.runtime.synchronize("refresh");
  await phone.navigate("Tabs", { screen: "Family" });
}

export function openFamilyTabAfter(
  prepareState: (phone: Phone) => Promise<unknown>,
): (phone: Phone) => Promise<void> {
  return async (phone) => {
    await prepareState(phone);
    await openFamilyTab(phone);
  };
}

export function startAsParent(phone: Phone): Promise<void> {
  return foundFamily(phone.runtime, createInboxReader(phone));
}

/** Adds Mia, or another child, to the family of `phone`. */
export async function addCompanionChild(
  phone: Phone,
  options?: Parameters<typeof addChild>[2],
): Promise<Companion> {
  const child = await startCompanion(phone);
  await addChild(phone.runtime, child, options);
  return child;
}

export async function startCompanionParent(phone: Phone): Promise<Companion> {
  const parent = await startCompanion(phone);
  await foundFamily(parent, createInboxReader(phone));
  return parent;
}

/** Makes `phone` Mia's, and returns her mother's. */
export async function startAsChild(
  phone: Phone,
  options?: Parameters<typeof addChild>[2],
): Promise<Companion> {
  const parent = await startCompanionParent(phone);
  await addChild(parent, phone.runtime, options);
  return parent;
}

/** Mia shares her school trip with `phone`. */
export async function addSharingChild(
  phone: Phone,
  shareMode: Appointment["shareMode"],
): Promise<Companion> {
  await startAsParent(phone);
  const child = await addCompanionChild(phone);
  await saveSchoolExample(child, {
    shareWith: [getMemberId(phone.runtime)],
    shareMode,
  });
  return child;
}

export async function advanceTrip(
  phone: Phone,
  child: Companion,
  timeOfDay: string,
): Promise<void> {
  await phone.setTime(timeOfDay, SCHOOL_DATE);
  await child.synchronize("update");
}

/** Mia shares her school trip with `phone`, and is on the bus at 07:10. */
export async function startSharedTrip(
  phone: Phone,
  shareMode: Appointment["shareMode"],
): Promise<Companion> {
  const child = await addSharingChild(phone, shareMode);
  const { stopTimes } =
    child.dispatcher.getState().occurrences[0].plan!.connection.legs[0];
  await advanceTrip(phone, child, "06:58");
  child.dependencies.location.setPosition(stopTimes[0], "walking");
  await child.synchronize("update");
  child.dependencies.location.setPosition(
    stopTimes[Math.floor(stopTimes.length / 2)],
    "vehicle",
  );
  await advanceTrip(phone, child, "07:10");
  return child;
}

export async function reportArrival(
  phone: Phone,
  child: Companion,
): Promise<void> {
  await advanceTrip(phone, child, "07:23");
  child.dependencies.location.setPosition(SAMPLE_PLACES.school, "walking");
  await child.synchronize("update");
}

/** Jonas asks `phone` whether he may stay at home. */
export async function requestCantGo(phone: Phone): Promise<void> {
  const son = await addCompanionChild(phone, { profile: SAMPLE_PROFILES.son });
  await saveSchoolExample(son, { arriveAt: "08:30" });
  const note =
    phone.runtime.i18n.language === "de"
      ? "Ich habe Bauchweh"
      : "My tummy hurts";
  await son.dispatcher.dispatch({
    type: "cantGoReported",
    occurrenceId: `lessons:${SCHOOL_DATE}`,
    reason: "other",
    note,
  });
  await son.synchronize("update");
}

export async function proposeTraining(
  author: Runtime,
  recipient: Runtime,
): Promise<void> {
  const { name, address, lat, lon } = SAMPLE_PLACES.sportsGround;
  await createProposal(author, getMemberId(recipient), {
    message:
      author.i18n.language === "de"
        ? "Das neue Training fängt nächste Woche an."
        : "The new training starts next week.",
    draft: {
      title: "Training",
      arriveAt: "17:10",
      weekdays: [2, 4],
      oneOffDate: null,
      destination: { kind: "training", name, address, lat, lon },
    },
  });
}
