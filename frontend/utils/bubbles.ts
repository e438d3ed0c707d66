import type { Pin } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import Supercluster from 'supercluster';
import { MAX_ZOOM, withSurroundings, type MapView } from './map-frames';

// In pixels. A bubble is drawn at its nights' centre, so this is well over its size.
const GATHER_WITHIN = 56;

/** One or more nights that are too near each other to be drawn apart. */
export interface Bubble extends Point {
  key: string;
  count: number;
  /** Whether a closer view would part them. */
  splits: boolean;
  pins: () => Pin[];
}

/** Returns the function that gives the bubbles in and around a view. */
export function gather(pins: Pin[]): (view: MapView) => Bubble[] {
  const index = new Supercluster<{ pin: Pin }>({ radius: GATHER_WITHIN, extent: 256, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return ({ bounds, zoom }) => {
    const found = index.getClusters(withSurroundings(bounds), Math.min(zoom, MAX_ZOOM));
    return found.map(({ geometry, properties }) => {
      const [lng, lat] = geometry.coordinates as [number, number];
      if (!('cluster' in properties)) {
        const { pin } = properties;
        return { key: `${pin.id} ${pin.sequence}`, lat, lng, count: 1, splits: false, pins: () => [pin] };
      }
      const { cluster_id: id, point_count: count } = properties;
      return {
        key: `${lat} ${lng} ${count}`,
        lat,
        lng,
        count,
        splits: index.getClusterExpansionZoom(id) <= MAX_ZOOM,
        pins: () => index.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin),
      };
    });
  };
}
