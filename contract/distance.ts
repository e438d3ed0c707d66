export interface Point {
  lat: number;
  lng: number;
}

/** A point on the unit sphere. Ranking by it needs no trigonometry for each pair. */
export interface Direction {
  x: number;
  y: number;
  z: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

export function directionOf({ lat, lng }: Point): Direction {
  const ring = Math.cos(lat * RADIANS);
  return { x: ring * Math.cos(lng * RADIANS), y: ring * Math.sin(lng * RADIANS), z: Math.sin(lat * RADIANS) };
}

/** The haversine of the angle between two points, which is a quarter of their squared chord. */
export function haversine(a: Direction, b: Direction): number {
  return ((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2) / 4;
}

export function haversineToKm(value: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(value, 1)));
}

export function kmBetween(a: Point, b: Point): number {
  return haversineToKm(haversine(directionOf(a), directionOf(b)));
}

export function nearestTo<Place extends { direction: Direction }>(from: Direction, places: Iterable<Place>) {
  let nearest: Place | undefined;
  let least = Infinity;
  for (const place of places) {
    const value = haversine(from, place.direction);
    if (value < least) [nearest, least] = [place, value];
  }
  return nearest;
}
