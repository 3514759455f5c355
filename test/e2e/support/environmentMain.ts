import { startDevEnvironment } from "../../../dev/servers/startDevEnvironment";

// Runs the dev environment until the parent process disconnects, and sends the parent its URL.
startDevEnvironment({
  port: 0,
  databaseUrl: process.argv[2] || undefined,
  nowMs: Date.parse("2027-01-11T20:00:00+01:00"),
}).then((environment) => {
  process.once("disconnect", () =>
    environment.close().finally(() => process.exit()),
  );
  process.send(environment.url);
});
