import type { HttpClient } from "./HttpClient";

/**
 * Uses XMLHttpRequest, whose timeout runs natively. React Native's `fetch` depends on JavaScript
 * timers, which stall in background tasks on some Android phones.
 */
export function createHttpClient(baseUrl: string): HttpClient {
  return {
    sendRequest: ({ method, path, headers, body, timeoutMs }) =>
      new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open(method, baseUrl + path);
        request.timeout = timeoutMs;
        for (const [name, value] of Object.entries(headers)) {
          request.setRequestHeader(name, value);
        }
        request.onload = () =>
          resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error("Connection failed"));
        request.ontimeout = () =>
          reject(new Error(`No response within timeoutMs=${timeoutMs}`));
        request.send(body);
      }),
  };
}
