import type { Point } from '@nightlife/contract/distance';
import { useState } from 'react';
import { View } from 'react-native';
import { useMapboxToken } from '@/hooks/use-pins';
import { RADII } from '@/styles/theme';
import { canDrawMap, VenueMap } from './venue-map';

const REACH_DEGREES = 0.002;

export function MiniMap({ lat, lng }: Point) {
  const token = useMapboxToken();
  const [failed, setFailed] = useState(false);
  if (token === undefined || failed || !canDrawMap(token)) return null;
  return (
    <View testID="mini-map" style={{ height: 150, overflow: 'hidden', borderRadius: RADII.control }}>
      <VenueMap
        token={token}
        bounds={[
          [lat - REACH_DEGREES, lng - REACH_DEGREES],
          [lat + REACH_DEGREES, lng + REACH_DEGREES],
        ]}
        venues={[{ key: 'venue', lat, lng, nights: [] }]}
        onFailure={() => setFailed(true)}
      />
    </View>
  );
}
