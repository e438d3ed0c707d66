import type { PointDescription } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import { queryWords } from '@nightlife/contract/search-text';
import type { TFunction } from 'i18next';
import { distanceText } from './night-text';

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

/** "Coimbra, 80 m from Praça da República". */
export function pointInWords(
  t: TFunction,
  { municipality: town, nearby: { name: place, meters } }: PointDescription,
): string {
  if (meters < 15) return t('editor.pointAt', { town, place });
  const distance = meters < 945 ? `${Math.round(meters / 10) * 10} m` : distanceText(t, meters / 1000);
  return t('editor.pointFrom', { town, place, distance });
}

export const pointText = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
