import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "./ApiError";

const ERROR_CODES_BY_STATUS: Record<number, string> = {
  413: "body_too_large",
  415: "unsupported_media_type",
  429: "rate_limited",
};

function describeValidationError(error: FastifyError): string {
  const issues = (error.validation ?? []).map(({ instancePath, message }) => {
    const parameterName = instancePath.slice(1).replaceAll("/", ".");
    return `${parameterName || error.validationContext}: ${message}`;
  });
  return issues.join("; ");
}

function toApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return new ApiError(400, "invalid_request", describeValidationError(error));
  }
  // Other libraries' errors can carry the status of an upstream server, which is not the client's fault.
  const isRequestError = error.code?.startsWith("FST_");
  const { statusCode = 500 } = error;
  if (statusCode === 429 || (isRequestError && statusCode < 500)) {
    const code = ERROR_CODES_BY_STATUS[statusCode] ?? "invalid_request";
    return new ApiError(statusCode, code, error.message);
  }
  return null;
}

/** Answers every failure as `{ code, message }`. An unexpected one is logged and not disclosed. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (!apiError) {
    request.log.error({ err: error }, "request failed");
  }
  const { statusCode, code, message } =
    apiError ?? new ApiError(500, "internal_error", "Internal server error");
  reply
    .code(statusCode)
    .header("cache-control", "no-store")
    .send({ code, message });
}
