import fc from "fast-check";

import {
  getContrastRatio,
  getLineColors,
} from "../../src/components/lineColors";

test("the contrast ratio matches WCAG's reference values", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrastRatio("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

test("a line badge reaches 4.5:1 on any feed colour", () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const feedColor = `#${rgb.toString(16).padStart(6, "0")}`;
      const { background, content } = getLineColors(feedColor);

      expect(background).toBe(feedColor);
      expect(getContrastRatio(background, content)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("an invalid feed colour counts as none", () => {
  expect(getLineColors("red")).toEqual(getLineColors(undefined));
});
