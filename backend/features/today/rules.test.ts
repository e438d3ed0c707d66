import { TIME_ZONES } from '@nightlife/contract';
import { directionOf, haversineToKm } from '@nightlife/contract/distance';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findOccurrence, firstUnended, occurrenceAt } from '@/features/nights/recurrence';
import { reschedule } from '@/features/organizing/reschedule';
import { Problem } from '@/foundation/problem';
import { byStartThenId, rank, rankKeyOf } from './ranking';
import { sectionOf, windowsAt } from './sections';

const check = (property, numRuns = 400) => fc.assert(property, { seed: 2027, numRuns });
const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const halfHoursAround = (date, days) =>
  fc.integer({ min: -days * 48, max: days * 48 }).map((steps) => Date.parse(date) + steps * 30 * MINUTE);
const instants = fc.oneof(
  halfHoursAround('2027-07-02', 182),
  halfHoursAround('2027-03-28', 8),
  halfHoursAround('2027-10-31', 8),
);
const zones = fc.constantFrom(...TIME_ZONES);

// The model reads the wall clock with Intl, and not with the library that the rules use.
const wall = (instant, timeZone) => new Date(instant).toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16);
const shift = (text, ms) => new Date(Date.parse(`${text}Z`) + ms).toISOString().slice(0, 16);
const weekly = (start, timeZone = 'Europe/Lisbon', lengthMs = null) => ({
  runs: [{ from: 0, start, lengthMs, timeZone }],
  count: null,
});

test('sections follow the wall clock all year, in every zone', () => {
  function modelSection(start, now, zone) {
    if (start <= now) return now < start + 6 * HOUR ? 'now' : undefined;
    const midnight = `${wall(now, zone).slice(0, 10)}T00:00`;
    const [at, starts] = [(days, hour) => shift(midnight, days * DAY + hour * HOUR), wall(start, zone)];
    if (starts < at(0, 6) || (starts >= at(0, 18) && starts < at(1, 6))) return 'tonight';
    if (starts < at(0, 18)) return 'later';
    const sunday = [1, 2, 3, 4, 5, 6, 7].find((days) => new Date(`${at(days, 0)}Z`).getUTCDay() === 0);
    return starts >= at(sunday - 2, 18) && starts < at(sunday + 1, 0) ? 'weekend' : undefined;
  }
  const ahead = fc.oneof(fc.integer({ min: -16, max: 64 }), fc.integer({ min: 0, max: 9 * 48 }));
  check(
    fc.property(instants, ahead, zones, (now, steps, zone) => {
      const start = now + steps * 30 * MINUTE;
      expect(sectionOf({ start, end: start + 6 * HOUR }, now, windowsAt(now, zone))).toBe(
        modelSection(start, now, zone),
      );
    }),
    2000,
  );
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
        const schedule = weekly(new Date(first).toISOString(), zone, hours * HOUR);
        const occurrence = occurrenceAt(schedule, sequence);
        const wanted = shift(wall(first, zone), sequence * 7 * DAY);
        const exists = [-1, 0, 1].some((offset) => wall(Date.parse(`${wanted}Z`) + offset * HOUR, zone) === wanted);
        expect(wall(occurrence.start, zone)).toBe(exists ? wanted : shift(wanted, HOUR));
        expect(occurrence.end - occurrence.start).toBe(hours * HOUR);
        expect(findOccurrence(schedule, occurrence.date, first)).toEqual(occurrence);
        expect([occurrence.end - 1, occurrence.end].map((now) => firstUnended(schedule, now).sequence)).toEqual([
          sequence,
          sequence + 1,
        ]);
      }),
    );
  });

  test('no series of edits changes a begun occurrence or puts two on one date', () => {
    const edits = fc.array(
      fc.record({ waitHours: fc.nat(300), startInHours: fc.integer({ min: 1, max: 250 }), weekly: fc.boolean() }),
      { maxLength: 5 },
    );
    const begun = (schedule, now) =>
      Array.from({ length: schedule.count ?? 14 }, (_, at) => occurrenceAt(schedule, at)).filter(
        ({ start }) => start <= now,
      );
    check(
      fc.property(instants, zones, edits, (first, timeZone, steps) => {
        let [schedule, now] = [weekly(new Date(first).toISOString(), timeZone), first - DAY];
        for (const step of steps) {
          now += step.waitHours * HOUR;
          const before = begun(schedule, now);
          try {
            schedule = reschedule(
              schedule,
              { startAt: new Date(now + step.startInHours * HOUR).toISOString(), weekly: step.weekly, timeZone },
              now,
            );
          } catch (error) {
            if (!(error instanceof Problem)) throw error;
          }
          expect(begun(schedule, now)).toEqual(before);
          const dates = begun(schedule, Infinity).map(({ date }) => date);
          expect(dates).toEqual([...new Set(dates)].sort());
        }
      }),
      150,
    );
  });
});

test('pages, put together, are the wanted nights by haversine distance, start and id', () => {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const modelKm = (a, b) =>
    2 *
    6371.0088 *
    Math.asin(
      Math.sqrt(
        Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
          Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2,
      ),
    );
  const venues = fc.record({
    lat: fc.constantFrom(32.65, 37.74, 38.71, 40.21, 41.15),
    lng: fc.constantFrom(-25.66, -16.9, -9.14, -8.42),
  });
  const nights = fc.uniqueArray(
    fc.record({ nightId: fc.uuid(), start: fc.nat(3), venue: venues, wanted: fc.boolean() }),
    { selector: (night) => night.nightId, maxLength: 60, size: 'max' },
  );
  const origins = fc
    .record({ lat: fc.integer({ min: 30_000, max: 45_000 }), lng: fc.integer({ min: -30_000, max: 0 }) })
    .map(({ lat, lng }) => ({ lat: lat / 1000, lng: lng / 1000 + 0.00013 }));

  check(
    fc.property(nights, fc.option(origins), fc.integer({ min: 1, max: 9 }), (all, origin, size) => {
      const items = all.map((night) => ({ ...night, direction: directionOf(night.venue) })).sort(byStartThenId);
      const km = (night) => (origin ? modelKm(origin, night.venue) : 0);
      const paged = [];
      for (
        let page;
        (page = rank(
          items,
          (night) => night.wanted,
          origin && directionOf(origin),
          size,
          paged.at(-1) && rankKeyOf(paged.at(-1)),
        )).length > 0;
      )
        paged.push(...page);
      const expected = items.filter((night) => night.wanted).sort((a, b) => km(a) - km(b) || byStartThenId(a, b));
      expect(paged.map(({ item }) => item.nightId)).toEqual(expected.map(({ nightId }) => nightId));
      for (const { item, remoteness } of paged) expect(haversineToKm(remoteness)).toBeCloseTo(km(item), 6);
    }),
    200,
  );
});
