import { expect, test } from 'vitest';
import { useSite } from '@/testing/test-site';

const site = useSite();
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
  ['rua 25 de abril', 'Rua 25 de Abril, Coimbra', 'Coimbra'],
  ['3000-343', 'Praça da República, Coimbra', 'Coimbra'],
])('"%s" finds %s first', async (q, label, city) => {
  expect((await search(q))[0]).toMatchObject({ label, cityId: site.cities[city] });
});

test("the organizer's own city comes first, then larger places, ten at most", async () => {
  const matches = await search('praca da republica', 'Porto');
  expect(matches).toHaveLength(10);
  expect(matches.slice(0, 2).map(({ label }) => label)).toEqual([
    'Praça da República, Porto',
    'Praça da República, Lisboa',
  ]);
});

test.each(['zzzzqq', '%', '(('])('"%s" finds nothing', async (q) => {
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
