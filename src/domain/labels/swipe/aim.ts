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
