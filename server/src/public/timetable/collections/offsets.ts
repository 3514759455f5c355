/** The `…Offsets` array of owners with these numbers of items. */
export function buildOffsets(counts: number[]): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  counts.forEach((count, index) => {
    offsets[index + 1] = offsets[index] + count;
  });
  return offsets;
}

/** The index of the owner of each item. */
export function expandOffsets(offsets: Int32Array): Int32Array {
  const owners = new Int32Array(offsets[offsets.length - 1]);
  for (let owner = 0; owner < offsets.length - 1; owner++) {
    owners.fill(owner, offsets[owner], offsets[owner + 1]);
  }
  return owners;
}
