import { z } from "zod";

import { ApiError } from "../../../server/src/shared/ApiError";
import { createBaseServer } from "../../../server/src/shared/createBaseServer";
import { createRecordingLogger } from "../createRecordingLogger";

async function createServer(options = {}) {
  const { logger, getOutput } = createRecordingLogger();
  const server = await createBaseServer({ logger, ...options });
  const body = z.object({ profile: z.object({ name: z.string() }) });
  server.post("/members/:id", { schema: { body } }, async () => ({}));
  server.get("/address", async (request) => request.ip);
  server.get("/refusal", async () => {
    throw new ApiError(409, "taken", "name: is taken");
  });
  server.get("/failure", async () => {
    throw Object.assign(new Error("duplicate key"), {
      detail: "Key (email)=(mia@example.org) exists",
      statusCode: 401,
    });
  });
  return { server, getOutput };
}

function buildPost(body, contentType = "application/json") {
  const headers = { "content-type": contentType };
  return { method: "POST", url: "/members/7", headers, body };
}

test("an invalid body is answered with the path of the bad parameter", async () => {
  const { server } = await createServer();
  const response = await server.inject(buildPost('{"profile":{"name":1}}'));
  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: "invalid_request",
    message: expect.stringMatching(/^profile\.name: /),
  });
});

test.each([
  ["malformed JSON", buildPost("{"), 400, "invalid_request"],
  ["a body that is no object", buildPost("[]"), 400, "invalid_request"],
  [
    "an oversized body",
    buildPost(`"${"x".repeat(70_000)}"`),
    413,
    "body_too_large",
  ],
  ["XML", buildPost("<a/>", "application/xml"), 415, "unsupported_media_type"],
  [
    "a malformed URL",
    { method: "POST", url: "/members/%zz" },
    400,
    "invalid_request",
  ],
  ["an unknown route", { url: "/missing" }, 404, "not_found"],
  ["an ApiError", { url: "/refusal" }, 409, "taken"],
])(
  "%s is answered with a code and a message",
  async (_, request, status, code) => {
    const { server } = await createServer();
    const response = await server.inject(request);
    expect(response.statusCode).toBe(status);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
    expect(response.headers["cache-control"]).toBe("no-store");
  },
);

test("an unexpected error is logged without its details and not disclosed", async () => {
  const { server, getOutput } = await createServer();
  const response = await server.inject("/failure");
  expect(response.statusCode).toBe(500);
  expect(response.body).not.toContain("duplicate key");
  expect(getOutput()).toContain("duplicate key");
  expect(getOutput()).not.toContain("mia@example.org");
});

test("the log holds the route, but no path parameter, query, body or client address", async () => {
  const { server, getOutput } = await createServer();
  const remoteAddress = "203.0.113.9";
  await server.inject({
    ...buildPost('{"profile":{"name":"secret"}}'),
    url: "/members/secret?text=secret",
    remoteAddress,
  });
  await server.inject({ url: "/secret?text=secret", remoteAddress });
  await server.inject({
    method: "POST",
    url: "/members/secret%zz",
    remoteAddress,
  });
  expect(getOutput()).toContain('"route":"/members/:id"');
  expect(getOutput()).not.toMatch(/secret|203\.0\.113\.9/);
});

test("X-Forwarded-For is believed only from a trusted proxy", async () => {
  const { server } = await createServer({ trustedProxies: ["10.0.0.0/8"] });
  const getAddress = async (remoteAddress) => {
    const headers = { "x-forwarded-for": "203.0.113.9" };
    return (await server.inject({ url: "/address", headers, remoteAddress }))
      .body;
  };
  expect(await getAddress("10.1.2.3")).toBe("203.0.113.9");
  expect(await getAddress("198.51.100.1")).toBe("198.51.100.1");
});

test("the health route follows the health check", async () => {
  const checkHealth = jest.fn().mockRejectedValueOnce(new Error("down"));
  const { server } = await createServer({ checkHealth });
  expect((await server.inject("/health")).statusCode).toBe(503);
  expect((await server.inject("/health")).json()).toEqual({ status: "ok" });
});
