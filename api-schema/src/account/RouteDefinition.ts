import type { z } from "zod";

export interface RouteDefinition {
  summary: string;
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Each `:name` segment is a key of `params`. */
  path: string;
  /** Whether the call needs `Authorization: Bearer <session token>`. */
  authentication: "none" | "optional" | "session";
  params?: z.ZodType;
  body?: z.ZodType;
  /** The JSON body of the 200 response. */
  response: z.ZodType;
}
