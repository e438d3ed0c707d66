import { TIME_ZONES } from '@nightlife/contract';
import fc from 'fast-check';

export const check = (property, numRuns = 400) => fc.assert(property, { seed: 2027, numRuns });
export const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const halfHoursAround = (date, days) =>
  fc.integer({ min: -days * 48, max: days * 48 }).map((steps) => Date.parse(date) + steps * 30 * MINUTE);
export const instants = fc.oneof(
  halfHoursAround('2027-07-02', 182),
  halfHoursAround('2027-03-28', 8),
  halfHoursAround('2027-10-31', 8),
);
export const zones = fc.constantFrom(...TIME_ZONES);

// The model reads the wall clock with Intl, and not with the library that the rules use.
export const wall = (instant, timeZone) =>
  new Date(instant).toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16);
export const shift = (text, ms) => new Date(Date.parse(`${text}Z`) + ms).toISOString().slice(0, 16);
