import { Temporal } from 'temporal-polyfill';
import { lisbonDate } from '@/foundation/time';

/** Whole years on the Lisbon date; negative for a date that is yet to come. */
export function ageAt(birthDate: string, now: number): number {
  const { years, sign } = Temporal.PlainDate.from(birthDate).until(lisbonDate(now), { largestUnit: 'years' });
  return sign < 0 ? -1 : years;
}
