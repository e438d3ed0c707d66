import type { City, Pin } from '@nightlife/contract';
import { kmBetween, type Point } from '@nightlife/contract/distance';

export const byStart = (a: Pin, b: Pin) => Date.parse(a.startAt) - Date.parse(b.startAt);

/** The city nearest `origin` first. In each, the night nearest `position`, then the soonest. */
export function groupByCity(pins: Pin[], cities: City[], origin: Point | undefined, position: Point | undefined) {
  const kmFrom = (from: Point | undefined, to: Point) => (from ? kmBetween(from, to) : 0);
  const ordered = pins
    .map((pin) => ({ pin, km: kmFrom(position, pin) }))
    .sort((a, b) => a.km - b.km || byStart(a.pin, b.pin));
  const groups = new Map<string, Pin[]>();
  for (const { pin } of ordered) if (!groups.get(pin.cityId)?.push(pin)) groups.set(pin.cityId, [pin]);
  return [...groups]
    .map(([cityId, nights]) => {
      const city = cities.find(({ id }) => id === cityId);
      return { cityId, name: city?.name, nights, km: kmFrom(origin, city ?? nights[0]!) };
    })
    .sort((a, b) => a.km - b.km);
}
