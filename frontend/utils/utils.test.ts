import { SECTIONS } from '@nightlife/contract/vocabulary';
import fc from 'fast-check';
import { i18n } from '@/locales/i18n';
import { readCoordinates } from './coordinates';
import { cardTimeText, distanceText } from './night-text';
import { cardsAt, todayRows } from './today-rows';

const [en, pt] = ['en', 'pt-PT'].map((language) => i18n.getFixedT(language));

test.each([
  '40.2094, -8.4198',
  ' 40,2094; −8,4198 ',
  '40,2094, -8,4198',
  '(40.2094,-8.4198)',
  '40.2094° N, 8.4198° W',
  '40,2094º N 8,4198º O',
  `40°12'33.8"N 8°25'11.3"W`,
  'geo:40.2094,-8.4198',
  'https://maps.example/place/x/@40.1,-8.1,17z/data=!3d40.2094!4d-8.4198',
])('reads the coordinates in "%s"', (pasted) => {
  expect(readCoordinates(pasted)).toEqual({ lat: expect.closeTo(40.2094, 4), lng: expect.closeTo(-8.4198, 4) });
});

test.each(['Rua 25 de Abril, 12', '3000-343', '12, 3', '40.2094'])('takes "%s" for an address', (typed) => {
  expect(readCoordinates(typed)).toBeUndefined();
});

test('times and distances read naturally in both languages', () => {
  const night = {
    startAt: '2027-01-16T23:00Z',
    localStart: '2027-01-16T23:00',
    localEnd: '2027-01-17T05:00',
    timeZone: 'Europe/Lisbon',
    weekly: false,
  };
  const at = (time, t = en, changes = {}) => cardTimeText(t, { ...night, ...changes }, Date.parse(`2027-01-${time}Z`));
  expect([at('08T12:00'), at('14T12:00'), at('16T22:30'), at('16T23:00')]).toEqual([
    'Sat 16 Jan, 23:00',
    'Sat 23:00',
    'in 30 min',
    '23:00 – 05:00',
  ]);
  expect(at('14T12:00', pt, { weekly: true })).toBe('23:00 · todos os sábados');
  expect([0.02, 0.96, 2.04, 9.97].map((km) => distanceText(pt, km))).toEqual(['100 m', '1,0 km', '2,0 km', '10 km']);
});

test('unfolded, the list shows every unended night once, and started ones under Now', () => {
  const nights = fc.array(
    fc.record({ section: fc.constantFrom(...SECTIONS), start: fc.nat(10), length: fc.nat(5), distanceKm: fc.nat(100) }),
    { maxLength: 25, size: 'max' },
  );
  fc.assert(
    fc.property(nights, fc.nat(12), (all, now) => {
      const cards = all.map((night, at) => ({
        ...night,
        id: String(at),
        startAt: new Date(night.start).toISOString(),
        endAt: new Date(night.start + night.length + 1).toISOString(),
      }));
      const today = Object.fromEntries(
        SECTIONS.map((section) => [section, { items: cards.filter((card) => card.section === section) }]),
      );
      const shown = (open) =>
        todayRows(
          cardsAt(today, now),
          () => false,
          () => open,
        ).filter((row) => row.kind === 'card');
      const expected = cards
        .filter(({ endAt }) => Date.parse(endAt) > now)
        .map((card) => `${card.id} ${card.start <= now ? 'now' : card.section}`);
      expect(
        shown(true)
          .map(({ card, section }) => `${card.id} ${section}`)
          .sort(),
      ).toEqual(expected.sort());
      expect(shown(false).filter(({ card }) => card.distanceKm > 50)).toEqual([]);
      expect(shown(false).filter(({ section }) => section === 'now').length).toBeLessThanOrEqual(3);
    }),
    { seed: 2027 },
  );
});
