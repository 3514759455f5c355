import { createHttpClient } from "../../src/core/api/createHttpClient";
import {
  createRuntime,
  type Runtime,
} from "../../src/core/state/createRuntime";
import { createFakeDevice, type FakeDevice } from "../fakes/createFakeDevice";
import type { Phone } from "../preview/phone/Phone";
import { SAMPLE_PLACES } from "../region/samplePlaces";
import { type CodeReader, grantPlus } from "./sampleFamily";

export function createInboxReader(phone: Phone): CodeReader {
  return async (email) => {
    const { mails } = await phone.sendControl<{
      mails: { to: string; text: string }[];
    }>("/inbox");
    const code = mails
      .findLast(({ to }) => to === email)
      ?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) {
      throw new Error(`The inbox has no code for email=${email}`);
    }
    return code;
  };
}

export function grantPhonePlus(phone: Phone): Promise<void> {
  return grantPlus(phone.runtime, createInboxReader(phone));
}

/** Another member's phone, without screens and on the clock of `phone`. */
export async function startCompanion(
  phone: Phone,
): Promise<Runtime & { dependencies: FakeDevice }> {
  const device = createFakeDevice({
    clock: phone.device.clock,
    publicHttpClient: createHttpClient("/api/public"),
    accountHttpClient: createHttpClient("/api/account"),
    position: SAMPLE_PLACES.home,
    languageCode: phone.runtime.i18n.language,
  });
  return { ...(await createRuntime(device)), dependencies: device };
}
