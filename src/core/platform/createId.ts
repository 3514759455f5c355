import { v4 as createUuid } from "uuid";

import type { RandomSource } from "./systemInterfaces";

const UUID_BYTE_COUNT = 16;

export function createId(random: RandomSource): string {
  return createUuid({ random: random.getRandomBytes(UUID_BYTE_COUNT) });
}
