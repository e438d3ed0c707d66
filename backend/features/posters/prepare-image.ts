import { LIMITS } from '@nightlife/contract';
import sharp, { type Metadata } from 'sharp';
import { invalid } from '@/foundation/problem';

const MOST_PIXELS = 120_000_000;
const MOST_DECODED_BYTES = 150_000_000;
// About how many rows are held at a time of an image that can be read from top to bottom.
const STREAMED_ROWS = 1000;
const THUMBNAIL = { width: 228, height: 288 };

// Every upload is seen once, so there is nothing to gain from keeping it in memory.
sharp.cache(false);
// Leaves the other cores to requests.
sharp.concurrency(1);

export type PosterImages = Record<'image' | 'thumbnail', Buffer>;

/** A progressive JPEG or an interlaced PNG is decoded whole, however small its file. A JPEG takes two bytes a sample. */
function decodedBytes({ format, width, height, channels, depth, isProgressive, chromaSubsampling }: Metadata): number {
  const samples = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesEach = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return width * (isProgressive ? height : Math.min(height, STREAMED_ROWS)) * samples * bytesEach;
}

/** Makes the poster and its thumbnail: upright sRGB JPEGs on white, without metadata. */
export async function prepareImage(upload: Buffer): Promise<PosterImages> {
  const open = () => sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const header = await Promise.resolve()
    .then(() => open().metadata())
    .catch(() => undefined);
  if (header?.format !== 'jpeg' && header?.format !== 'png') {
    const heic = /^ftyp(hei|hev|mif1|msf1)/.test(upload.toString('latin1', 4, 12));
    throw invalid({ file: heic ? 'image_heic' : 'image_other_format' }, 'unsupported_type');
  }
  if (header.width * header.height > MOST_PIXELS) throw invalid({ file: 'image_too_many_pixels' }, 'too_large');
  if (decodedBytes(header) > MOST_DECODED_BYTES) throw invalid({ file: 'image_too_heavy' }, 'too_large');

  const image = await open()
    .autoOrient()
    .resize(LIMITS.posterEdge, LIMITS.posterEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .jpeg({ quality: 82, progressive: true })
    .toBuffer()
    .catch(() => Promise.reject(invalid({ file: 'image_damaged' })));
  const thumbnail = await sharp(image)
    .resize({ ...THUMBNAIL, fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: 72 })
    .toBuffer();
  return { image, thumbnail };
}
