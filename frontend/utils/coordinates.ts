import type { Point } from '@nightlife/contract/distance';

const DEGREES_MINUTES_SECONDS = /(\d+)\s*[°º]\s*(\d+)\s*['′’]\s*(\d+(?:[.,]\d+)?)\s*["″”]/g;
const PAIR = /^\(?\s*([+-]?\d{1,2}[.,]\d+)\s*[°º]?\s*([NS]?)[\s,;]+([+-]?\d{1,3}[.,]\d+)\s*[°º]?\s*([EWO]?)\s*\)?$/i;

/** A number as people type it: with a decimal point or comma, and either minus sign. */
export const readNumber = (text: string) =>
  text.trim() === '' ? undefined : Number(text.replace('−', '-').replace(',', '.'));

/** Reads coordinates as maps apps copy them: decimal, in degrees and minutes, or inside a link. */
export function readCoordinates(pasted: string): Point | undefined {
  const inLink =
    /(?:!3d)(-?\d+\.\d+)!4d(-?\d+\.\d+)/.exec(pasted) ??
    /(?:@|geo:|[?&](?:q|ll|coordinate)=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i.exec(pasted);
  if (inLink) return { lat: Number(inLink[1]), lng: Number(inLink[2]) };

  const decimal = pasted
    .trim()
    .replace(/−/g, '-')
    .replace(DEGREES_MINUTES_SECONDS, (_, degrees, minutes, seconds) =>
      (Number(degrees) + minutes / 60 + readNumber(seconds)! / 3600).toFixed(6),
    );
  const [, lat, northSouth, lng, eastWest] = PAIR.exec(decimal) ?? [];
  if (!lat || !lng) return undefined;
  const signed = (number: string, letter = '') =>
    /[SWO]/i.test(letter) ? -Math.abs(readNumber(number)!) : readNumber(number)!;
  return { lat: signed(lat, northSouth), lng: signed(lng, eastWest) };
}
