import { systemClock as clock } from "../shared/Clock";
import { parseEnvironment } from "../shared/configuration";
import { createLogger } from "../shared/logger";
import { listenUntilShutdown, runMain } from "../shared/serverProcess";
import { createSmtpMailer } from "./auth/smtpMailer";
import { buildAccountServer } from "./buildAccountServer";
import { accountEnvironmentSchema } from "./configuration";
import { createOptionalServices } from "./createOptionalServices";
import { startBackgroundJobs } from "./jobs/startBackgroundJobs";
import { openPostgresStore } from "./store/postgres/openPostgresStore";

runMain(async () => {
  const environment = parseEnvironment(accountEnvironmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const dependencies = {
    ...createOptionalServices(environment, clock, logger),
    clock,
    logger,
    store: await openPostgresStore({
      databaseUrl: environment.DATABASE_URL,
      clock,
      logger,
    }),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    trustedProxies: environment.TRUSTED_PROXIES,
  };
  const server = await buildAccountServer(dependencies);
  startBackgroundJobs(server, dependencies);
  await listenUntilShutdown(server, {
    host: environment.HOST,
    port: environment.PORT,
  });
});
