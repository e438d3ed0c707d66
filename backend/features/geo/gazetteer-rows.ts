import { readCsv } from '@/foundation/read-csv';
import { shortNamesOf } from './address-words';
import type { GazetteerRow } from './gazetteer';

const FILES = [
  'places.csv.gz',
  'venues.csv',
  'more-venues.csv',
  'streets.csv.gz',
  'more-streets.csv',
  'landmarks-model-compiled.csv',
];

function kindOf({ kind = 'street' }: Record<string, string | undefined>): GazetteerRow['kind'] {
  if (kind === 'street') return kind;
  if (['municipality', 'parish', 'locality', 'neighbourhood'].includes(kind)) return 'area';
  return ['bar', 'club', 'cafe', 'restaurant'].includes(kind) ? 'eatery' : 'landmark';
}

const KIND_PROMINENCE: Record<string, number> = {
  municipality: 4.5,
  parish: 0.5,
  neighbourhood: 0.5,
  campus: 0.5,
  theatre: 0.5,
  hall: 0.5,
  club: 0.5,
  bar: 0.4,
};

export function readGazetteerRows(): GazetteerRow[] {
  const records = FILES.flatMap((file) => readCsv(file));
  const universities = readCsv<'name' | 'shortName'>('universities.csv');
  const people = new Map<string | undefined, number>();
  for (const { kind, municipalityCode, population } of records) {
    if (kind === 'parish') people.set(municipalityCode, (people.get(municipalityCode) ?? 0) + Number(population));
  }

  return records.map((record) => {
    const municipalitySize = Math.log10(1000 + (people.get(record.municipalityCode) ?? 0));
    const ownSize = Math.log10(1 + Number(record.addresses || record.population || 30));
    const approximate = record.source === 'model-compiled';
    // OpenStreetMap separates a venue's other names with semicolons.
    const name = (record.name ?? record.street)!.split(';')[0]!;
    const kind = kindOf(record);
    const isSchool = record.kind === 'campus';
    const university = isSchool ? universities.filter((one) => name.startsWith(one.name)) : [];
    return {
      name,
      kind,
      shortNames: [
        ...(kind === 'street' || kind === 'area' ? [] : shortNamesOf(name, isSchool ? record.municipality : undefined)),
        ...university.map(({ shortName }) => shortName),
      ],
      within: record.address ?? record.locality ?? '',
      municipality: record.municipality!,
      postalCode: Number(record.postalCode?.replace('-', '') ?? 0),
      lat: Number(record.lat),
      lng: Number(record.lng),
      prominence:
        0.6 * municipalitySize + 0.05 * ownSize + (KIND_PROMINENCE[record.kind ?? ''] ?? 0) - (approximate ? 0.3 : 0),
    };
  });
}
