import { createHttpClient } from "../../../src/core/api/createHttpClient";

let nativeRequest;

beforeEach(() => {
  nativeRequest = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
  };
  global.XMLHttpRequest = jest.fn(() => nativeRequest);
});

function sendRequest() {
  const request = {
    method: "PUT",
    path: "/locations",
    headers: { authorization: "Bearer token" },
    body: "{}",
    timeoutMs: 10_000,
  };
  return createHttpClient("https://account.example").sendRequest(request);
}

test("hands the request and its timeout to the native implementation", () => {
  sendRequest();

  expect(nativeRequest.open).toHaveBeenCalledWith(
    "PUT",
    "https://account.example/locations",
  );
  expect(nativeRequest.setRequestHeader).toHaveBeenCalledWith(
    "authorization",
    "Bearer token",
  );
  expect(nativeRequest.send).toHaveBeenCalledWith("{}");
  expect(nativeRequest.timeout).toBe(10_000);
});

test("resolves for an error status", async () => {
  const response = sendRequest();

  Object.assign(nativeRequest, { status: 404, responseText: "{}" }).onload();

  expect(await response).toEqual({ status: 404, body: "{}" });
});

test.each([
  ["ontimeout", "timeoutMs=10000"],
  ["onerror", "Connection failed"],
])("rejects on %s", async (handlerName, expectedMessage) => {
  const response = sendRequest();

  nativeRequest[handlerName]();

  await expect(response).rejects.toThrow(expectedMessage);
});
