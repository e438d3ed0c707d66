import { kmBetween, type Point } from '@nightlife/contract/distance';
import type { Camera } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { NativeModules, useColorScheme } from 'react-native';
import { useTileDeadline } from '@/hooks/use-tile-deadline';
import { layout, usePalette } from '@/styles/theme';
import { MAX_ZOOM, type Bounds } from '@/utils/map-frames';
import { markSize, type MapMark, type VenueMapProps } from './map-props';

export const canDrawMap = (token: string | null, _closeUp?: Bounds) => Boolean(token && NativeModules.RNMBXModule);

// Importing Mapbox throws where its native module is missing, as in Expo Go.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadMapbox = () => require('@rnmapbox/maps') as typeof import('@rnmapbox/maps');

/** Mapbox takes its token asynchronously, and must have it before a map or its telemetry is touched. */
function useMapboxReady(token: string | null): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const { setAccessToken, setTelemetryEnabled } = loadMapbox();
    void setAccessToken(token).then(() => {
      setTelemetryEnabled(false);
      setReady(true);
    });
  }, [token]);
  return ready;
}

const asFeature = ({ lat, lng }: Point, properties: object = {}) => ({
  type: 'Feature' as const,
  properties,
  geometry: { type: 'Point' as const, coordinates: [lng, lat] },
});

function cameraFor({ bounds: [west, south, east, north], padding = 0 }: VenueMapProps<MapMark>['frame']) {
  return {
    bounds: { sw: [west, south], ne: [east, north] },
    padding: { paddingLeft: padding, paddingRight: padding, paddingTop: padding, paddingBottom: padding },
    animationDuration: 0,
  };
}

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
  const { MapView, Camera, ShapeSource, CircleLayer, SymbolLayer, StyleURL } = loadMapbox();
  const ready = useMapboxReady(token);
  const palette = usePalette();
  const styleURL = useColorScheme() === 'dark' ? StyleURL.Dark : StyleURL.Street;
  const onLoaded = useTileDeadline(onFailure);
  const camera = useRef<Camera>(null);
  useEffect(() => camera.current?.setCamera(cameraFor(frame)), [frame]);
  if (!ready) return null;

  const moves = Boolean(onMark ?? onPoint);
  const features = marks.map((mark) =>
    asFeature(mark, {
      key: mark.key,
      radius: markSize(mark.count) / 2,
      text: mark.count > 1 ? String(mark.count) : '',
    }),
  );

  // Mapbox gives every feature within 22 points of the finger, in no useful order.
  function pick({
    features: hit,
    coordinates,
  }: {
    features: GeoJSON.Feature[];
    coordinates: Record<'latitude' | 'longitude', number>;
  }) {
    const finger = { lat: coordinates.latitude, lng: coordinates.longitude };
    const [nearest] = marks
      .filter(({ key }) => hit.some(({ properties }) => properties?.key === key))
      .sort((a, b) => kmBetween(finger, a) - kmBetween(finger, b));
    if (nearest) onMark?.(nearest);
  }

  return (
    <MapView
      style={layout.fill}
      styleURL={styleURL}
      scaleBarEnabled={false}
      scrollEnabled={moves}
      zoomEnabled={moves}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android's default surface is not cut to rounded corners, and a form around the map would take its drags.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={moves}
      onDidFinishLoadingStyle={onLoaded}
      // Mapbox counts zoom in tiles of 512 pixels.
      onMapIdle={({ properties: { bounds, zoom } }) =>
        onView?.({ bounds: [...bounds.sw, ...bounds.ne] as Bounds, zoom: zoom + 1 })
      }
      onPress={({ geometry: { coordinates } }) => onPoint?.({ lat: coordinates[1]!, lng: coordinates[0]! })}
    >
      <Camera ref={camera} defaultSettings={cameraFor(frame)} maxZoomLevel={MAX_ZOOM - 1} />
      <ShapeSource id="here" shape={{ type: 'FeatureCollection', features: here ? [asFeature(here)] : [] }}>
        <CircleLayer
          id="here-dot"
          style={{
            circleRadius: 6,
            circleColor: palette.action,
            circleStrokeWidth: 3,
            circleStrokeColor: palette.onAction,
          }}
        />
      </ShapeSource>
      <ShapeSource id="marks" shape={{ type: 'FeatureCollection', features }} onPress={onMark && pick}>
        <CircleLayer
          id="mark-discs"
          style={{
            circleRadius: ['get', 'radius'],
            circleColor: palette.highlight,
            circleStrokeWidth: 2,
            circleStrokeColor: palette.onHighlight,
          }}
        />
        <SymbolLayer
          id="mark-counts"
          style={{ textField: ['get', 'text'], textSize: 14, textColor: palette.onHighlight, textAllowOverlap: true }}
        />
      </ShapeSource>
    </MapView>
  );
}
