import { z } from "zod";

import { instantSchema } from "./primitives";

export const accountStateSchema = z.object({
  plusUntilMs: instantSchema.nullable(),
});
export type AccountState = z.infer<typeof accountStateSchema>;

export const INITIAL_ACCOUNT_STATE: AccountState = { plusUntilMs: null };
