export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 8,
  tile: 16,
  card: 24,
  mainCard: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  childButton: 88,
  /** The padding that lets content scroll clear of a floating button. */
  floatingActionClearance: 88,
} as const;
