import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { mapValues } from 'es-toolkit';
import { COMPILED_GAZETTEER } from '@/foundation/paths';
import { wordsOfPlace } from './address-words';

/** An eatery is a bar, café or restaurant: a venue, but too small to say where something is. */
export const KINDS = { street: 0, area: 1, landmark: 2, eatery: 3 } as const;
export const isVenue = (kind: number) => kind >= KINDS.landmark;

export interface GazetteerRow {
  name: string;
  kind: keyof typeof KINDS;
  /** Single words that each stand for the whole name. */
  shortNames: string[];
  /** The street of a venue, or the locality of a street. */
  within: string;
  municipality: string;
  postalCode: number;
  lat: number;
  lng: number;
  /** How much it outranks another row that matches as well. */
  prominence: number;
}

const COLUMNS = [
  'name',
  'kind',
  'shortNames',
  'within',
  'municipality',
  'postalCode',
  'microLat',
  'microLng',
  'milliProminence',
] as const;
type Column = (typeof COLUMNS)[number];

/** Rows as columns of numbers, which take a fraction of the memory of an object for each. */
export interface Gazetteer {
  rows: Record<Column, Int32Array>;
  /** Each word's place in `words`. */
  vocabulary: Map<string, number>;
  words: string[];
  /** How much each word of the vocabulary tells places apart: about 1 for a rare one. */
  wordWeights: Float32Array;
  /** Names and localities, each once. `name`, `shortNames`, `within` and `municipality` index them. */
  phrases: readonly string[];
  /** The sum of each phrase's words' weights. */
  phraseWeights: Float32Array;
  /** Every use of a word in a phrase, side by side. */
  usedWord: Int32Array;
  usedIn: Int32Array;
}

export class GazetteerBuilder {
  private rows = Object.fromEntries(COLUMNS.map((column) => [column, [] as number[]])) as Record<Column, number[]>;
  private vocabulary = new Map<string, number>();
  private phraseIds = new Map<string, number>();
  private usedWord: number[] = [];
  private usedIn: number[] = [];

  /** A copy of the rows added so far. */
  build(weigh: (word: string) => number): Gazetteer {
    const words = [...this.vocabulary.keys()];
    const wordWeights = new Float32Array(words.map(weigh));
    const phraseWeights = new Float32Array(this.phraseIds.size);
    this.usedWord.forEach((word, use) => (phraseWeights[this.usedIn[use]!]! += wordWeights[word]!));
    return {
      rows: mapValues(this.rows, (column) => new Int32Array(column)),
      vocabulary: new Map(this.vocabulary),
      words,
      wordWeights,
      phrases: [...this.phraseIds.keys()],
      phraseWeights,
      usedWord: new Int32Array(this.usedWord),
      usedIn: new Int32Array(this.usedIn),
    };
  }

  /** Returns the row's number. */
  add(row: GazetteerRow): number {
    const values: Record<Column, number> = {
      name: this.phraseId(row.name),
      kind: KINDS[row.kind],
      shortNames: this.phraseId(row.shortNames.join(' ')),
      within: this.phraseId(row.within),
      municipality: this.phraseId(row.municipality),
      postalCode: row.postalCode,
      microLat: row.lat * 1e6,
      microLng: row.lng * 1e6,
      milliProminence: row.prominence * 1000,
    };
    for (const column of COLUMNS) this.rows[column].push(Math.round(values[column]));
    return this.rows.name.length - 1;
  }

  private phraseId(phrase: string): number {
    if (!this.phraseIds.has(phrase)) {
      this.phraseIds.set(phrase, this.phraseIds.size);
      for (const word of wordsOfPlace(phrase)) {
        if (!this.vocabulary.has(word)) this.vocabulary.set(word, this.vocabulary.size);
        this.usedWord.push(this.vocabulary.get(word)!);
        this.usedIn.push(this.phraseIds.size - 1);
      }
    }
    return this.phraseIds.get(phrase)!;
  }
}

let loaded: Gazetteer | undefined;

/** Reads what the build compiled from the bundled files. */
export const loadGazetteer = () => (loaded ??= deserialize(readFileSync(COMPILED_GAZETTEER)) as Gazetteer);

/** A word that the bundled data lacks counts as rare. */
export function weightOf(word: string): number {
  const { vocabulary, wordWeights } = loadGazetteer();
  return wordWeights[vocabulary.get(word) ?? -1] ?? 1;
}

export function readRow({ rows, phrases }: Gazetteer, row: number) {
  return {
    name: phrases[rows.name[row]!]!,
    within: phrases[rows.within[row]!]!,
    municipality: phrases[rows.municipality[row]!]!,
    isVenue: isVenue(rows.kind[row]!),
    lat: rows.microLat[row]! / 1e6,
    lng: rows.microLng[row]! / 1e6,
  };
}

const KM_A_MICRODEGREE = 111.2e-6;

/** Returns the function that gives a row's distance from a point. It takes the earth as flat, to be quick. */
export function roughKmFrom({ rows: { microLat, microLng } }: Gazetteer, point: { lat: number; lng: number }) {
  const [lat, lng, narrowing] = [point.lat * 1e6, point.lng * 1e6, Math.cos((point.lat * Math.PI) / 180)];
  return (row: number) =>
    KM_A_MICRODEGREE * Math.sqrt((microLat[row]! - lat) ** 2 + ((microLng[row]! - lng) * narrowing) ** 2);
}
