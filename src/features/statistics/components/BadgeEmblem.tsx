import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Polygon } from "react-native-svg";

import { useAppTheme } from "../../../app/theme";
import type { Badge } from "../../../core/statistics/listBadges";
import {
  BADGE_ARTWORK,
  BADGE_INK_COLOR,
  BADGE_OUTLINE_POINTS,
  BADGE_RADIUS,
} from "../badgeArtwork";

const RING_RADIUS = 25;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const VIEW_BOX = [-1, -1, 2, 2]
  .map((factor) => factor * BADGE_RADIUS)
  .join(" ");

interface BadgeEmblemProps {
  badge: Badge;
  size: number;
}

/** Decorative. A locked badge is grey, and its ring shows the progress. */
export function BadgeEmblem({
  badge: { code, earnedDate, goal, progress },
  size,
}: BadgeEmblemProps): ReactElement {
  const { colors } = useAppTheme();
  const { color, glyph } = BADGE_ARTWORK[code];
  const isEarned = earnedDate !== null;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Polygon
          points={BADGE_OUTLINE_POINTS}
          fill={isEarned ? color : colors.surfaceVariant}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle
            r={RING_RADIUS}
            stroke={isEarned ? "#FFFFFF" : colors.surface}
            strokeOpacity={isEarned ? 0.6 : 1}
            strokeWidth={isEarned ? 2 : 4}
          />
          {!isEarned && progress > 0 && (
            <Circle
              r={RING_RADIUS}
              stroke={colors.primary}
              strokeWidth={4}
              strokeDasharray={[(RING_LENGTH * progress) / goal, RING_LENGTH]}
              transform="rotate(-90)"
            />
          )}
          <Path
            d={glyph}
            stroke={isEarned ? BADGE_INK_COLOR : colors.outline}
            strokeWidth={2}
            transform="scale(1.25) translate(-12 -12)"
          />
        </G>
      </Svg>
    </View>
  );
}
