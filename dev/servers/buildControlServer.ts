import type { z } from "zod";

import { ApiError } from "../../server/src/shared/ApiError";
import {
  type ApiServer,
  createBaseServer,
} from "../../server/src/shared/createBaseServer";
import type { SampleServer } from "../region/createSampleServer";
import type { DevClock } from "./createDevClock";
import type { DevPublicServer } from "./createDevPublicServer";
import {
  clockSettingsSchema,
  type DevInfo,
  realtimeSettingsSchema,
  timetableSettingsSchema,
  weatherSettingsSchema,
} from "./devControlSchema";

interface ControlTargets {
  clock: DevClock;
  publicApi: DevPublicServer | SampleServer;
  getInfo(): DevInfo;
  listMails(): unknown[];
}

/** The routes behind the controls beside the preview. */
export async function buildControlServer({
  clock,
  publicApi,
  getInfo,
  listMails,
}: ControlTargets): Promise<ApiServer> {
  const server = await createBaseServer();

  function addSetting<Settings>(
    url: string,
    body: z.ZodType<Settings>,
    applySettings: (settings: Settings) => void | Promise<void>,
  ): void {
    server.put(url, { schema: { body } }, async (request, reply) => {
      await applySettings(request.body as Settings);
      return reply.code(204).send();
    });
  }

  server.get("/info", async () => getInfo());
  server.get("/inbox", async () => ({ mails: listMails() }));
  addSetting("/clock", clockSettingsSchema, ({ nowMs }) =>
    clock.setNowMs(nowMs),
  );
  addSetting("/realtime", realtimeSettingsSchema, publicApi.setRealtime);
  addSetting("/weather", weatherSettingsSchema, ({ weather }) =>
    publicApi.setWeather(weather),
  );
  addSetting("/timetable", timetableSettingsSchema, ({ variant }) => {
    if (!("setTimetableVariant" in publicApi)) {
      throw new ApiError(
        409,
        "real_feed",
        "Only the sample region has variants",
      );
    }
    return publicApi.setTimetableVariant(variant);
  });
  return server;
}
