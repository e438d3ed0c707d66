// The maps. On the web they load after the other screens.
export { MiniMap } from '@/components/map/mini-map';
export { MapScreen } from './map';
