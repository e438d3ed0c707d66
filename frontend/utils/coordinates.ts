import type { Point } from '@nightlife/contract/distance';
import { convert } from 'geo-coordinates-parser';

const DECIMAL_PAIR =
  /^([NS]?) ?([+-]?\d{1,2}[.,]\d+) ?[°º]? ?([NS]?)[ ,;/]+([EW]?) ?([+-]?\d{1,3}[.,]\d+) ?[°º]? ?([EW]?)$/;
const LONGEST = 100;

/** A number as people type it: with a decimal point or comma, and either minus sign. */
export const readNumber = (text: string) =>
  text.trim() === '' ? undefined : Number(text.replace('−', '-').replace(',', '.'));

/** Reads a pair in decimal degrees, or in degrees, minutes and seconds, with Portuguese or English compass letters. */
export function readCoordinates(typed: string): Point | undefined {
  const text = typed
    .toUpperCase()
    .replace(/\b(LAT(ITUDE)?|LONG?(ITUDE)?|LNG|GPS)\b:?|[()\p{Cf}]/gu, '')
    .replace(/[−–]/g, '-')
    .replace(/(?<![A-Z])O(?![A-Z])/g, 'W')
    .replace(/\s+/g, ' ')
    .trim();
  if (text.length > LONGEST) return undefined;

  // The library would read "40.20, -8.43" as degrees and minutes.
  const [, north = '', lat, south = '', east = '', lng, west = ''] = DECIMAL_PAIR.exec(text) ?? [];
  const signed = (number: string, letters: string) =>
    /[SW]/.test(letters) ? -Math.abs(readNumber(number)!) : readNumber(number)!;
  if (lat && lng) return { lat: signed(lat, north + south), lng: signed(lng, east + west) };

  // It would also find a point in a postal code or a door number.
  if (!/\d ?[°º:D].*\d ?[°º:D]|[NS].*\d.*[EW]/.test(text)) return undefined;
  try {
    const { decimalLatitude, decimalLongitude } = convert(text, 6);
    return { lat: decimalLatitude, lng: decimalLongitude };
  } catch {
    return undefined;
  }
}
