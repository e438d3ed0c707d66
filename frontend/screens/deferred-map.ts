// The maps, the sheet and the animation libraries under it. On the web they load last.
export { MiniMap } from '@/components/map/mini-map';
export { MapScreen } from './map';
