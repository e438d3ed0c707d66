import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { chooseLanguage, i18n } from '@/locales/i18n';
import { withDoor } from './address-text';
import { certainMatch, findUniversities } from './find-universities';
import { cardTimeText, distanceText, friendsText } from './night-text';
import { todayRows } from './today-rows';
import { sortIntoSections } from './today-sections';

const [en, pt] = ['en', 'pt-PT'].map((language) => i18n.getFixedT(language));
beforeAll(() => chooseLanguage('en'));

test('times and distances read naturally in both languages', () => {
  const night = {
    startAt: '2027-01-16T23:00Z',
    localStart: '2027-01-16T23:00',
    localEnd: '2027-01-17T05:00',
    timeZone: 'Europe/Lisbon',
    weeklyOn: null,
  };
  const at = (time, t = en, changes = {}) => cardTimeText(t, { ...night, ...changes }, Date.parse(`2027-01-${time}Z`));
  expect([at('08T12:00'), at('14T12:00'), at('16T22:30'), at('16T23:00')]).toEqual([
    'Sat 16 Jan, 23:00',
    'Sat 23:00',
    '23:00 · in 30 min',
    '23:00 – 05:00',
  ]);
  expect(at('14T12:00', pt, { weeklyOn: 6 })).toBe('23:00 · todos os sábados');
  expect(at('14T12:00', en, { weeklyOn: 4 })).toBe('Sat 23:00 · every Thursday');
  expect([0.02, 0.96, 2.04, 9.97].map((km) => distanceText(pt, km))).toEqual(['100 m', '1,0 km', '2,0 km', '10 km']);
});

test('unfolded, the list shows every unended night once, and started ones under Now', () => {
  const HOUR = 3_600_000;
  const at = (hours) => new Date(Date.parse('2027-01-13T12:00Z') + hours * HOUR).toISOString();
  const nights = fc.array(fc.record({ start: fc.nat(130), length: fc.nat(23), km: fc.nat(100) }), {
    maxLength: 25,
    size: 'max',
  });
  fc.assert(
    fc.property(nights, fc.nat(100), (all, hours) => {
      const cards = all.map((night, id) => ({
        ...night,
        id: String(id),
        lat: 40 + (night.km + 0.5) / 111.195,
        lng: -8,
        startAt: at(night.start),
        localStart: at(night.start).slice(0, 16),
        occurrenceDate: at(night.start).slice(0, 10),
        endAt: at(night.start + night.length + 1),
      }));
      const sections = sortIntoSections([...cards, ...cards], {
        now: Date.parse(at(hours)),
        point: { lat: 40, lng: -8 },
      });
      const shown = (open) =>
        todayRows(sections, { hasMore: () => false, isOpen: () => open }).filter((row) => row.kind === 'card');
      const expected = cards
        .filter(({ endAt }) => endAt > at(hours))
        .map((card) => `${card.id} ${card.start <= hours}`);
      expect(
        shown(true)
          .map(({ card, section }) => `${card.id} ${section === 'now'}`)
          .sort(),
      ).toEqual(expected.sort());
      expect(shown(false).filter(({ card }) => card.km >= 50)).toEqual([]);
      expect(shown(false).filter(({ section }) => section === 'now').length).toBeLessThanOrEqual(3);
    }),
    { seed: 2027 },
  );
});

test('a card names two friends by their first names', () => {
  const names = ['Ana Silva', '✨ Inês ✨', 'Rui Costa'];
  expect([1, 2, 3, 5].map((count) => friendsText(en, names.slice(0, count), count))).toEqual([
    'Ana',
    'Ana and Inês',
    'Ana, Inês and 1 more',
    'Ana, Inês and 3 more',
  ]);
  expect(friendsText(pt, [], 2)).toBe('2 amigos');
});

test.each([
  ['pç. republica 12', 'Praça da República, Coimbra', 'Praça da República 12, Coimbra'],
  [
    'R. da Sofia, nº 12, 2º Esq, 3000-389 Coimbra',
    'Rua da Sofia, Coimbra',
    'Rua da Sofia 12 2º Esq, 3000-389, Coimbra',
  ],
  ['rua 25 de abril 2', 'Rua 25 de Abril, Faro', 'Rua 25 de Abril 2, Faro'],
  ['teatro gil', 'Teatro Gil Vicente, Barcelos', 'Teatro Gil Vicente, Barcelos'],
])('"%s" keeps its door when a result is chosen', (typed, label, address) => {
  expect(withDoor(label, typed)).toBe(address);
});

describe('finding a university in the bundled catalog', () => {
  const rows = (file) =>
    readFileSync(join(__dirname, '../../backend/data', file), 'utf8')
      .trim()
      .split(/\r?\n/)
      .slice(1)
      .map((line) => line.split(','));
  const aliases = rows('university-aliases.csv');
  const universities = rows('universities.csv').map(([name, shortName, cityId]) => ({
    name,
    shortName,
    cityId,
    aliases: aliases.filter(([owner]) => owner === shortName).map(([, alias]) => alias),
  }));
  const find = (text) =>
    findUniversities(
      universities,
      universities.map(({ cityId }) => ({ id: cityId, name: cityId })),
      text,
    );

  test.each([
    ['IST', 'ULisboa'],
    ['feup', 'UP'],
    ['ISEC', 'IPC'],
    ['Nova SBE', 'NOVA'],
    ['lisboa', 'ULisboa'],
    ['university of coimbra', 'UC'],
    ['IPL', 'IPL'],
    ['p.porto', 'P.PORTO'],
  ])('"%s" offers %s first', (text, shortName) => expect(find(text)[0].university.shortName).toBe(shortName));

  test('takes a whole name that was not tapped, unless several have it', () => {
    expect([' universidade de ÉVORA ', 'ESTG', 'coimbra'].map((text) => certainMatch(find(text))?.shortName)).toEqual([
      'UÉvora',
      undefined,
      undefined,
    ]);
  });
});
