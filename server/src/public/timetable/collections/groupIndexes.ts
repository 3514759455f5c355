/** Group `g` is `members[offsets[g]]` up to `members[offsets[g + 1]]`, exclusive. */
interface IndexGroups {
  offsets: Int32Array;
  members: Int32Array;
}

/** Groups the indexes of `keys` by their value, with a stable counting sort. */
export function groupIndexes(
  keys: ArrayLike<number>,
  groupCount: number,
): IndexGroups {
  const offsets = new Int32Array(groupCount + 1);
  for (let index = 0; index < keys.length; index++) {
    offsets[keys[index] + 1]++;
  }
  for (let group = 0; group < groupCount; group++) {
    offsets[group + 1] += offsets[group];
  }
  const nextOffsets = offsets.slice();
  const members = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++) {
    members[nextOffsets[keys[index]]++] = index;
  }
  return { offsets, members };
}

export function getGroup(
  { offsets, members }: IndexGroups,
  group: number,
): Int32Array {
  return members.subarray(offsets[group], offsets[group + 1]);
}
