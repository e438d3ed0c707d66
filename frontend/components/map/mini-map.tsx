import type { Point } from '@nightlife/contract/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Words } from '@/components/ui/text';
import { useMapboxToken } from '@/hooks/use-mapbox-token';
import { RADII } from '@/styles/theme';
import { boundsAround } from '@/utils/map-frames';
import { canDrawMap, VenueMap } from './venue-map';

const REACH_KM = 0.35;

const framing = (point: Point) => ({ point, frame: { bounds: boundsAround([point], REACH_KM) } });
const rounded = (degrees: number) => Number(degrees.toFixed(6));

/** A venue's surroundings. With `onMove` its point can be moved; without, it is left out where there is nothing to show. */
export function MiniMap({ lat, lng, onMove }: Point & { onMove?: (point: Point) => void }) {
  const { t } = useTranslation();
  const token = useMapboxToken();
  const [failed, setFailed] = useState(false);
  const [{ point, frame }, setShown] = useState(framing({ lat, lng }));
  if (point.lat !== lat || point.lng !== lng) setShown(framing({ lat, lng }));
  if (token === undefined || failed || !canDrawMap(token, onMove ? undefined : frame.bounds)) return null;

  // The map stays still under a point that was moved on it.
  function move(to: Point) {
    const moved = { lat: rounded(to.lat), lng: rounded(to.lng) };
    setShown({ point: moved, frame });
    onMove?.(moved);
  }
  return (
    <>
      <View testID="mini-map" style={{ height: onMove ? 240 : 180, overflow: 'hidden', borderRadius: RADII.control }}>
        <VenueMap
          token={token}
          frame={frame}
          marks={[{ key: 'venue', count: 1, lat, lng }]}
          onPoint={onMove && move}
          onFailure={() => setFailed(true)}
        />
      </View>
      {onMove && (
        <Words size="detail" tone="hint">
          {t('editor.movePoint')}
        </Words>
      )}
    </>
  );
}
