import type { Venue } from '@/utils/venues';

/** South-west and north-east corners, as latitude and longitude. */
export type Bounds = [[number, number], [number, number]];

export const REGIONS = {
  mainland: [
    [36.9, -9.6],
    [42.2, -6.1],
  ],
  madeira: [
    [32.4, -17.3],
    [33.2, -16.2],
  ],
  azores: [
    [36.8, -31.4],
    [39.8, -24.9],
  ],
} satisfies Record<string, Bounds>;

export interface VenueMapProps {
  token: string | null;
  bounds: Bounds;
  venues: Venue[];
  /** Gets every venue under the finger. Without it the map is a still picture. */
  onPick?: (venues: Venue[]) => void;
  onFailure: () => void;
}
