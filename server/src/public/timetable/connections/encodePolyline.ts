const CHUNK_BIT_COUNT = 5;
const CONTINUATION_BIT = 1 << CHUNK_BIT_COUNT;
const CHAR_CODE_OFFSET = 63;

/**
 * Google's encoded polyline of alternating latitudes and longitudes in 1e-5 degrees. Google's own
 * codec takes degrees and makes a string per character, which costs more than a search in a small feed.
 */
export function encodePolyline(values: number[]): string {
  const charCodes: number[] = [];
  for (let index = 0; index < values.length; index++) {
    const delta = values[index] - (index < 2 ? 0 : values[index - 2]);
    let bits = delta < 0 ? ~(delta << 1) : delta << 1;
    for (; bits >= CONTINUATION_BIT; bits >>= CHUNK_BIT_COUNT) {
      charCodes.push(
        (bits % CONTINUATION_BIT) + CONTINUATION_BIT + CHAR_CODE_OFFSET,
      );
    }
    charCodes.push(bits + CHAR_CODE_OFFSET);
  }
  return Buffer.from(charCodes).toString("latin1");
}
