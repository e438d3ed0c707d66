// Run by the build. Parsing the CSV files at every start would take seconds and several times the memory.
import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { COMPILED_GAZETTEER } from '@/foundation/paths';
import { PARTICLES, wordsOfPlace } from './address-words';
import type { Gazetteer } from './gazetteer';
import { readGazetteerRows, type GazetteerRow } from './gazetteer-rows';

function idIn(ids: Map<string, number>, text: string): number {
  if (!ids.has(text)) ids.set(text, ids.size);
  return ids.get(text)!;
}

const rows = readGazetteerRows();
const column = (valueOf: (row: GazetteerRow) => number) => Int32Array.from(rows, (row) => Math.round(valueOf(row)));
const phrases = new Map<string, number>();
const columns = {
  name: column((row) => idIn(phrases, row.name)),
  within: column((row) => idIn(phrases, row.within)),
  municipality: column((row) => idIn(phrases, row.municipality)),
  municipalityCode: column((row) => row.municipalityCode),
  postalCode: column((row) => row.postalCode),
  microLat: column((row) => row.lat * 1e6),
  microLng: column((row) => row.lng * 1e6),
  milliProminence: column((row) => row.prominence * 1000),
};

const vocabulary = new Map<string, number>();
const phraseWords: number[] = [];
const phraseStarts = [0];
for (const phrase of phrases.keys()) {
  for (const word of wordsOfPlace(phrase)) if (!PARTICLES.has(word)) phraseWords.push(idIn(vocabulary, word));
  phraseStarts.push(phraseWords.length);
}

const gazetteer: Gazetteer = {
  ...columns,
  size: rows.length,
  vocabulary,
  phrases: [...phrases.keys()],
  phraseWords: Int32Array.from(phraseWords),
  phraseStarts: Int32Array.from(phraseStarts),
};
writeFileSync(COMPILED_GAZETTEER, serialize(gazetteer));
