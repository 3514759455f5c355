import type { LegMode } from "../models/Connection";
import type { PlaceKind } from "../models/Place";
import type { BufferLevel } from "../models/Plan";
import type { StepKind } from "../models/Step";
import type { IconName } from "./Icon";

export const PLACE_KIND_ICONS: Record<PlaceKind, IconName> = {
  home: "home",
  school: "school",
  work: "briefcase",
  training: "soccer",
  other: "map-marker",
};

export const BUFFER_LEVEL_ICONS: Record<BufferLevel, IconName> = {
  relaxed: "check-circle",
  tight: "clock-alert",
  hurry: "run-fast",
};

export const LEG_MODE_ICONS: Record<LegMode, IconName> = {
  bus: "bus",
  tram: "tram",
  subway: "subway-variant",
  suburban: "train",
  regional: "train",
  longDistance: "train-variant",
  coach: "bus-side",
  ferry: "ferry",
  cableway: "gondola",
  walk: "walk",
  bike: "bike",
  car: "car",
};

export const STEP_KIND_ICONS: Record<StepKind, IconName> = {
  wash: "hand-wash",
  shower: "shower-head",
  dress: "tshirt-crew-outline",
  breakfast: "food-croissant",
  teeth: "toothbrush",
  hair: "hair-dryer",
  medicine: "pill",
  pet: "paw",
  lunchbox: "food-apple",
  bag: "bag-personal",
  sportsGear: "basketball",
  shoes: "shoe-sneaker",
  other: "star-outline",
};
