import { readCsv } from '@/foundation/read-csv';

export interface GazetteerRow {
  name: string;
  /** The street of a venue, or the locality of a street. */
  within: string;
  municipality: string;
  municipalityCode: number;
  postalCode: number;
  lat: number;
  lng: number;
  /** How much it outranks another row that matches as well. */
  prominence: number;
}

const KIND_PROMINENCE: Record<string, number> = {
  municipality: 4.5,
  parish: 0.5,
  neighbourhood: 0.5,
  club: 0.5,
  bar: 0.4,
};

export function readGazetteerRows(): GazetteerRow[] {
  const records = ['places.csv.gz', 'venues.csv', 'streets.csv.gz', 'landmarks-model-compiled.csv'].flatMap((file) =>
    readCsv(file),
  );
  const people = new Map<string | undefined, number>();
  for (const { kind, municipalityCode, population } of records) {
    if (kind === 'parish') people.set(municipalityCode, (people.get(municipalityCode) ?? 0) + Number(population));
  }

  return records.map((record) => {
    const municipalitySize = Math.log10(1000 + (people.get(record.municipalityCode) ?? 0));
    const ownSize = Math.log10(1 + Number(record.addresses || record.population || 30));
    const approximate = record.source === 'model-compiled';
    return {
      // OpenStreetMap separates a venue's other names with semicolons.
      name: (record.name ?? record.street)!.split(';')[0]!,
      within: record.address ?? record.locality ?? '',
      municipality: record.municipality!,
      municipalityCode: Number(record.municipalityCode),
      postalCode: Number(record.postalCode?.replace('-', '') ?? 0),
      lat: Number(record.lat),
      lng: Number(record.lng),
      prominence:
        0.6 * municipalitySize + 0.05 * ownSize + (KIND_PROMINENCE[record.kind ?? ''] ?? 0) - (approximate ? 0.3 : 0),
    };
  });
}
