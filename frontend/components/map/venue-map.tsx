import { NativeModules, useColorScheme } from 'react-native';
import { layout, usePalette } from '@/styles/theme';
import type { VenueMapProps } from './map-props';

export const canDrawMap = (token: string | null) => Boolean(token && NativeModules.RNMBXModule);

let startedWith: string | undefined;

// Importing Mapbox throws where its native module is missing, as in Expo Go.
function startMapbox(token: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const mapbox = require('@rnmapbox/maps') as typeof import('@rnmapbox/maps');
  if (startedWith !== token) void mapbox.setAccessToken(token).then(() => mapbox.setTelemetryEnabled(false));
  startedWith = token;
  return mapbox;
}

export function VenueMap({ token, bounds: [[south, west], [north, east]], venues, onPick, onFailure }: VenueMapProps) {
  const { MapView, Camera, ShapeSource, CircleLayer, StyleURL } = startMapbox(token!);
  const { highlight, onHighlight } = usePalette();
  const styleURL = useColorScheme() === 'dark' ? StyleURL.Dark : StyleURL.Street;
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
      onMapLoadingError={onFailure}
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
