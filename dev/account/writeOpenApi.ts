import { writeFile } from "node:fs/promises";

import { buildOpenApiDescription } from "../../server/src/account/buildOpenApiDescription";
import { systemClock } from "../../server/src/shared/Clock";
import { runMain } from "../../server/src/shared/serverProcess";
import { createFakeAccountBackend } from "./createFakeAccountBackend";

const OUTPUT_PATH = "docs/account-api.openapi.json";

runMain(async () => {
  const { dependencies } = await createFakeAccountBackend({
    clock: systemClock,
  });
  const description = await buildOpenApiDescription(dependencies);
  await writeFile(OUTPUT_PATH, `${JSON.stringify(description, null, 2)}\n`);
  console.log(`Wrote ${OUTPUT_PATH}`);
});
