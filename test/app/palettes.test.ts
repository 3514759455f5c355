import {
  DARK_BUFFER_COLORS,
  DARK_PALETTE,
  LIGHT_BUFFER_COLORS,
  LIGHT_PALETTE,
} from "../../src/app/palettes";
import { getContrastRatio } from "../../src/components/lineColors";

function listTextPairs(palette, bufferColors) {
  const grounds = [palette.background, palette.surface, palette.surfaceVariant];
  const texts = [
    palette.onSurface,
    palette.onSurfaceVariant,
    palette.primary,
    palette.error,
  ];
  return [
    ...grounds.flatMap((ground) => texts.map((text) => [text, ground])),
    [palette.onPrimary, palette.primary],
    [palette.onPrimaryContainer, palette.primaryContainer],
    [palette.onTertiaryContainer, palette.tertiaryContainer],
    [palette.onHero, palette.hero],
    ...Object.values(bufferColors).flatMap(
      ({ color, container, onSolid, solid }) => [
        [color, container],
        [color, palette.surface],
        [onSolid, solid],
      ],
    ),
  ];
}

test.each([
  ["light", LIGHT_PALETTE, LIGHT_BUFFER_COLORS],
  ["dark", DARK_PALETTE, DARK_BUFFER_COLORS],
])(
  "every text colour of the %s theme reaches 4.5:1 on its grounds",
  (_, palette, bufferColors) => {
    const weakPairs = listTextPairs(palette, bufferColors).filter(
      ([text, ground]) => getContrastRatio(text, ground) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);
