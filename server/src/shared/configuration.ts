import { z } from "zod";

/** A mistake of the operator: reported by its message alone, without a stack trace. */
export class ConfigurationError extends Error {
  override name = "ConfigurationError";
}

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: "must be a comma-separated list of IP addresses or CIDR ranges",
  },
);

/** The variables that both servers read. Each server extends this schema. */
export const baseEnvironmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info", "debug"])
    .default("info"),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
});

/** An empty variable counts as unset. The error names every bad variable, and never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({ path, code, message }) => {
    const name = String(path[0]);
    const isMissing = code !== "custom" && !(name in variables);
    return `  ${name}: ${isMissing ? "is required" : message}`;
  });
  throw new ConfigurationError(`Invalid configuration:\n${lines.join("\n")}`);
}
