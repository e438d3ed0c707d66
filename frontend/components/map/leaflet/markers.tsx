import type { Point } from '@nightlife/contract/distance';
import { divIcon, type Marker as LeafletMarker } from 'leaflet';
import { useMemo } from 'react';
import { Marker } from 'react-leaflet';
import { TOUCH } from '@/styles/theme';
import { markSize, type MapMark } from '../map-props';

export const HERE_SIZE = 18;
const HERE = divIcon({ className: 'map-here', iconSize: [HERE_SIZE, HERE_SIZE] });

export function HereDot({ point: { lat, lng } }: { point: Point }) {
  return <Marker position={[lat, lng]} icon={HERE} interactive={false} keyboard={false} zIndexOffset={-1000} />;
}

// An element and not markup, since the label holds a venue's name.
function iconFor(count: number, label: string | undefined) {
  const disc = document.createElement('span');
  disc.style.width = disc.style.height = `${markSize(count)}px`;
  disc.textContent = count > 1 ? String(count) : '';
  if (label) Object.assign(disc, { role: 'img', ariaLabel: label });
  return divIcon({ className: 'map-mark', html: disc, iconSize: [TOUCH, TOUCH] });
}

interface MarkMarkerProps<Mark> {
  mark: Mark;
  onPress?: (mark: Mark) => void;
  onDrag?: (point: Point) => void;
}

export function MarkMarker<Mark extends MapMark>({ mark, onPress, onDrag }: MarkMarkerProps<Mark>) {
  const { lat, lng, count, label } = mark;
  const icon = useMemo(() => iconFor(count, label), [count, label]);
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  return (
    <Marker
      position={position}
      icon={icon}
      interactive={Boolean(onPress ?? onDrag)}
      keyboard={Boolean(onPress)}
      draggable={Boolean(onDrag)}
      // Focus comes with a press, and panning then would move the mark from under the finger.
      autoPanOnFocus={false}
      eventHandlers={{
        click: () => onPress?.(mark),
        keypress: ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && onPress?.(mark),
        dragend: ({ target }) => onDrag?.((target as LeafletMarker).getLatLng().wrap()),
      }}
    />
  );
}
