import { buildAccountRequest } from "@startklar/api-schema/account";

/** Sends to a Fastify instance in this process, or to a base URL. */
export async function sendRequest(target, { url, ...request }, remoteAddress) {
  if (typeof target === "string") {
    const response = await fetch(target + url, request);
    return { status: response.status, body: await response.json() };
  }
  const response = await target.inject({ ...request, url, remoteAddress });
  return { status: response.statusCode, body: response.json() };
}

export function createApiClient(target, token, remoteAddress) {
  const send = (name, input = {}, idempotencyKey) =>
    sendRequest(
      target,
      buildAccountRequest(name, input, { token, idempotencyKey }),
      remoteAddress,
    );

  /** Resolves to the body of a successful response, and rejects for any other. */
  async function call(name, input, idempotencyKey) {
    const { status, body } = await send(name, input, idempotencyKey);
    if (status !== 200) {
      throw new Error(`${name} answered ${status} ${JSON.stringify(body)}`);
    }
    return body;
  }

  /** Resolves to "ok" or the error code. */
  async function getOutcome(name, input, idempotencyKey) {
    const { status, body } = await send(name, input, idempotencyKey);
    return status === 200 ? "ok" : body.code;
  }

  return {
    token,
    send,
    call,
    getOutcome,
    getState: () => call("getState"),
    withTarget: (otherTarget) =>
      createApiClient(otherTarget, token, remoteAddress),
    withToken: (otherToken) =>
      createApiClient(target, otherToken, remoteAddress),
  };
}
