import { readFileSync } from 'node:fs';
import { deserialize } from 'node:v8';
import { COMPILED_GAZETTEER } from '@/foundation/paths';

/** The gazetteer as columns of numbers, which take a fraction of the memory of an object for each row. */
export interface Gazetteer {
  size: number;
  vocabulary: Map<string, number>;
  /** Names and localities, each once. `name`, `within` and `municipality` index them. */
  phrases: readonly string[];
  /** The words of phrase `p` are `phraseWords[phraseStarts[p]]` up to `phraseStarts[p + 1]`. */
  phraseWords: Int32Array;
  phraseStarts: Int32Array;
  name: Int32Array;
  within: Int32Array;
  municipality: Int32Array;
  municipalityCode: Int32Array;
  postalCode: Int32Array;
  microLat: Int32Array;
  microLng: Int32Array;
  milliProminence: Int32Array;
}

let loaded: Gazetteer | undefined;

/** Reads what the build compiled from the bundled files. */
export const loadGazetteer = () => (loaded ??= deserialize(readFileSync(COMPILED_GAZETTEER)) as Gazetteer);
