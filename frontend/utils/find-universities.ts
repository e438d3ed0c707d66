import type { City, University } from '@nightlife/contract';
import { matchesQuery, queryWords } from '@nightlife/contract/search-text';

export interface UniversityMatch {
  university: University;
  /** The school or other name that it was found by. */
  alias?: string;
  /** Lower is better. Up to `EXACT`, the text is the whole of one of its names. */
  rank: number;
}

const EXACT = 1;

/** Best first: its own name or initials, then an alias, then the starts of words in its name, its city or an alias. */
export function findUniversities(universities: University[], cities: City[], text: string): UniversityMatch[] {
  const typed = queryWords(text).join('');
  if (!typed) return [];
  const isTyped = (name: string) => queryWords(name).join('') === typed;

  function match(university: University): UniversityMatch[] {
    const { name, shortName, aliases, cityId } = university;
    const city = cities.find(({ id }) => id === cityId)?.name ?? '';
    if (isTyped(name) || isTyped(shortName)) return [{ university, rank: 0 }];
    const exact = aliases.find(isTyped);
    if (exact) return [{ university, alias: exact, rank: EXACT }];
    if (matchesQuery(`${name} ${shortName}`, text)) return [{ university, rank: 2 }];
    if (matchesQuery(`${name} ${shortName} ${city}`, text)) return [{ university, rank: 3 }];
    const alias = aliases.find((one) => matchesQuery(`${one} ${shortName} ${city}`, text));
    return alias ? [{ university, alias, rank: 4 }] : [];
  }
  return universities
    .flatMap(match)
    .sort((a, b) => a.rank - b.rank || a.university.name.length - b.university.name.length);
}

/** The one university whose whole name or alias this is, if there is no doubt. */
export function certainMatch([best, next]: UniversityMatch[]): University | undefined {
  return best && best.rank <= EXACT && best.rank !== next?.rank ? best.university : undefined;
}
