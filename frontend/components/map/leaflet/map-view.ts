import type { Map as LeafletMap } from 'leaflet';
import type { MapView } from '@/utils/map-frames';

export function viewOf(map: LeafletMap): MapView {
  const bounds = map.getBounds();
  return { bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()], zoom: map.getZoom() };
}
