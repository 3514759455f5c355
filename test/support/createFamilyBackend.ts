import { getAlertId } from "@startklar/api-schema/account";

import { createFakeAccountBackend } from "../../dev/account/createFakeAccountBackend";
import { createInjectingClient } from "../../dev/servers/createInjectingClient";

/** The real account server, whose pushes reach the connected devices after each call that changes something. */
export async function createFamilyBackend(clock, publicServer, overrides = {}) {
  const plusTokenPrivateKey = publicServer.plusTokenKeys.privateKey;
  const backend = await createFakeAccountBackend({
    clock,
    plusTokenPrivateKey,
    ...overrides,
  });
  const client = createInjectingClient(backend.server);
  const devices = [];
  backend.push.onDelivery(({ deviceToken, payload, alertText }) => {
    const device = devices.find(({ push }) => push.getToken() === deviceToken);
    const isShown = alertText && !device?.lifecycle.isInForeground();
    device?.push.deliverMessage(
      isShown ? getAlertId(payload.subjectId) : undefined,
    );
  });

  return {
    ...backend,
    readCode: backend.mailer.getLatestCode,
    connectDevice: (device) => devices.push(device),
    httpClient: {
      async sendRequest(request) {
        const response = await client.sendRequest(request);
        if (request.method !== "GET") {
          await backend.runDueJobs();
        }
        return response;
      },
    },
  };
}
