import fc from 'fast-check';
import { forDevice } from '@/services/api/pins';
import { gather } from './bubbles';
import { boundsNear, holds, MAX_ZOOM, REGIONS } from './map-frames';
import { placeNames } from './name-placing';
import { groupByCity } from './pin-order';

const check = (property) => fc.assert(property, { seed: 2027 });
const COIMBRA = { lat: 40.2, lng: -8.42 };
const kmNorth = (km) => ({ lat: COIMBRA.lat + km / 111.195, lng: COIMBRA.lng });

test('at every zoom each night is in exactly one bubble, and at the closest none asks for a closer one', () => {
  const nights = fc.array(fc.oneof(fc.nat(3), fc.nat(200_000)), { maxLength: 60, size: 'max' });
  check(
    fc.property(nights, fc.double({ min: 3, max: MAX_ZOOM, noNaN: true }), (meters, zoom) => {
      const bubblesIn = gather(meters.map((far, id) => ({ id, sequence: 0, ...kmNorth(far / 1000) })));
      const bubbles = bubblesIn({ bounds: REGIONS.mainland, zoom });
      expect(bubbles.flatMap(({ pins }) => pins().map(({ id }) => id)).sort((a, b) => a - b)).toEqual([
        ...meters.keys(),
      ]);
      expect(bubbles.filter(({ count, pins }) => count !== pins().length)).toEqual([]);
      expect(bubblesIn({ bounds: REGIONS.mainland, zoom: MAX_ZOOM }).filter(({ splits }) => splits)).toEqual([]);
    }),
  );
});

test('the map opens on the person and their nearest nights, and not when none is within 50 km', () => {
  const shown = (...kms) => kms.filter((km) => holds(boundsNear(COIMBRA, kms.map(kmNorth)), kmNorth(km)));
  expect([shown(0, 1, 4, 30), shown(30, 40, 49, 200)]).toEqual([
    [0, 1, 4],
    [30, 40],
  ]);
  expect(holds(boundsNear(COIMBRA, [kmNorth(30)]), COIMBRA)).toBe(true);
  expect(boundsNear(COIMBRA, [kmNorth(51)])).toBeUndefined();
});

test('no name covers another, a mark or a control', () => {
  const pixels = (max) => fc.double({ min: 0, max, noNaN: true });
  const boxes = fc.array(
    fc.record({ left: pixels(400), top: pixels(400), width: fc.constant(32), height: fc.constant(32) }),
  );
  const names = fc.array(
    fc.record({ x: pixels(400), y: pixels(400), width: pixels(150), height: fc.constant(16), dotted: fc.boolean() }),
    {
      minLength: 30,
    },
  );
  const touch = (a, b) =>
    a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;
  let placedInAll = 0;
  check(
    fc.property(names, boxes, boxes, (wanted, marks, controls) => {
      const placed = placeNames(wanted, marks, controls, { left: -200, top: -200, width: 800, height: 800 }).map(
        ({ box }) => box,
      );
      placedInAll += placed.length;
      expect(
        placed.filter((box) => [...placed, ...marks, ...controls].some((other) => other !== box && touch(box, other))),
      ).toEqual([]);
    }),
  );
  expect(placedInAll).toBeGreaterThan(100);
});

test('a device keeps the soonest 2,000 pins, without the tag that stands for all of them', () => {
  const items = Array.from({ length: 2001 }, (_, at) => ({ startAt: new Date(1e9 - at * 1000).toISOString() }));
  expect(forDevice({ items, etag: 'tag', loadedAt: 1 })).toEqual({ items: items.slice(1).reverse(), loadedAt: 1 });
  expect(forDevice({ items: items.slice(1), etag: 'tag' }).etag).toBe('tag');
});

test("a city's nights are listed nearest first, and without a position soonest first", () => {
  const night = (title, lat, day) => ({ title, lat, lng: -8.4, cityId: 'coimbra', startAt: `2027-01-${day}T23:00Z` });
  const pins = [night('Near, later', 40.2, 16), night('Far', 40.25, 14), night('Near', 40.2, 15)];
  const titlesFrom = (position) => groupByCity(pins, [], position, position)[0].nights.map(({ title }) => title);
  expect(titlesFrom({ lat: 40.19, lng: -8.4 })).toEqual(['Near', 'Near, later', 'Far']);
  expect(titlesFrom(undefined)).toEqual(['Far', 'Near', 'Near, later']);
});
