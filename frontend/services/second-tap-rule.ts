/** A tap this soon after another, and this near it, is a second tap, whatever has come under the finger by then. */
export const SECOND_TAP_MS = 500;
export const SAME_SPOT = 28;

export interface Tap {
  /** Tells one control from another. */
  control: string;
  /** A switch gives none. */
  spot?: { pageX: number; pageY: number };
  /** The control is meant to be tapped in quick succession. */
  repeatable?: boolean;
}
