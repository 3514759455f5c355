import { createRandom } from "../../bench/createRandom";

export type RandomChoices = ReturnType<typeof createRandomChoices>;

export function createRandomChoices(seed: number) {
  // The generator starts with tiny values for a small seed.
  const getNumber = createRandom((seed * 2_654_435_761) % 2_147_483_647);
  /** Both bounds are inclusive. */
  const pickInteger = (min: number, max: number) =>
    min + Math.floor(getNumber() * (max - min + 1));
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]): Item =>
      items[pickInteger(0, items.length - 1)],
    isChosen: (probability: number) => getNumber() < probability,
  };
}
