export interface TextScale {
  /** How much larger than normal the user wants text. */
  wanted: number;
  /** The part of that which the app must apply itself. */
  applied: number;
}
