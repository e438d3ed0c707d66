import { readFileSync } from 'node:fs';
import type { TimeZone } from '@nightlife/contract';
import { directionOf, nearestTo, type Point } from '@nightlife/contract/distance';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { dataFile } from '@/foundation/paths';

type Area<Properties> = Feature<Polygon | MultiPolygon, Properties>;

/** Where in Portugal a point is. */
export interface Whereabouts {
  municipalityCode: string;
  timeZone: TimeZone;
}

const cornersOf = ({ geometry }: Area<unknown>): Position[] =>
  geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates.flat(2);

function readAreas<Properties>(file: string): Area<Properties>[] {
  const { features } = JSON.parse(readFileSync(dataFile(file), 'utf8')) as FeatureCollection<
    Polygon | MultiPolygon,
    Properties
  >;
  // With a bounding box, the test skips most areas at once.
  return features.map((area) => {
    const [lngs, lats] = [0, 1].map((axis) => cornersOf(area).map((corner) => corner[axis]!)) as [number[], number[]];
    return { ...area, bbox: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)] };
  });
}

const regions = readAreas<{ timeZone: TimeZone }>('portugal.geojson');
const municipalities = readAreas<{ code: string; name: string; timeZone: TimeZone }>('municipalities.geojson');
const corners = municipalities.flatMap((area) =>
  cornersOf(area).map(([lng, lat]) => ({ area, direction: directionOf({ lat: lat!, lng: lng! }) })),
);

/** Returns nothing for a point outside Portugal's outline. */
export function locate(point: Point): (Whereabouts & { municipality: string }) | undefined {
  const holds = (area: Area<object>) => booleanPointInPolygon([point.lng, point.lat], area);
  if (!regions.some(holds)) return undefined;
  const { code, name, timeZone } = (municipalities.find(holds) ?? nearestMunicipality(point)).properties;
  return { municipalityCode: code, timeZone, municipality: name };
}

// Quays and beaches are inside the outline but outside every simplified municipality.
function nearestMunicipality(point: Point) {
  return nearestTo(directionOf(point), corners)!.area;
}
