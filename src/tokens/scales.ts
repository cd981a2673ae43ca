export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
} as const;

export const radius = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 28,
  pill: 999,
} as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 50,
  mainControl: 56,
  icon: 20,
  iconStroke: 2.1,
  column: 640,
  dialog: 480,
} as const;

export const shadows = {
  floating: '0 8px 24px rgba(2, 12, 19, 0.24)',
} as const;

export const motion = {
  fadeMs: 160,
  swipeMs: 180,
  progressMs: 500,
  press: { damping: 18, stiffness: 260, mass: 1 },
} as const;
