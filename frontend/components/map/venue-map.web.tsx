import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapContainer, useMap, useMapEvents, ZoomControl } from 'react-leaflet';
import { usePalette } from '@/styles/theme';
import { MAX_ZOOM, type Bounds, type MapView } from '@/utils/map-frames';
import { BaseLand } from './leaflet/base-land';
import { BaseNames, hasNamesIn } from './leaflet/base-names';
import { mapStyle } from './leaflet/map-style';
import { viewOf } from './leaflet/map-view';
import { MapboxTiles } from './leaflet/mapbox-tiles';
import { HereDot, MarkMarker } from './leaflet/markers';
import type { MapMark, VenueMapProps } from './map-props';

/** Without a token the web draws a map of its own, which has nothing to show of some `closeUp` views. */
export const canDrawMap = (token: string | null, closeUp?: Bounds) => Boolean(token) || !closeUp || hasNamesIn(closeUp);

export function VenueMap<Mark extends MapMark>({
  token,
  frame,
  marks,
  here,
  onView,
  onMark,
  onPoint,
  onFailure,
}: VenueMapProps<Mark>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [view, setView] = useState<MapView>();
  const moves = Boolean(onMark ?? onPoint);
  // In a form, the wheel is for the page and a tap moves the point.
  const gestures = {
    dragging: moves,
    touchZoom: moves,
    keyboard: moves,
    scrollWheelZoom: Boolean(onMark),
    doubleClickZoom: Boolean(onMark),
  };

  function show(next: MapView) {
    setView(next);
    onView?.(next);
  }

  return (
    <div className="venue-map">
      <style>{mapStyle(palette)}</style>
      <MapContainer zoomSnap={0.25} minZoom={3.5} maxZoom={MAX_ZOOM} zoomControl={false} {...gestures}>
        <Framing frame={frame} onView={show} onPoint={onPoint} />
        {moves && <ZoomControl position="bottomright" zoomInTitle={t('map.zoomIn')} zoomOutTitle={t('map.zoomOut')} />}
        {view && (
          <>
            {token ? (
              <MapboxTiles token={token} onFailure={onFailure} />
            ) : (
              <>
                <BaseLand />
                <BaseNames view={view} marks={marks} here={here} />
              </>
            )}
            {here && <HereDot point={here} />}
            {marks.map((mark) => (
              <MarkMarker key={mark.key} mark={mark} onPress={onMark} onDrag={onPoint} />
            ))}
          </>
        )}
      </MapContainer>
    </div>
  );
}

function Framing({
  frame,
  onView,
  onPoint,
}: Pick<VenueMapProps<MapMark>, 'frame' | 'onPoint'> & { onView: (view: MapView) => void }) {
  const map = useMap();
  const report = useEffectEvent(() => onView(viewOf(map)));
  useMapEvents({ click: ({ latlng }) => onPoint?.(latlng.wrap()) });

  useEffect(() => {
    const onMoveEnd = () => report();
    map.on('moveend', onMoveEnd).attributionControl.setPrefix(false);
    return () => void map.off('moveend', onMoveEnd);
  }, [map]);

  // Leaflet hears only of the window's size. A hidden tab has none, so a frame waits until it has.
  useEffect(() => {
    const {
      bounds: [west, south, east, north],
      padding = 0,
    } = frame;
    let framed = false;
    function fit() {
      if (map.getContainer().clientWidth === 0) return;
      map.invalidateSize();
      if (!framed)
        map.fitBounds(
          [
            [south, west],
            [north, east],
          ],
          { padding: [padding, padding], animate: false },
        );
      framed = true;
    }
    fit();
    const observer = new ResizeObserver(fit);
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, frame]);
  return null;
}
