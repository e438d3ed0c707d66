import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { csvParse } from 'd3-dsv';
import { dataFile } from './paths';

/** The records of one of the bundled data files. */
export function readCsv<Column extends string>(file: string): Record<Column, string>[] {
  const bytes = readFileSync(dataFile(file));
  return csvParse<Column>((file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString());
}
