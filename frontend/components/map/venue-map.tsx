import { useEffect, useState } from 'react';
import { NativeModules, useColorScheme } from 'react-native';
import { useTileDeadline } from '@/hooks/use-tile-deadline';
import { layout, usePalette } from '@/styles/theme';
import type { VenueMapProps } from './map-props';

export const canDrawMap = (token: string | null) => Boolean(token && NativeModules.RNMBXModule);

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

export function VenueMap({ token, bounds: [[south, west], [north, east]], venues, onPick, onFailure }: VenueMapProps) {
  const { MapView, Camera, ShapeSource, CircleLayer, StyleURL } = loadMapbox();
  const ready = useMapboxReady(token);
  const { highlight, onHighlight } = usePalette();
  const styleURL = useColorScheme() === 'dark' ? StyleURL.Dark : StyleURL.Street;
  const onLoaded = useTileDeadline(onFailure);
  if (!ready) return null;

  const moves = Boolean(onPick);
  const features = venues.map(({ key, lat, lng }) => ({
    type: 'Feature' as const,
    properties: { key },
    geometry: { type: 'Point' as const, coordinates: [lng, lat] },
  }));

  return (
    <MapView
      style={layout.fill}
      styleURL={styleURL}
      scaleBarEnabled={false}
      scrollEnabled={moves}
      zoomEnabled={moves}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingStyle={onLoaded}
    >
      <Camera bounds={{ sw: [west, south], ne: [east, north] }} animationDuration={0} />
      <ShapeSource
        id="venues"
        shape={{ type: 'FeatureCollection', features }}
        onPress={(hit) =>
          onPick?.(venues.filter(({ key }) => hit.features.some((feature) => feature.properties?.key === key)))
        }
      >
        <CircleLayer
          id="pins"
          style={{ circleRadius: 10, circleColor: highlight, circleStrokeWidth: 2, circleStrokeColor: onHighlight }}
        />
      </ShapeSource>
    </MapView>
  );
}
