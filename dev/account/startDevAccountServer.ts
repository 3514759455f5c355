import { type KeyObject, randomBytes } from "node:crypto";

import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { createSmtpMailer } from "../../server/src/account/auth/smtpMailer";
import { startBackgroundJobs } from "../../server/src/account/jobs/startBackgroundJobs";
import { openPostgresStore } from "../../server/src/account/store/postgres/openPostgresStore";
import type { Clock } from "../../server/src/shared/Clock";
import type { ApiServer } from "../../server/src/shared/createBaseServer";
import { createLogger, type Logger } from "../../server/src/shared/logger";
import { createFakeAccountBackend } from "./createFakeAccountBackend";
import { FAKE_PUSH_MODES, type FakePushSender } from "./createFakePushSender";
import { type SmtpInbox, startSmtpInbox } from "./startSmtpInbox";

interface DevAccountServerOptions {
  clock: Clock;
  plusTokenPrivateKey?: KeyObject;
  /** Without it the store is in memory. */
  databaseUrl?: string;
  logger?: Logger;
}

export interface DevAccountServer {
  url: string;
  storeKind: "PostgreSQL" | "in-memory";
  inbox: SmtpInbox;
  push: FakePushSender;
  close(): Promise<void>;
}

/** All preview phones come from one address, and would otherwise share its rate limits. */
async function assignRandomClientAddress(
  request: FastifyRequest,
): Promise<void> {
  request.raw.headers["x-forwarded-for"] = `10.${randomBytes(3).join(".")}`;
}

function registerPreviewRoutes(
  server: ApiServer,
  inbox: SmtpInbox,
  push: FakePushSender,
): void {
  server.get("/dev/mails", async () => ({ mails: inbox.mails }));
  server.get(
    "/dev/pushes/:deviceToken",
    { schema: { params: z.object({ deviceToken: z.string() }) } },
    async (request) => ({
      messages: push.takeMessages(request.params.deviceToken),
    }),
  );
  server.put(
    "/dev/push-mode",
    { schema: { body: z.object({ mode: z.enum(FAKE_PUSH_MODES) }) } },
    async (request) => {
      push.setMode(request.body.mode);
      return {};
    },
  );
}

/** The account API and an SMTP inbox on free loopback ports, with fake stores and fake push. */
export async function startDevAccountServer(
  options: DevAccountServerOptions,
): Promise<DevAccountServer> {
  const {
    clock,
    plusTokenPrivateKey,
    databaseUrl,
    logger = createLogger("warn"),
  } = options;
  const store = databaseUrl
    ? await openPostgresStore({ databaseUrl, clock, logger })
    : undefined;
  const inbox = await startSmtpInbox();
  const mailer = createSmtpMailer(
    inbox.smtpUrl,
    "Startklar <startklar@example.org>",
  );
  const { server, dependencies, push } = await createFakeAccountBackend({
    clock,
    logger,
    store,
    mailer,
    plusTokenPrivateKey,
    trustedProxies: ["127.0.0.1"],
  });
  server.addHook("onRequest", assignRandomClientAddress);
  registerPreviewRoutes(server, inbox, push);
  startBackgroundJobs(server, dependencies);
  server.addHook("onClose", inbox.close);
  return {
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    storeKind: store ? "PostgreSQL" : "in-memory",
    inbox,
    push,
    close: () => server.close(),
  };
}
