const DEFAULT_LINE_COLOR = "#4D51BE";
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** WCAG's relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** On any background, white or black reaches a contrast of 4.5:1. */
export function getLineColors(feedColor: string | undefined): {
  background: string;
  content: string;
} {
  const background =
    feedColor && HEX_COLOR_PATTERN.test(feedColor)
      ? feedColor
      : DEFAULT_LINE_COLOR;
  const content =
    getContrastRatio(background, "#FFFFFF") >= 4.5 ? "#FFFFFF" : "#000000";
  return { background, content };
}
