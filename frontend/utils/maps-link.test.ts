import fc from 'fast-check';
import { readPasted } from './maps-link';

const GOOGLE = 'https://www.google.com/maps';
const ORIGIN = '!1m5!1m1!1s0x1:0x2!2m2!1d-8.61!2d41.15';

test.each([
  '40.2033, -8.4301',
  ' 40,2033; −8,4301 ',
  '40,2033, -8,4301',
  '(40.2033,-8.4301)',
  '40.2033° N, 8.4301° W',
  '40,2033º N 8,4301º O',
  'n 40.2033 w 8.4301',
  'Lat: 40.2033, Long: -8.4301',
  '\u202a40.2033,\u00a0-8.4301\u202c\n',
  `40°12'11.9"N 8°25'48.4"W`,
  `N 40° 12' 11,9", W 8° 25' 48,4"`,
  '40º12’11,9”N 8º25’48,4”O',
  `40° 12.198', -8° 25.806'`,
  'N 40° 12.198 W 008° 25.806',
  'geo:40.2033,-8.4301?z=17',
  'geo:0,0?q=40.2033,-8.4301(Caf%C3%A9)',
  `${GOOGLE}/place/x/@40.1,-8.1,17z/data=!3d40.2033!4d-8.4301`,
  `${GOOGLE}/place/x/@40.1,-8.1,17z/data=!4m6!3d40.22!4d-8.41!3m4!8m2!3d40.2033!4d-8.4301!16s?entry=ttu`,
  `${GOOGLE}/search/?api=1&query=40.2033,-8.4301`,
  `${GOOGLE}/search/?api=1&query=40.2033%2C-8.4301`,
  `${GOOGLE}/search/40.2033,+-8.4301?entry=tts`,
  `${GOOGLE}/place/40%C2%B012'11.9%22N+8%C2%B025'48.4%22W/@40.1,-8.1,17z`,
  `${GOOGLE}/dir/Porto/40.2033,-8.4301/@40.7,-8.5,9z`,
  `${GOOGLE}/dir/Porto/Sala/@40.7,-8.5,9z/data=!4m14!4m13${ORIGIN}!1m5!1m1!1s0x3:0x4!2m2!1d-8.4301!2d40.2033!3e0`,
  `${GOOGLE}/dir/?api=1&origin=41.15,-8.61&destination=40.2033,-8.4301`,
  'Aqui: https://maps.google.com/?ll=40.1,-8.1&q=loc:40.2033,-8.4301 até já',
  'https://maps.apple.com/?ll=40.2033,-8.4301&q=Sala',
  'https://maps.apple.com/place?coordinate=40.2033%2C-8.4301&name=Sala',
  'https://maps.apple.com/?saddr=41.15,-8.61&daddr=40.2033,-8.4301',
  'https://www.waze.com/live-map/directions?to=ll.40.2033%2C-8.4301',
  'https://www.openstreetmap.org/?mlat=40.2033&mlon=-8.4301#map=12/40.1/-8.1',
  'https://www.openstreetmap.org/directions?route=41.15%2C-8.61%3B40.2033%2C-8.4301',
])('reads the point in %j', (pasted) => {
  expect(readPasted(pasted)).toEqual({ lat: expect.closeTo(40.2033, 4), lng: expect.closeTo(-8.4301, 4) });
});

test.each([
  ['https://maps.app.goo.gl/AbC123', 'noPoint'],
  ['maps.app.goo.gl/AbC123', 'noPoint'],
  [`${GOOGLE}/@40.1,-8.1,12z`, 'noPoint'],
  [`${GOOGLE}/place/Sala/@40.1,-8.1,12z`, 'noPoint'],
  [`${GOOGLE}/search/%E0%A4%A`, 'noPoint'],
  ['https://maps.google.com/?ll=40.1,-8.1&q=Sala', 'noPoint'],
  ['geo:0,0?q=Sala', 'noPoint'],
  [`${GOOGLE}/dir/41.15,-8.61/Sala/@40.7,-8.5,9z`, 'route'],
  [`${GOOGLE}/dir/41.15,-8.61//@40.7,-8.5,9z`, 'route'],
  [`${GOOGLE}/dir/41.15,-8.61/@40.7,-8.5,9z`, 'route'],
  [`${GOOGLE}/dir/Porto/Sala/@40.7,-8.5,9z/data=!4m9!4m8${ORIGIN}!1m0!3e0`, 'route'],
  ['https://maps.apple.com/?saddr=41.15,-8.61&daddr=Sala', 'route'],
])('%s gives no point, and says why', (pasted, why) => {
  expect(readPasted(pasted)).toBe(why);
});

test.each([
  'Rua 25 de Abril, 12',
  '3000-343',
  '12, 3',
  '40.2094',
  'N 12, 2º E',
  '3º D, 2º E',
  'Sala 2 Este',
  'N 1 E 2',
])('takes "%s" for an address', (typed) => expect(readPasted(typed)).toBeUndefined());

test('any point in Portugal reads back from its decimals, however few, and from its degrees and minutes', () => {
  const degrees = (min, max) =>
    fc.integer({ min: Math.round(min * 3600), max: Math.round(max * 3600) }).map((seconds) => seconds / 3600);
  const sexagesimal = (value) => {
    const seconds = Math.round(Math.abs(value) * 3600);
    return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"`;
  };
  fc.assert(
    fc.property(degrees(32.1, 42.1), degrees(-31.2, -6.2), fc.integer({ min: 1, max: 7 }), (lat, lng, digits) => {
      const [shortLat, shortLng] = [lat, lng].map((value) => value.toFixed(digits));
      expect(readPasted(`${shortLat}, ${shortLng}`)).toEqual({ lat: Number(shortLat), lng: Number(shortLng) });
      expect(readPasted(`${sexagesimal(lat)}N ${sexagesimal(lng)}W`)).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    }),
    { seed: 2027, numRuns: 500 },
  );
});
