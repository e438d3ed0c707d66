// Draws the map that the web app shows without tiles, from backend/data and Natural Earth. Run it when they change.
import { readFileSync, writeFileSync } from 'node:fs';
import { kmBetween } from '@nightlife/contract/distance';
import { foldText } from '@nightlife/contract/search-text';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature, mesh, neighbors, quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { dataFile } from '@/foundation/paths';
import { readCsv } from '@/foundation/read-csv';

const SHADES = 3;
// In square degrees: a triangle of about 100 by 200 m.
const LEAST_DETAIL = 1e-6;
const LONGEST_NAME = 36;

const MAIN_CITIES = [
  'Coimbra',
  'Braga',
  'Aveiro',
  'Évora',
  'Faro',
  'Bragança',
  'Vila Real',
  'Covilhã',
  'Viseu',
  'Leiria',
  'Beja',
  'Portalegre',
  'Angra do Heroísmo',
];

const readJson = <Json>(path: string) => JSON.parse(readFileSync(path, 'utf8')) as Json;
type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;
const [coarse, fine] = ['50m', '10m'].map((scale) =>
  readJson<Atlas>(`node_modules/world-atlas/countries-${scale}.json`),
) as [Atlas, Atlas];
const nameOf = (country: { properties?: object | null }) => (country.properties as { name: string }).name;

function landAbroad(): Feature<Polygon>[] {
  const polygonsOf = (atlas: Atlas, wanted: (name: string) => boolean) =>
    feature(atlas, atlas.objects.countries)
      .features.filter((country) => wanted(nameOf(country)))
      .flatMap(({ geometry }) =>
        geometry.type === 'Polygon' ? [geometry.coordinates] : (geometry as MultiPolygon).coordinates,
      );
  const isNear = ([lng, lat]: Position) => lng! > -30 && lng! < 16 && lat! > 8 && lat! < 62;
  const others = polygonsOf(coarse, (name) => name !== 'Portugal' && name !== 'Spain').filter(([outer]) =>
    outer!.some(isNear),
  );

  // The two sources draw the border differently, so Spain goes on under Portugal and no sea shows between them.
  const [border] = mesh(
    fine,
    fine.objects.countries,
    (a, b) => a !== b && [a, b].some((one) => nameOf(one) === 'Portugal'),
  ).coordinates;
  const southwards = border![0]![1]! > border!.at(-1)![1]! ? border! : border!.toReversed();
  const underPortugal = [...southwards, [-7.8, 37.4], [-8.4, 41.6], southwards[0]!];
  const polygons = [...polygonsOf(fine, (name) => name === 'Spain'), ...others, [underPortugal]];
  return polygons.map((coordinates) => ({
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates },
  }));
}

/** Rounded outwards. */
function boundsOf({ geometry }: Feature) {
  const numbers = (geometry as MultiPolygon).coordinates.flat(3);
  const axes = [0, 1].map((axis) => numbers.filter((_, at) => at % 2 === axis));
  return [
    ...axes.map((all) => Math.floor(100 * Math.min(...all)) / 100),
    ...axes.map((all) => Math.ceil(100 * Math.max(...all)) / 100),
  ];
}

/** Each part has its bounds, and each municipality a shade that few of its neighbours have. */
function land() {
  const municipalities = readJson<FeatureCollection>(dataFile('municipalities.geojson')).features;
  const features = [...municipalities, ...landAbroad()];
  const parts: FeatureCollection = { type: 'FeatureCollection', features };
  const whole = topology({ parts }) as Topology<{ parts: GeometryCollection<object> }>;
  const { geometries } = whole.objects.parts;
  const shades: number[] = [];
  neighbors(geometries.slice(0, municipalities.length)).forEach((around, at) => {
    const clashes = Array.from(
      { length: SHADES },
      (_, shade) => around.filter((other) => shades[other] === shade).length,
    );
    shades[at] = clashes.indexOf(Math.min(...clashes));
  });
  geometries.forEach((part, at) => (part.properties = { bounds: boundsOf(features[at]!), shade: shades[at] }));
  return quantize(simplify(presimplify(whole as never), LEAST_DETAIL), 4e5);
}

/** In the order in which they claim room, each with the zoom from which it shows. */
function names() {
  type Row = Record<string, string>;
  const cities = readCsv<string>('cities.csv');
  const places = readCsv<string>('places.csv.gz').sort((a, b) => Number(b.population) - Number(a.population));
  const landmarks = ['venues.csv', 'more-venues.csv', 'landmarks-model-compiled.csv'].flatMap((file) =>
    readCsv<string>(file),
  );
  const streets = ['streets.csv.gz', 'more-streets.csv'].flatMap((file) => readCsv<string>(file));
  const pointOf = ({ lat, lng }: Row) => ({ lat: Number(lat), lng: Number(lng) });
  const ofKind = (rows: Row[], ...kinds: string[]) => rows.filter(({ kind }) => kinds.includes(kind!));
  const towns = ofKind(places, 'municipality');
  const cityOf = (row: Row) => cities.find(({ name }) => name === row.municipality);
  const inTownCentre = (row: Row) => cityOf(row) && kmBetween(pointOf(row), pointOf(cityOf(row)!)) < 3;

  const layers: [rows: Row[], fromZoom: number, look: string][] = [
    [towns.filter(({ name }) => ['Lisboa', 'Porto', 'Funchal', 'Ponta Delgada'].includes(name!)), 0, 'city'],
    [towns.filter(({ name }) => MAIN_CITIES.includes(name!)), 5.5, 'city'],
    [towns.filter(cityOf), 7.5, 'city'],
    [towns, 8.5, 'town'],
    [ofKind(places, 'parish').map((row) => ({ ...row, name: row.name!.split(/,| \(/)[0]! })), 10.5, 'area'],
    [ofKind(landmarks, 'campus', 'hall'), 13, 'spot'],
    [ofKind(places, 'neighbourhood'), 13, 'area'],
    [ofKind(landmarks, 'street', 'theatre', 'park', 'landmark', 'viewpoint'), 13.5, 'spot'],
    [
      streets.filter((row) => /^(Praça|Largo|Avenida|Alameda|Terreiro|Campo) /.test(row.street!) && inTownCentre(row)),
      14,
      'spot',
    ],
  ];
  const seen = new Set<string>();
  return layers.flatMap(([rows, fromZoom, look]) =>
    rows.flatMap((row) => {
      const name = (row.name ?? row.street)!.split(/;| - | \(/)[0]!;
      const key = `${row.municipalityCode} ${foldText(name).replace(/ d[aeo]s? /g, ' ')}`;
      if (seen.has(key)) return [];
      seen.add(key);
      const shown = name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1).trim()}…` : name;
      return [[shown, ...[row.lat, row.lng].map((degrees) => Number(Number(degrees).toFixed(4))), fromZoom, look]];
    }),
  );
}

writeFileSync('frontend/assets/base-map.json', JSON.stringify({ land: land(), names: names() }));
