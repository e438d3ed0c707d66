import type { Pin } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';

export interface Venue extends Point {
  key: string;
  nights: Pin[];
}

/** Nights within about ten metres of each other share a pin. */
export function venuesOf(pins: Pin[]): Venue[] {
  const venues = new Map<string, Venue>();
  for (const pin of pins) {
    const key = `${pin.lat.toFixed(4)},${pin.lng.toFixed(4)}`;
    if (!venues.has(key)) venues.set(key, { key, lat: pin.lat, lng: pin.lng, nights: [] });
    venues.get(key)!.nights.push(pin);
  }
  return [...venues.values()];
}
