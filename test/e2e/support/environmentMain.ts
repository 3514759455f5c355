import { EXAMPLE_START_MS } from "../../../dev/examples/exampleTime";
import { startDevEnvironment } from "../../../dev/servers/startDevEnvironment";

// Runs the dev environment until the parent process disconnects, and sends the parent its URL.
startDevEnvironment({
  port: 0,
  databaseUrl: process.argv[2] || undefined,
  nowMs: EXAMPLE_START_MS,
}).then((environment) => {
  process.once("disconnect", () =>
    environment.close().finally(() => process.exit()),
  );
  process.send(environment.url);
});
