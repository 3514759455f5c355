import { createFakeAccountBackend } from "../../../dev/account/createFakeAccountBackend";
import committedDescription from "../../../docs/account-api.openapi.json";
import { buildOpenApiDescription } from "../../../server/src/account/buildOpenApiDescription";
import { systemClock } from "../../../server/src/shared/Clock";

it("has an up-to-date OpenAPI description (regenerate it with `npm run openapi:account`)", async () => {
  const { dependencies } = await createFakeAccountBackend({
    clock: systemClock,
  });

  expect(await buildOpenApiDescription(dependencies)).toEqual(
    committedDescription,
  );
});
