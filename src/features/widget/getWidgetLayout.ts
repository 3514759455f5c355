import { spacing } from "../../app/spacing";

const MIN_WIDE_WIDTH_DP = 240;
/** The padding, the title, the caption and the large time. */
const HEAD_HEIGHT_DP = 126;
const LINE_HEIGHT_DP = 22;

export interface WidgetLayout {
  /** The buffer goes below the time rather than beside it. */
  isNarrow: boolean;
  hasTitle: boolean;
  paddingDp: number;
  timeFontSize: number;
  /** How many lines fit below the time. */
  detailLineCount: number;
}

/** A widget cannot scroll, and launchers differ in their cell sizes, so the content follows the size. */
export function getWidgetLayout(
  widthDp: number,
  heightDp: number,
): WidgetLayout {
  const isNarrow = widthDp < MIN_WIDE_WIDTH_DP;
  const spareLineCount = Math.floor(
    (heightDp - HEAD_HEIGHT_DP) / LINE_HEIGHT_DP,
  );
  const isCompact = isNarrow || spareLineCount < 1;
  return {
    isNarrow,
    hasTitle: !isNarrow || spareLineCount >= 0,
    paddingDp: isCompact ? spacing.md : spacing.lg,
    timeFontSize: isCompact ? 32 : 44,
    detailLineCount: Math.max(0, spareLineCount),
  };
}
