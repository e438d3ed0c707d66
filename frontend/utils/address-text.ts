import { queryWords } from '@nightlife/contract/search-text';

const POSTAL_CODE = /\b\d{4}-\d{3}\b/;

/** A search result's label, with the house number, floor and postal code that were typed. The data has none. */
export function withDoor(label: string, typed: string): string {
  const known = queryWords(label);
  const isInLabel = (word: string) =>
    queryWords(word).every((part) => known.some((one) => (/\d/.test(part) ? one === part : one.startsWith(part))));
  const words = typed
    .replace(POSTAL_CODE, ' ')
    .split(/[\s,]+/)
    .filter((word) => !isInLabel(word));
  const number = words.findIndex((word) => /\d/.test(word));
  const door = number < 0 ? [] : words.slice(number);
  const [name, ...rest] = label.split(', ');
  return [[name, ...door].join(' '), POSTAL_CODE.exec(typed)?.[0], ...rest].filter(Boolean).join(', ');
}
