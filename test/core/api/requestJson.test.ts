import { z } from "zod";

import {
  requestJson,
  RequestRefusedError,
  ServerUnavailableError,
} from "../../../src/core/api/requestJson";

const responseSchema = z.object({ count: z.number() });

function createClient(status, body) {
  return { sendRequest: jest.fn().mockResolvedValue({ status, body }) };
}

test("sends text in a query as text, with a timeout of 10 s", async () => {
  const client = createClient(200, '{"count":1}');

  await requestJson(
    client,
    { path: "/search", query: { text: "a&b=ü", near: undefined } },
    responseSchema,
  );

  expect(client.sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      path: "/search?text=a%26b%3D%C3%BC",
      timeoutMs: 10_000,
    }),
  );
});

test("rejects a 403 as refused, with the server's code", async () => {
  const client = createClient(
    403,
    '{"code":"adult_consent_required","message":"No consent"}',
  );

  const error = await requestJson(client, { path: "/" }, responseSchema).catch(
    (reason) => reason,
  );

  expect(error).toBeInstanceOf(RequestRefusedError);
  expect(error.code).toBe("adult_consent_required");
});

test.each([
  [
    "a rate limit",
    429,
    '{"code":"rate_limited","message":"Too many requests"}',
  ],
  ["a server error", 503, '{"code":"not_configured","message":"No key"}'],
  ["a captive portal's page", 200, "<html>Sign in</html>"],
  ["a proxy's refusal", 403, "<html>Blocked</html>"],
  ["a body of another shape", 200, '{"count":"one"}'],
])("rejects %s as unavailable", async (_description, status, body) => {
  await expect(
    requestJson(createClient(status, body), { path: "/" }, responseSchema),
  ).rejects.toBeInstanceOf(ServerUnavailableError);
});

test("rejects a failed connection as unavailable", async () => {
  const client = {
    sendRequest: jest.fn().mockRejectedValue(new Error("Connection failed")),
  };

  await expect(
    requestJson(client, { path: "/" }, responseSchema),
  ).rejects.toBeInstanceOf(ServerUnavailableError);
});
