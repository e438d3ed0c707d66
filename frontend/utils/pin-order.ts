import type { City, Pin } from '@nightlife/contract';
import { kmBetween, type Point } from '@nightlife/contract/distance';

export const byStart = (a: Pin, b: Pin) => Date.parse(a.startAt) - Date.parse(b.startAt);

/** The nearest city first, and in each its soonest night. */
export function groupByCity(pins: Pin[], cities: City[], origin: Point | undefined) {
  const groups = new Map<string, Pin[]>();
  for (const pin of [...pins].sort(byStart)) if (!groups.get(pin.cityId)?.push(pin)) groups.set(pin.cityId, [pin]);
  return [...groups]
    .map(([cityId, nights]) => {
      const city = cities.find(({ id }) => id === cityId);
      return { cityId, name: city?.name, nights, km: origin ? kmBetween(origin, city ?? nights[0]!) : 0 };
    })
    .sort((a, b) => a.km - b.km);
}
