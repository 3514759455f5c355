import path from "node:path";

import { build } from "esbuild";

import { runMain } from "../server/src/shared/serverProcess";

const SOURCE_DIRECTORY = path.join(__dirname, "../server/src");
const DEFAULT_OUTPUT_DIRECTORY = path.join(__dirname, "../server/dist");

const ENTRY_POINTS = {
  account: "account/main.ts",
  importTimetable: "public/timetable/importMain.ts",
  public: "public/main.ts",
  realtimeWorker: "public/realtime/realtimeWorker.ts",
};

/** Bundles both servers and the importer with their dependencies: the output needs only Node.js. */
runMain(async () => {
  const outputDirectory = path.resolve(
    process.argv[2] ?? DEFAULT_OUTPUT_DIRECTORY,
  );
  await build({
    absWorkingDir: SOURCE_DIRECTORY,
    bundle: true,
    entryPoints: ENTRY_POINTS,
    // pg loads its optional native binding only on request.
    external: ["pg-native"],
    logLevel: "info",
    outdir: outputDirectory,
    outExtension: { ".js": ".cjs" },
    platform: "node",
    sourcemap: true,
    sourcesContent: false,
    target: "node20",
  });
});
