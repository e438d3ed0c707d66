import type { Point } from '@nightlife/contract/distance';
import { useLayoutEffect } from 'react';
import { useMap } from 'react-leaflet';
import baseMap from '@/assets/base-map.json';
import { holds, type Bounds, type MapView } from '@/utils/map-frames';
import { placeNames, type Box } from '@/utils/name-placing';
import { markSize, type MapMark } from '../map-props';
import { NAME_LOOKS } from './map-style';
import { HERE_SIZE } from './markers';

const NAMES = baseMap.names as [
  text: string,
  lat: number,
  lng: number,
  fromZoom: number,
  look: keyof typeof NAME_LOOKS,
][];
// A name for about so many square pixels, which keeps a crowded view readable.
const AREA_A_NAME = 6500;
const MOST_TRIED = 400;
const EDGE = 4;

const ruler = document.createElement('canvas').getContext('2d')!;
const namesIn = (bounds: Bounds, zoom = Infinity) =>
  NAMES.filter(([, lat, lng, fromZoom]) => zoom >= fromZoom && holds(bounds, { lat, lng }));

/** One name alone would only be the town's. */
export const hasNamesIn = (bounds: Bounds) => namesIn(bounds).length > 1;

/** The names of towns, then of parishes and landmarks, wherever they cover no other name, mark or control. */
export function BaseNames({ view, marks, here }: { view: MapView; marks: MapMark[]; here?: Point }) {
  const map = useMap();
  useLayoutEffect(() => {
    const around = (point: Point, size: number): Box => {
      const { x, y } = map.latLngToLayerPoint(point);
      return { left: x - size / 2, top: y - size / 2, width: size, height: size };
    };
    const [corner, size, onPage] = [
      map.containerPointToLayerPoint([0, 0]),
      map.getSize(),
      map.getContainer().getBoundingClientRect(),
    ];
    const controls = Array.from(map.getContainer().querySelectorAll('.leaflet-control'), (control): Box => {
      const { left, top, width, height } = control.getBoundingClientRect();
      return { left: left - onPage.left + corner.x, top: top - onPage.top + corner.y, width, height };
    });
    const taken = [
      ...marks.map((mark) => around(mark, markSize(mark.count))),
      ...(here ? [around(here, HERE_SIZE)] : []),
    ];

    const wanted = namesIn(view.bounds, view.zoom)
      .slice(0, MOST_TRIED)
      .map(([text, lat, lng, , look]) => {
        ruler.font = NAME_LOOKS[look].font;
        const { x, y } = map.latLngToLayerPoint([lat, lng]);
        return {
          ...NAME_LOOKS[look],
          text,
          look,
          x,
          y,
          width: Math.ceil(ruler.measureText(text).width),
          dotted: look === 'spot',
        };
      });
    const placed = placeNames(wanted, taken, controls, {
      left: corner.x + EDGE,
      top: corner.y + EDGE,
      width: size.x - 2 * EDGE,
      height: size.y - 2 * EDGE,
    });

    // Plain elements in one of Leaflet's panes, which moves them with the map.
    const layer = Object.assign(document.createElement('div'), { ariaHidden: 'true' });
    for (const { name, box } of placed.slice(0, (size.x * size.y) / AREA_A_NAME)) {
      const label = Object.assign(document.createElement('span'), {
        className: `map-name ${name.look}`,
        textContent: name.text,
      });
      const { dotLast, ...edges } = box;
      for (const [edge, pixels] of Object.entries(edges)) label.style.setProperty(edge, `${pixels}px`);
      Object.assign(label.style, { font: name.font, flexDirection: dotLast && 'row-reverse' });
      layer.append(label);
    }
    map.getPane('shadowPane')!.append(layer);
    // A pinch moves the places from under their names.
    const hide = () => layer.remove();
    map.on('zoomstart', hide);
    return () => void (map.off('zoomstart', hide), hide());
  }, [map, view, marks, here]);
  return null;
}
