import { queryWords, searchWords } from '@nightlife/contract/search-text';

/** The address registry often leaves these out, so they never decide a match. */
export const PARTICLES = new Set(['de', 'da', 'do', 'das', 'dos', 'e', 'a', 'o']);

const ABBREVIATIONS = new Map(
  Object.entries({
    rua: 'r',
    avenida: 'av avda',
    praca: 'pc pca pr prc',
    largo: 'lg lgo',
    travessa: 'tv trav',
    estrada: 'estr',
    alameda: 'al',
    calcada: 'cc calc',
    quinta: 'qta',
    doutor: 'dr',
    engenheiro: 'eng',
    professor: 'prof',
    'dom dona': 'd',
    'sao santo santa': 's',
    santo: 'sto',
    santa: 'sta',
    senhora: 'sra',
  }).flatMap(([full, shorts]) => shorts.split(' ').map((short) => [short, full.split(' ')] as const)),
);

/** Words that say what kind of way it is, which people often leave out. */
export const WAY_KINDS = ['rua', 'avenida', 'praca', 'largo', 'travessa', 'estrada', 'alameda', 'calcada', 'beco'];

const DOOR_WORDS = new Set([
  'n',
  'no',
  'num',
  'numero',
  'lote',
  'loja',
  'andar',
  'piso',
  'esq',
  'dto',
  'dir',
  'portugal',
]);

// Folded, the ordinal signs of "2.º" and "Sr.ª" would become letters.
const withoutOrdinals = (text: string) => text.replace(/[ºª°]/g, ' ');

export const wordsOfPlace = (name: string) => searchWords(withoutOrdinals(name));

export interface QueryWord {
  text: string;
  /** Whole words that it may stand for. */
  standsFor: readonly string[];
  asPrefix: boolean;
  /** A house number, say: it helps when it matches, and is ignored when it does not. */
  optional: boolean;
}

const MOST_WORDS = 16;

export function readQuery(query: string): { words: QueryWord[]; postalArea?: number; postalCode?: number } {
  const [postal = '', area, round] = /\b(\d{4})(?:\s*[- ]\s*(\d{3}))?\b/.exec(query) ?? [];
  const rest = (round ? query.replace(postal, ' ') : query).replace(/\b(r\/c|s\/n)\b/gi, ' ');
  const typed = queryWords(withoutOrdinals(rest)).slice(0, MOST_WORDS);

  const words = typed.flatMap((text, at): QueryWord[] => {
    const last = at === typed.length - 1;
    if (PARTICLES.has(text) && !last) return [];
    const numeric = /\d/.test(text);
    const afterNumber = text.length === 1 && /\d/.test(typed[at - 1] ?? '');
    const optional = numeric || afterNumber || PARTICLES.has(text) || DOOR_WORDS.has(text);
    return [
      { text, standsFor: ABBREVIATIONS.get(text) ?? [], asPrefix: !numeric && (last || text.length > 2), optional },
    ];
  });
  return { words, postalArea: area ? Number(area) : undefined, postalCode: round ? Number(area + round) : undefined };
}
