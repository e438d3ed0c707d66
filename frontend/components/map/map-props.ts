import type { Point } from '@nightlife/contract/distance';
import type { Bounds, MapView } from '@/utils/map-frames';

export interface MapMark extends Point {
  key: string;
  count: number;
  /** For screen readers. A mark without one cannot be tapped. */
  label?: string;
}

export interface VenueMapProps<Mark extends MapMark> {
  token: string | null;
  /** The map moves here each time it is given a new object. */
  frame: { bounds: Bounds; padding?: number };
  marks: Mark[];
  /** Where the person is. */
  here?: Point;
  onView?: (view: MapView) => void;
  onMark?: (mark: Mark) => void;
  /** Gets the point that was tapped, or that the mark was dragged to. Without it or `onMark`, the map is a still picture. */
  onPoint?: (point: Point) => void;
  onFailure: () => void;
}

/** In pixels, across. */
export const markSize = (count: number) => (count === 1 ? 24 : count < 10 ? 32 : count < 100 ? 38 : 44);
