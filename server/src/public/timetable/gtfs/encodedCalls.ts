export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;
const FLAG_BIT_COUNT = 2;

/** Packs a stop index with its `CAN_BOARD` and `CAN_ALIGHT` flags into one integer. */
export function encodeCall(stop: number, flags: number): number {
  return (stop << FLAG_BIT_COUNT) | flags;
}

export function decodeStop(encodedCall: number): number {
  return encodedCall >> FLAG_BIT_COUNT;
}

export function decodeFlags(encodedCall: number): number {
  return encodedCall & ((1 << FLAG_BIT_COUNT) - 1);
}
