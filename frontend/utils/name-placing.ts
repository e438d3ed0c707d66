/** In pixels. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface WantedName {
  x: number;
  y: number;
  width: number;
  height: number;
  /** It stands beside a dot, which takes room too. */
  dotted: boolean;
}

export const DOT = 6;
const GAP = 6;

// Half a gap, so that a name placed a whole gap from its mark is clear of it whatever the rounding.
const isBefore = (a: Box, b: Box) => a.left + a.width + GAP / 2 <= b.left || a.top + a.height + GAP / 2 <= b.top;
const overlap = (a: Box, b: Box) => !isBefore(a, b) && !isBefore(b, a);

const isInside = (inner: Box, outer: Box) =>
  inner.left >= outer.left &&
  inner.top >= outer.top &&
  inner.left + inner.width <= outer.left + outer.width &&
  inner.top + inner.height <= outer.top + outer.height;

type Place = Box & { dotLast?: true };

function besideDot({ x, y, width: textWidth, height }: WantedName): Place[] {
  const size = { top: y - height / 2, width: textWidth + 2 * DOT, height };
  return [
    { ...size, left: x - DOT / 2 },
    { ...size, left: x + DOT / 2 - size.width, dotLast: true },
  ];
}

function around(mark: Box, { width, height }: WantedName): Place[] {
  const [left, top] = [mark.left + (mark.width - width) / 2, mark.top + (mark.height - height) / 2];
  return [
    { left, top: mark.top + mark.height + GAP },
    { left: mark.left + mark.width + GAP, top },
    { left: mark.left - GAP - width, top },
    { left, top: mark.top - GAP - height },
  ].map((corner) => ({ ...corner, width, height }));
}

/**
 * Gives each name in turn a place inside `area` that is clear of the marks, the controls and the names before it. Only
 * the first name under a mark moves to its side, since a name that stood further off would mislead.
 */
export function placeNames<Name extends WantedName>(names: Name[], marks: Box[], controls: Box[], area: Box) {
  const taken = [...marks, ...controls];
  const unnamed = new Set(marks);
  return names.flatMap((name) => {
    const { x, y, width, height, dotted } = name;
    const slidIn = (box: Box) => ({
      ...box,
      left: Math.max(area.left, Math.min(box.left, area.left + area.width - width)),
    });
    const centred = slidIn({ left: x - width / 2, top: y - height / 2, width, height });
    const mark = dotted ? undefined : [...unnamed].find((one) => overlap(one, centred));
    const places: Place[] = dotted ? besideDot(name) : mark ? around(mark, name).map(slidIn) : [centred];
    const box = places.find((place) => isInside(place, area) && !taken.some((other) => overlap(place, other)));
    if (!box) return [];
    taken.push(box);
    if (mark) unnamed.delete(mark);
    return [{ name, box }];
  });
}
