import { SAME_SPOT, SECOND_TAP_MS, type Tap } from './second-tap-rule';

// A browser lets the spot be covered for a moment, which also keeps a second tap from fields and links.

let click: MouseEvent | undefined;
document.addEventListener('click', (event) => (click = event), true);

function cover({ clientX, clientY }: MouseEvent) {
  const shield = document.body.appendChild(document.createElement('div'));
  const size = `${2 * SAME_SPOT}px`;
  const place = { left: `${clientX - SAME_SPOT}px`, top: `${clientY - SAME_SPOT}px`, width: size, height: size };
  Object.assign(shield.style, place, { position: 'fixed', zIndex: 10_000, touchAction: 'manipulation' });
  // Keeps the focus where the first tap put it.
  shield.onmousedown = (event) => event.preventDefault();
  setTimeout(() => shield.remove(), SECOND_TAP_MS);
}

export function takesTap({ repeatable }: Tap): boolean {
  // Only a click that is under way has a phase, and only a pointer's has a count.
  if (!repeatable && click?.eventPhase && click.detail > 0) cover(click);
  return true;
}
