import { SAME_SPOT, SECOND_TAP_MS, type Tap } from './second-tap-rule';

let last: (Tap & { at: number }) | undefined;

function isSecond({ control, spot }: Tap): boolean {
  if (!last || performance.now() - last.at >= SECOND_TAP_MS) return false;
  if (!spot || !last.spot) return control === last.control;
  return Math.hypot(spot.pageX - last.spot.pageX, spot.pageY - last.spot.pageY) < SAME_SPOT;
}

/** Whether a control should act on a tap. Every control asks, so that a second tap does nothing. */
export function takesTap(tap: Tap): boolean {
  if (!tap.repeatable && isSecond(tap)) return false;
  last = { ...tap, at: performance.now() };
  return true;
}
