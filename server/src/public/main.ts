import { systemClock } from "../shared/Clock";
import { createLogger } from "../shared/logger";
import { listenUntilShutdown, runMain } from "../shared/serverProcess";
import { assemblePublicServer } from "./assemblePublicServer";
import { parsePublicConfiguration } from "./publicConfiguration";

runMain(async () => {
  const configuration = parsePublicConfiguration(process.env);
  const logger = createLogger(configuration.LOG_LEVEL);
  const server = await assemblePublicServer(configuration, systemClock, logger);
  await listenUntilShutdown(server, {
    host: configuration.HOST,
    port: configuration.PORT,
  });
});
