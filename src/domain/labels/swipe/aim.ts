/** A swipe from left to right, in pixels. */
export interface Aim {
  left: number;
  right: number;
  /** Its height at the midpoint. */
  y: number;
  slope: number;
  /** Pixels in one screen point, the unit of a finger's error. */
  pt: number;
}

/** A finger starts and stops within this of where it meant to. */
export const END_ERROR_PT = 6;
