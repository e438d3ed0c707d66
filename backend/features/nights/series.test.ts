import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { check, DAY, HOUR, instants, shift, wall, zones } from '@/testing/properties';
import { firstUnended, occurrenceAt, occurrenceOn } from './series';

const weekly = (start, timeZone = 'Europe/Lisbon', lengthMs = null) => ({
  runs: [{ sequence: 0, facts: { venue: { timeZone }, times: { start, lengthMs } } }],
  exceptions: [],
  count: null,
});

describe('recurrence', () => {
  test.each([
    ['2027-03-25T23:00:00', 1, '2027-04-01T22:00:00.000Z'],
    ['2027-03-21T01:30:00', 1, '2027-03-28T01:30:00.000Z'],
    ['2027-03-21T01:30:00', 2, '2027-04-04T00:30:00.000Z'],
    ['2027-10-24T01:30:00', 1, '2027-10-31T00:30:00.000Z'],
  ])('weekly from %s, repeat %i starts at %s', (start, sequence, expected) => {
    expect(new Date(occurrenceAt(weekly(start), sequence).start).toISOString()).toBe(expected);
  });

  test('repeats keep their wall clock and elapsed length, and are found by date and by time', () => {
    check(
      fc.property(instants, zones, fc.nat(60), fc.integer({ min: 1, max: 24 }), (first, zone, sequence, hours) => {
        const series = weekly(new Date(first).toISOString(), zone, hours * HOUR);
        const occurrence = occurrenceAt(series, sequence);
        const wanted = shift(wall(first, zone), sequence * 7 * DAY);
        const exists = [-1, 0, 1].some((offset) => wall(Date.parse(`${wanted}Z`) + offset * HOUR, zone) === wanted);
        expect(wall(occurrence.start, zone)).toBe(exists ? wanted : shift(wanted, HOUR));
        expect(occurrence.end - occurrence.start).toBe(hours * HOUR);
        expect(occurrenceOn(series, occurrence.date)).toEqual(occurrence);
        expect([occurrence.end - 1, occurrence.end].map((now) => firstUnended(series, now).sequence)).toEqual([
          sequence,
          sequence + 1,
        ]);
      }),
    );
  });
});
