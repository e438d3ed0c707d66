import { queryWords, searchWords } from '@nightlife/contract/search-text';

/** The address registry often leaves these out, so they never decide a match. */
const PARTICLES = new Set(['de', 'da', 'do', 'das', 'dos', 'e', 'a', 'o']);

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
    i: '1',
    ii: '2',
    iii: '3',
  }).flatMap(([full, shorts]) => shorts.split(' ').map((short) => [short, full.split(' ')] as const)),
);

export const WAY_KINDS = ['rua', 'avenida', 'praca', 'largo', 'travessa', 'estrada', 'alameda', 'calcada', 'beco'];

/** Words that say what kind of way, venue or room it is, which people add, leave out or swap. */
export const KIND_WORDS = new Set([
  ...WAY_KINDS,
  ...`sala salao auditorio anfiteatro palco atrio foyer terraco esplanada cantina recinto espaco edificio pavilhao
    bar cafe restaurante club clube discoteca pub lounge teatro cineteatro cine cinema galeria jardim jardins parque
    aldeia lugar municipal principal universidade campus polo`.split(/\s+/),
]);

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
  'na',
  'em',
]);

// Folded, the ordinal signs of "2.º" and "Sr.ª" would become letters.
const withoutOrdinals = (text: string) => text.replace(/[ºª°]/g, ' ');

export const wordsOfPlace = (name: string) => searchWords(withoutOrdinals(name)).filter((word) => !PARTICLES.has(word));

/** What else a venue is typed as: its two words joined, its initials, and for a school those with its town's. */
export function shortNamesOf(name: string, schoolTown?: string): string[] {
  const words = queryWords(name.split(/ - |[(,]/)[0]!).filter((word) => !PARTICLES.has(word));
  const initials = words.map((word) => word[0]).join('');
  const town = schoolTown && queryWords(schoolTown)[0]![0];
  const acronyms = town ? [initials, initials + town, `${initials}u${town}`] : [initials];
  return [
    ...acronyms.filter((acronym) => words.length > 1 && acronym.length > 2),
    ...(words.length === 2 ? [words.join('')] : []),
  ];
}

export interface QueryWord {
  text: string;
  /** Whole words that it may stand for. */
  standsFor: readonly string[];
  asPrefix: boolean;
  /** A house number, say: it helps when it matches, and is ignored when it does not. */
  optional: boolean;
}

export const MOST_WORDS = 10;

export interface AddressQuery {
  words: QueryWord[];
  postalArea?: number;
  postalCode?: number;
}

export function readQuery(query: string): AddressQuery {
  const [postal = '', area, round] = /\b(\d{4})(?:\s*[- ]\s*(\d{3}))?\b/.exec(query) ?? [];
  const rest = (round ? query.replace(postal, ' ') : query).replace(/\b(r\/c|s\/n)\b/gi, ' ');
  const typed = queryWords(withoutOrdinals(rest));

  const words = typed.flatMap((text, at): QueryWord[] => {
    const last = at === typed.length - 1;
    if (PARTICLES.has(text) && !last) return [];
    const numeric = /\d/.test(text);
    const afterNumber = text.length === 1 && /\d/.test(typed[at - 1] ?? '');
    const optional = numeric || afterNumber || PARTICLES.has(text) || DOOR_WORDS.has(text);
    const asPrefix = !numeric && (last || (text.length > 2 && !KIND_WORDS.has(text)));
    return [{ text, standsFor: ABBREVIATIONS.get(text) ?? [], asPrefix, optional }];
  });
  if (words.length > MOST_WORDS) words.sort((a, b) => Number(a.optional) - Number(b.optional)).length = MOST_WORDS;
  return { words, postalArea: area ? Number(area) : undefined, postalCode: round ? Number(area + round) : undefined };
}
