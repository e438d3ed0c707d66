import { circleMarker, divIcon, layerGroup, type LatLngTuple } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapContainer, Marker, Polygon, Tooltip, useMap, useMapEvent, ZoomControl } from 'react-leaflet';
import outline from '@/assets/portugal-outline.json';
import { useCities } from '@/hooks/use-me';
import { TOUCH, usePalette } from '@/styles/theme';
import type { Venue } from '@/utils/venues';
import type { VenueMapProps } from './map-props';
import { MapboxTiles } from './mapbox-tiles';

const NAMES_FROM_ZOOM = 8;
// Without streets, a closer view would show nothing but land.
const OUTLINE_FIT_ZOOM = 8;
const THUMB_SIZED_ZOOM = `.leaflet-container .leaflet-bar a { width: ${TOUCH}px; height: ${TOUCH}px; line-height: ${TOUCH}px }`;
const NO_ICON = divIcon({ className: '', iconSize: [0, 0] });

/** Without a token the web draws the country's outline. */
export const canDrawMap = (_token: string | null) => true;

export function VenueMap({ token, bounds, venues, onPick, onFailure }: VenueMapProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const moves = Boolean(onPick);
  const gestures = {
    dragging: moves,
    scrollWheelZoom: moves,
    doubleClickZoom: moves,
    touchZoom: moves,
    keyboard: moves,
  };

  return (
    <div style={{ flex: 1, display: 'flex', background: palette.tint, isolation: 'isolate' }}>
      <style>{THUMB_SIZED_ZOOM}</style>
      <MapContainer
        bounds={bounds}
        zoomSnap={0.25}
        minZoom={4}
        maxZoom={18}
        zoomControl={false}
        {...gestures}
        style={{ flex: 1, background: 'none' }}
      >
        {moves && <ZoomControl zoomInTitle={t('map.zoomIn')} zoomOutTitle={t('map.zoomOut')} />}
        <Framing bounds={bounds} maxZoom={token ? undefined : OUTLINE_FIT_ZOOM} />
        {token ? (
          <MapboxTiles token={token} onFailure={onFailure} />
        ) : (
          <>
            <Polygon
              positions={(outline as LatLngTuple[][]).map((ring) => [ring])}
              interactive={false}
              attribution="DGT"
              pathOptions={{ color: palette.outline, weight: 1, fillColor: palette.page, fillOpacity: 1 }}
            />
            <CityNames />
          </>
        )}
        <Pins venues={venues} onPick={onPick} />
      </MapContainer>
    </div>
  );
}

function Framing({
  bounds: [[south, west], [north, east]],
  maxZoom,
}: Pick<VenueMapProps, 'bounds'> & { maxZoom?: number }) {
  const map = useMap();
  useEffect(() => {
    map.attributionControl.setPrefix(false);
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { maxZoom, animate: false },
    );
  }, [map, south, west, north, east, maxZoom]);
  // Leaflet hears only of the window's size, and a hidden tab has none.
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry?.contentRect.width && map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);
  return null;
}

function CityNames() {
  const cities = useCities();
  const map = useMap();
  const [zoom, setZoom] = useState(() => map.getZoom());
  useMapEvent('zoomend', () => setZoom(map.getZoom()));
  if (zoom < NAMES_FROM_ZOOM) return null;
  return cities?.map((city) => (
    <Marker key={city.id} position={city} icon={NO_ICON} interactive={false} keyboard={false}>
      <Tooltip permanent direction="bottom" offset={[0, 12]}>
        {city.name}
      </Tooltip>
    </Marker>
  ));
}

// Plain Leaflet layers: a React component for each of 2,000 pins would be slow to mount.
function Pins({ venues, onPick }: Pick<VenueMapProps, 'venues' | 'onPick'>) {
  const { t } = useTranslation();
  const map = useMap();
  const { highlight, onHighlight } = usePalette();
  const interactive = Boolean(onPick);
  const pickAround = useEffectEvent((centre: Pick<Venue, 'lat' | 'lng'>) => {
    const tapped = map.project(centre);
    const picked = venues.filter((venue) => map.project(venue).distanceTo(tapped) <= TOUCH / 2);
    if (picked.length > 0) onPick?.(picked);
  });

  useEffect(() => {
    const layer = layerGroup().addTo(map);
    for (const venue of venues) {
      const pin = circleMarker(venue, {
        radius: 10,
        weight: 2,
        color: onHighlight,
        fillColor: highlight,
        fillOpacity: 1,
        interactive,
      });
      const element = pin.addTo(layer).getElement() as SVGElement;
      if (!interactive) continue;
      element.setAttribute('role', 'button');
      element.setAttribute('tabindex', '0');
      element.setAttribute(
        'aria-label',
        t('map.pin', { venue: venue.nights[0]!.venueName, count: venue.nights.length }),
      );
      element.addEventListener('keydown', ({ key }) => key === 'Enter' && pickAround(venue));
    }
    const onClick = ({ latlng }: { latlng: Pick<Venue, 'lat' | 'lng'> }) => pickAround(latlng);
    map.on('click', onClick);
    return () => {
      map.off('click', onClick);
      layer.remove();
    };
  }, [map, venues, highlight, onHighlight, interactive, t]);
  return null;
}
