import type { BadgeCode } from "../../models/ProgressState";

/** An earned badge looks the same in both themes. */
export const BADGE_INK_COLOR = "#1B1B20";

/** Each glyph is a path to stroke, on a 24-unit grid. */
export const BADGE_ARTWORK: Record<
  BadgeCode,
  { color: string; glyph: string }
> = {
  firstTrip: { color: "#9BF6B3", glyph: "M6 21V3M6 5h13l-3 4 3 4H6" },
  fullWeek: {
    color: "#BFC1FF",
    glyph: "M4 5h16v15H4zM4 9h16M8 3v3M16 3v3M9 14.5l2 2 4-4",
  },
  trips10: {
    color: "#FFB94E",
    glyph:
      "M5 18V6a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3v12zM5 11h14M8 18v3M16 18v3M8.5 14.5h.1M15.5 14.5h.1",
  },
  relaxedTrips10: {
    color: "#9EE3F5",
    glyph:
      "M4 10h12v5a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5zM16 11h2a3 3 0 0 1 0 6h-2M8 3v3M12 3v3",
  },
  streak10: {
    color: "#FFB4AB",
    glyph:
      "M12 3c0 4-6 6-6 12a6 6 0 0 0 12 0c0-2-1-4-2-5-.5 1.5-1 2-2 2.5C15 9 14.5 5 12 3z",
  },
  streak30: { color: "#F5B3DE", glyph: "M3 8l5 4 4-7 4 7 5-4-2 11H5z" },
  trips50: {
    color: "#D2EC8A",
    glyph:
      "M7 16a5 5 0 1 0 10 0 5 5 0 1 0-10 0M9.5 11.5L6 3h4l2 5 2-5h4l-3.5 8.5",
  },
  trips100: {
    color: "#FFDE5C",
    glyph:
      "M7 4h10v6a5 5 0 0 1-10 0zM7 6H3v2a4 4 0 0 0 4 4M17 6h4v2a4 4 0 0 1-4 4M12 15v5M8 20h8",
  },
};

export const BADGE_RADIUS = 36;
const LOBE_COUNT = 12;
const LOBE_DEPTH = 2;
const POINTS_PER_LOBE = 12;

/** The wavy outline around the origin, for a polygon. */
export const BADGE_OUTLINE_POINTS = Array.from(
  { length: LOBE_COUNT * POINTS_PER_LOBE },
  (_, index) => {
    const lobeAngle = (2 * Math.PI * index) / POINTS_PER_LOBE;
    const radius = BADGE_RADIUS - LOBE_DEPTH * (1 - Math.cos(lobeAngle));
    const angle = lobeAngle / LOBE_COUNT;
    return [radius * Math.cos(angle), radius * Math.sin(angle)]
      .map((coordinate) => coordinate.toFixed(2))
      .join(",");
  },
).join(" ");
