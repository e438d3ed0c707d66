import { kmBetween } from '@nightlife/contract/distance';
import { describe, expect, test } from 'vitest';
import { COIMBRA, kmNorthOf, PORTO } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({}, { twoServers: true });
const search = async (q, city = 'Coimbra') =>
  (await site.organizer({ city })).list(`/geo/search?q=${encodeURIComponent(q)}`);

test.each([
  ['evora', 'Évora', 'Évora'],
  ['  ÉVORA ', 'Évora', 'Évora'],
  ['Pç. da República', 'Praça da República, Coimbra', 'Coimbra'],
  ['porto republica praca', 'Praça da República, Porto', 'Porto'],
  ['av. liberdade 12, 3.º Esq, 1250-999 lisboa', 'Avenida da Liberdade, Lisboa', 'Lisboa'],
  ['R. de Santa Catarina n.º 112 Porto', 'Rua de Santa Catarina, Porto', 'Porto'],
  ['lg oliveira guimar', 'Largo da Oliveira, Guimarães', 'Guimarães'],
  ['cais do sod', 'Cais do Sodré, Lisboa', 'Lisboa'],
  ['rua 25 de abril', 'Rua 25 de Abril, Torres do Mondego, Coimbra', 'Coimbra'],
  ['3000-343', 'Praça da República, Coimbra', 'Coimbra'],
])('"%s" finds %s first', async (q, label, city) => {
  expect((await search(q))[0]).toMatchObject({ label, cityId: site.cities[city] });
});

test.each([
  ['Sala 2 do Teatro Garcia de Resende', 'Coimbra', 'Teatro Garcia de Resende, Évora'],
  ['Bar da Faculdade de Letras', 'Porto', 'Faculdade de Letras da Universidade do Porto'],
  ['Praça da Repubilca', 'Coimbra', 'Praça da República, Coimbra'],
  ['Teatro Aveirense Patrocinador', 'Lisboa', 'Teatro Aveirense'],
  ['Casa da Música – Sala Suggia', 'Porto', 'Casa da Música'],
  ['FEUP', 'Lisboa', 'Faculdade de Engenharia da Universidade do Porto'],
  ['feuc', 'Porto', 'Faculdade de Economia'],
  ['TAGV', 'Coimbra', 'Teatro Académico Gil Vicente'],
  ['planob', 'Porto', 'Plano B'],
  ['bar na rua da sofia', 'Coimbra', 'Sofia, Coimbra'],
])('"%s", typed in %s, finds %s first', async (q, city, label) => {
  expect((await search(q, city))[0].label).toContain(label);
});

test('near places come first: by position, else by the city asked for or saved', async () => {
  const organizer = await site.organizer({ city: 'Porto' });
  const first = async (place) =>
    (await organizer.list(`/geo/search?q=praca+da+republica&${new URLSearchParams(place)}`))[0];
  expect((await first()).label).toBe('Praça da República, Porto');
  expect((await first({ cityId: site.cities.Coimbra })).label).toBe('Praça da República, Coimbra');
  expect((await first({ cityId: site.cities.Porto, ...COIMBRA })).label).toBe('Praça da República, Coimbra');
  expect(await search('praca da republica')).toHaveLength(10);
  expect((await organizer.send('GET', `/geo/search?q=x&cityId=${crypto.randomUUID()}`)).status).toBe(400);
});

test('a place that several sources hold is shown once, and a venue comes with its name and address', async () => {
  const matches = await search('tivoli', 'Lisboa');
  expect(matches.filter((match) => kmBetween(match, { lat: 38.7205, lng: -9.145 }) < 0.02)).toHaveLength(1);
  expect((await search('coliseu do porto'))[0].venue).toEqual({
    name: 'Coliseu do Porto',
    address: 'Rua de Passos Manuel 137, Porto',
  });
  expect((await search('rua da sofia'))[0].venue).toBeNull();
});

