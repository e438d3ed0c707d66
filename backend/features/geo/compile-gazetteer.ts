// Run by the build. Parsing the CSV files at every start would take seconds and several times the memory.
import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { COMPILED_GAZETTEER } from '@/foundation/paths';
import { KIND_WORDS } from './address-words';
import { GazetteerBuilder } from './gazetteer';
import { readGazetteerRows } from './gazetteer-rows';

const KIND_WEIGHT = 0.2;
// A word in this many names or fewer has the whole weight.
const RARE = 20;

const builder = new GazetteerBuilder();
for (const row of readGazetteerRows()) builder.add(row);
const { vocabulary, phrases, usedWord } = builder.build(() => 1);

const uses = new Int32Array(vocabulary.size);
for (const word of usedWord) uses[word]!++;
const rarity = (count: number) => Math.log(phrases.length / Math.max(count, RARE));
const weigh = (word: string) =>
  KIND_WORDS.has(word) ? KIND_WEIGHT : rarity(uses[vocabulary.get(word)!]!) / rarity(RARE);

writeFileSync(COMPILED_GAZETTEER, serialize(builder.build(weigh)));
