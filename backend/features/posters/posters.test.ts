import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setClock, useSite } from '@/testing/test-site';
import { removeUnusedPosters } from './store';

const site = useSite();
const canvas = (width, height, background = '#c83232', channels = 3) =>
  sharp({ create: { width, height, channels, background } });
const download = (path) => fetch(site.url + path);
const opened = async (path) => sharp(Buffer.from(await (await download(path)).arrayBuffer()));
const firstPixel = async (image) => [...(await image.raw().toBuffer()).subarray(0, 3)];

async function served(bytes) {
  const organizer = await site.organizer();
  const { posterUrl } = (await organizer.upload(bytes)).body;
  const { thumbnailUrl } = await organizer.publish({ posterUrl });
  return { poster: await opened(posterUrl), thumbnail: await opened(thumbnailUrl), posterUrl };
}

test('a phone portrait comes out upright, at 1600 px, without its metadata, cached by its viewer alone', async () => {
  const photo = canvas(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '40/1 12/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>');
  const { poster, thumbnail, posterUrl } = await served(await photo.jpeg().toBuffer());
  expect(await poster.metadata()).toMatchObject({ width: 1200, height: 1600, space: 'srgb' });
  expect(await thumbnail.metadata()).toMatchObject({ width: 228, height: 304 });
  for (const image of [poster, thumbnail]) {
    const { exif, xmp, orientation } = await image.metadata();
    expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined]);
  }
  const { headers } = await download(posterUrl);
  expect(headers.get('cache-control')).toBe('private, max-age=86400');
  expect((await fetch(site.url + posterUrl, { headers: { 'if-none-match': headers.get('etag') } })).status).toBe(304);
});

test('transparent areas turn white', async () => {
  const { poster } = await served(await canvas(50, 50, '#00000000', 4).png().toBuffer());
  expect(await firstPixel(poster)).toEqual([255, 255, 255]);
});

test.each([
  ['a CMYK JPEG', () => canvas(80, 80).withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
  ['a Display P3 JPEG', () => canvas(80, 80).withIccProfile('p3').jpeg({ progressive: true })],
  ['a 16-bit PNG', () => canvas(80, 80).toColourspace('rgb16').png()],
  ['a palette PNG', () => canvas(80, 80).png({ palette: true })],
])('%s keeps its colour', async (_, make) => {
  const { poster } = await served(await make().toBuffer());
  const pixel = await firstPixel(poster);
  for (const [at, wanted] of [200, 50, 50].entries()) expect(Math.abs(pixel[at] - wanted)).toBeLessThan(20);
});

async function paddedTo(size) {
  const jpeg = await canvas(80, 80).jpeg().toBuffer();
  return Buffer.concat([jpeg, Buffer.alloc(size - jpeg.length)]);
}

async function claimingPixels(side, progressive = false) {
  const png = await canvas(8, 8).png({ progressive }).toBuffer();
  for (const offset of [16, 20]) png.writeUInt32BE(side, offset);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each([
  ['exactly 10 MB', () => paddedTo(10 * 1024 * 1024), 200, undefined],
  ['a byte more', () => paddedTo(10 * 1024 * 1024 + 1), 413, 'image_too_many_bytes'],
  ['121 megapixels', () => claimingPixels(11_000), 413, 'image_too_many_pixels'],
  ['100 interlaced megapixels', () => claimingPixels(10_000, true), 413, 'image_too_heavy'],
  ['a 108-megapixel photo', () => canvas(12_000, 9000).jpeg().toBuffer(), 200, undefined],
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'image_heic'],
  [
    'SVG',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
    'image_other_format',
  ],
  ['WebP', () => canvas(9, 9).webp().toBuffer(), 415, 'image_other_format'],
  ['nothing', () => Buffer.alloc(0), 415, 'image_other_format'],
  ['half a JPEG', async () => (await canvas(900, 900).jpeg().toBuffer()).subarray(0, 2000), 400, 'image_damaged'],
])('an upload of %s, labelled as JPEG', async (_, make, status, fault) => {
  const response = await (await site.organizer()).upload(await make());
  expect([response.status, response.error?.fields.file]).toEqual([status, fault]);
});

test('an upload that no night uses is removed after a day', async () => {
  const organizer = await site.organizer();
  const used = (await organizer.publish()).posterUrl;
  const unused = (await organizer.upload(await canvas(9, 9).png().toBuffer())).body.posterUrl;
  const statuses = async () => {
    await removeUnusedPosters(site.db);
    return [(await download(used)).status, (await download(unused)).status];
  };
  expect(await statuses()).toEqual([200, 200]);
  setClock('2027-01-14T17:01');
  expect(await statuses()).toEqual([200, 404]);
});
