import { directionOf, nearestTo, type Point } from '@nightlife/contract/distance';
import type { CityRow } from '@/database/schema';
import { invalid } from '@/foundation/problem';
import { locate, type Whereabouts } from './borders';

/** The catalog city whose municipality holds the point, else the nearest in the same time zone. */
export function cityFor<City extends Point & Whereabouts>(
  point: Point,
  { municipalityCode, timeZone }: Whereabouts,
  cities: City[],
): City | undefined {
  const holding = cities.filter((city) => city.municipalityCode === municipalityCode);
  const candidates = holding.length > 0 ? holding : cities.filter((city) => city.timeZone === timeZone);
  return nearestTo(
    directionOf(point),
    candidates.map((city) => ({ city, direction: directionOf(city) })),
  )?.city;
}

export function requirePortugal(point: Point) {
  const whereabouts = locate(point);
  if (!whereabouts) throw invalid({ lat: 'outside_portugal', lng: 'outside_portugal' });
  return whereabouts;
}

export function venueCity(point: Point, cities: CityRow[]): CityRow {
  const city = cityFor(point, requirePortugal(point), cities);
  if (!city) throw invalid({ lat: 'out_of_range' });
  return city;
}
