import { kmBetween, type Point } from '@nightlife/contract/distance';
import { LIMITS } from '@nightlife/contract/vocabulary';

/** In degrees, in GeoJSON's order. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** What a map shows. `zoom` is on the scale of 256-pixel tiles. */
export interface MapView {
  bounds: Bounds;
  zoom: number;
}

export const MAX_ZOOM = 18;

export const REGIONS = {
  country: [-31.3, 32.4, -6.2, 42.2],
  mainland: [-9.5, 36.95, -6.2, 42.15],
  madeira: [-17.3, 32.4, -16.2, 33.2],
  azores: [-31.3, 36.9, -25, 39.75],
} satisfies Record<string, Bounds>;

const KM_A_DEGREE = 111.2;
const NEAR_KM = 5;
const MOST_NEAR = 30;

/** Holds every point, and `marginKm` around each. */
export function boundsAround(points: Point[], marginKm = 0): Bounds {
  const latMargin = marginKm / KM_A_DEGREE;
  const lngMargin = latMargin / Math.cos((points[0]!.lat * Math.PI) / 180);
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng - lngMargin),
      Math.min(south, lat - latMargin),
      Math.max(east, lng + lngMargin),
      Math.max(north, lat + latMargin),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export const holds = ([west, south, east, north]: Bounds, { lat, lng }: Point) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const overlap = (a: Bounds, b: Bounds) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** A view and half of it again on every side, which a drag can bring into sight. */
export function withSurroundings([west, south, east, north]: Bounds): Bounds {
  const [aside, above] = [(east - west) / 2, (north - south) / 2];
  return [west - aside, south - above, east + aside, north + above];
}

/** The person and their nearest nights, or nothing if no night is near. */
export function boundsNear(origin: Point, nights: Point[]): Bounds | undefined {
  const near = nights
    .map((night) => ({ night, km: kmBetween(origin, night) }))
    .filter(({ km }) => km <= LIMITS.nearbyKm)
    .sort((a, b) => a.km - b.km);
  if (!near[0]) return undefined;
  const reach = Math.max(NEAR_KM, 1.5 * near[0].km);
  return boundsAround(
    [origin, ...near.slice(0, MOST_NEAR).flatMap(({ night, km }) => (km <= reach ? night : []))],
    0.3,
  );
}

const AXES = [0, 1];
const span = (bounds: Bounds, axis: number) => bounds[axis + 2]! - bounds[axis]!;
const middle = (bounds: Bounds, axis: number) => bounds[axis]! + span(bounds, axis) / 2;
const centredOn = (shown: Bounds, other: Bounds) =>
  AXES.every((axis) => Math.abs(middle(shown, axis) - middle(other, axis)) <= 0.1 * span(shown, axis));

/** Whether a map shows somewhere else than before, and has not only changed its size. */
export const hasMoved = (before: MapView, after: MapView) =>
  Math.abs(before.zoom - after.zoom) > 0.1 || !centredOn(before.bounds, after.bounds);

/** Whether a map still looks at `bounds`: neither dragged away, nor zoomed a step in or out. */
export function isFraming({ bounds: shown }: MapView, bounds: Bounds): boolean {
  const filled = Math.max(...AXES.map((axis) => span(bounds, axis) / span(shown, axis)));
  return filled > 0.5 && filled < 1.25 && centredOn(shown, bounds);
}