describe('the venues of nights', () => {
  const found = async (person, q = 'zumbizarro') => (await person.list(`/geo/search?q=${q}`)).map(({ label }) => label);

  test('are offered to everyone, also once past and with a slip, and once however many nights they had', async () => {
    const [organizer, other] = [await site.organizer(), await site.organizer()];
    expect(await found(other)).toEqual([]);
    await organizer.publish({ venueName: 'Clube Zumbizarro', address: 'Rua da Sofia 1, Coimbra' });
    await organizer.publish({ venueName: 'clube zumbizarro', ...kmNorthOf(COIMBRA, 0.05) });
    setClock('2027-03-01T12:00');
    expect(await found(other)).toEqual(['Clube Zumbizarro, Rua da Sofia 1, Coimbra']);
    expect(await found(other, 'discoteca+zumbizaror')).toHaveLength(1);
  });

  test("come first when they are one's own, but a guess never outranks an exact match", async () => {
    const [organizer, other] = [await site.organizer(), await site.organizer()];
    await organizer.publish({ venueName: 'Zumbizarro Norte', ...PORTO });
    await organizer.publish({ venueName: 'Zumbizarra' });
    await other.publish({ venueName: 'Zumbizarro' });
    expect(await found(organizer)).toEqual(['Zumbizarro Norte, Porto', 'Zumbizarro, Coimbra', 'Zumbizarra, Coimbra']);
    expect((await found(other))[0]).toBe('Zumbizarro, Coimbra');
  });

  test.each([0.3, 2])('do not move a bundled venue for others when one night has it %d km off', async (km) => {
    const [{ venue, ...bundled }] = await search('teatro academico gil vicente');
    const organizer = await site.organizer();
    const moved = kmNorthOf(bundled, km);
    await organizer.publish({ venueName: venue.name, address: venue.address, ...moved });
    expect((await search('teatro academico gil vicente'))[0]).toEqual({ venue, ...bundled });
    expect((await organizer.list('/geo/search?q=teatro+academico+gil+vicente'))[0].lat).toBeCloseTo(moved.lat, 5);
  });

  test('teach others nothing from the moment their night is a draft, limited, hidden or deleted', async () => {
    const [organizer, other, moderator] = [
      await site.organizer(),
      await site.organizer({ university: 'UC' }),
      await site.moderator(),
    ];
    const { id } = await organizer.publish({ venueName: 'Zumbizarro', status: 'draft' });
    const steps = [
      [() => {}, 0],
      [() => organizer.patch(`/nights/${id}`, { status: 'published' }), 1],
      [() => organizer.patch(`/nights/${id}`, { universityIds: [site.universities.UC] }), 0],
      [() => organizer.patch(`/nights/${id}`, { universityIds: [] }), 1],
      [() => moderator.post(`/moderation/nights/${id}/hide`), 0],
      [() => moderator.post(`/moderation/nights/${id}/restore`), 1],
    ];
    for (const [step, offered] of steps) {
      await step();
      expect([(await found(other)).length, (await found(other)).length, (await found(organizer)).length]).toEqual([
        offered,
        offered,
        1,
      ]);
    }
    await organizer.delete(`/nights/${id}`);
    expect([await found(other), await found(organizer)]).toEqual([[], []]);
  });
});

test('a point is told in words, by its own municipality', async () => {
  const describe = async (point) => (await site.member()).get(`/geo/point?${new URLSearchParams(point)}`);
  const [square] = await search('Praça da República, Coimbra');
  expect(await describe(kmNorthOf(square, 0.02))).toMatchObject({
    municipality: 'Coimbra',
    nearby: { name: 'Praça da República', meters: 20 },
  });
  expect(await describe({ lat: 40.11, lng: -8.25 })).toMatchObject({
    municipality: 'Lousã',
    cityId: site.cities.Coimbra,
  });
});

test.each([
  'zzzzqq',
  '%',
  '((',
  'asdf qwerty',
  'bar kzzyx',
  'xptozz coimbra',
  'teatro blablabla porto',
  'o meu gato comeu tudo',
])('"%s" finds nothing', async (q) => {
  expect(await search(q)).toEqual([]);
});

test.each([
  ['the Gaia riverside, nearer to the centre of Porto', 41.1377, -8.6138, 'Vila Nova de Gaia'],
  ['Belém, nearer to the centre of Almada', 38.6975, -9.2063, 'Lisboa'],
  ['Lousã, which is no catalog city', 40.11, -8.25, 'Coimbra'],
  ['Porto Santo', 33.06, -16.335, 'Funchal'],
  ['Corvo', 39.672, -31.112, 'Angra do Heroísmo'],
])('a venue in %s', async (_, lat, lng, city) => {
  const organizer = await site.organizer();
  expect((await organizer.publish({ lat, lng })).cityId).toBe(site.cities[city]);
  expect((await organizer.get(`/geo/point?lat=${lat}&lng=${lng}`)).cityId).toBe(site.cities[city]);
});
