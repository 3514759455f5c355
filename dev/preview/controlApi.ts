/** Calls the dev control server: a PUT with `body`, a GET without. */
export async function sendControl<Answer = void>(
  path: string,
  body?: unknown,
): Promise<Answer> {
  const response = await fetch(
    `/api/dev${path}`,
    body === undefined
      ? {}
      : {
          method: "PUT",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(body),
        },
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `Dev control path=${path} answered status=${response.status}: ${text}`,
    );
  }
  return text === "" ? (undefined as Answer) : JSON.parse(text);
}
