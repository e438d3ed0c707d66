import { SECTIONS } from '@nightlife/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { check, HOUR } from '@/testing/properties';
import { Moment, Timeline } from './timeline';

const START = Date.parse('2027-01-13T17:00Z');
const entryOf = (nightId, hours) => {
  const start = START + hours * HOUR;
  return { nightId, start, end: start + 6 * HOUR, wallStart: start, facts: { venue: { timeZone: 'Europe/Lisbon' } } };
};
const hoursOfNight = fc.uniqueArray(fc.integer({ min: -5, max: 120 }), { maxLength: 3 });
const someNights = (options) => fc.array(fc.tuple(fc.nat(400), hoursOfNight), options);
const steps = fc.array(
  fc.tuple(fc.nat(2), fc.oneof(someNights({ maxLength: 2 }), someNights({ minLength: 150, maxLength: 160 }))),
  { maxLength: 8 },
);

test('a timeline that is changed, a night or many at a time, lists what a new one would', () => {
  check(
    fc.property(steps, (changes) => {
      const [timeline, all] = [new Timeline(), new Map()];
      let now = START;
      for (const [hoursPassed, nights] of changes) {
        const changed = new Map(
          nights.map(([id, hours]) => [`${id}`, hours.toSorted((a, b) => a - b).map((at) => entryOf(`${id}`, at))]),
        );
        timeline.replace(changed);
        for (const [id, entries] of changed) all.set(id, entries);
        const moment = new Moment((now += hoursPassed * HOUR));
        const fresh = new Timeline([...all.values()]);
        for (const section of SECTIONS) {
          const [listed, wanted] = [timeline, fresh].map((one) => one.section(section, moment).entries);
          expect(listed.length === wanted.length && listed.every((entry, at) => entry === wanted[at])).toBe(true);
        }
      }
    }),
    150,
  );
});
