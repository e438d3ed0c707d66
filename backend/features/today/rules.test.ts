import { directionOf, haversineToKm } from '@nightlife/contract/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { check, DAY, HOUR, instants, MINUTE, shift, wall, zones } from '@/testing/properties';
import { byStartThenId, rank, rankKeyOf } from './ranking';
import { Moment } from './timeline';

test('sections follow the wall clock all year, in every zone', () => {
  function modelSection(start, now, zone) {
    if (start <= now) return now < start + 6 * HOUR ? 'now' : undefined;
    const midnight = `${wall(now, zone).slice(0, 10)}T00:00`;
    const [at, starts] = [(days, hour) => shift(midnight, days * DAY + hour * HOUR), wall(start, zone)];
    if (starts < at(0, 6) || (starts >= at(0, 18) && starts < at(1, 6))) return 'tonight';
    if (starts < at(0, 18)) return 'later';
    const sunday = [1, 2, 3, 4, 5, 6, 7].find((days) => new Date(`${at(days, 0)}Z`).getUTCDay() === 0);
    return starts >= at(sunday - 2, 18) && starts < at(sunday + 1, 0) ? 'weekend' : 'upcoming';
  }
  const ahead = fc.oneof(fc.integer({ min: -16, max: 64 }), fc.integer({ min: 0, max: 9 * 48 }));
  check(
    fc.property(instants, ahead, zones, (now, steps, zone) => {
      const start = now + steps * 30 * MINUTE;
      const moment = new Moment(now);
      const wallStart = Date.parse(`${wall(start, zone)}Z`);
      const section = moment.sectionOf({
        start,
        end: start + 6 * HOUR,
        wallStart,
        facts: { venue: { timeZone: zone } },
      });
      expect(section).toBe(modelSection(start, now, zone));
      if (section) expect(moment.spanOf(section)).toSatisfy(([from, until]) => from <= start && start < until);
    }),
    2000,
  );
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
