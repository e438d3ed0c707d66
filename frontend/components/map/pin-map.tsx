import type { Pin } from '@nightlife/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '@/components/ui/chips';
import { useMapFrame } from '@/hooks/use-map-frame';
import { usePlace } from '@/hooks/use-place';
import { layout } from '@/styles/theme';
import { gather, type Bubble } from '@/utils/bubbles';
import { hasMoved, isFraming, type MapView } from '@/utils/map-frames';
import { byStart } from '@/utils/pin-order';
import { PinSheet } from './pin-sheet';
import { VenueMap } from './venue-map';

const NO_PINS: Pin[] = [];
// Stays when a night moves to another date.
const keyOf = ({ id, sequence }: Pin) => `${id} ${sequence}`;

/** The nights as bubbles. A tap zooms in on one that would part, and otherwise lists its nights. */
export function PinMap({
  token,
  pins,
  onFailure,
}: {
  token: string | null;
  pins: Pin[] | undefined;
  onFailure: () => void;
}) {
  const { t } = useTranslation();
  const { point } = usePlace();
  const { frame, region, regions, showRegion, showPoints } = useMapFrame(pins);
  const [view, setView] = useState<MapView>();
  const [picked, setPicked] = useState<{ keys: Set<string>; view: MapView; frame: object }>();
  const bubblesIn = useMemo(() => gather(pins ?? NO_PINS), [pins]);

  function labelOf({ count, splits, pins: nights }: Bubble) {
    return splits ? t('map.bubble', { count }) : t('map.pin', { venue: nights()[0]!.venueName, count });
  }
  function open({ splits, pins: nights }: Bubble) {
    if (splits) showPoints(nights());
    else setPicked({ keys: new Set(nights().map(keyOf)), view: view!, frame });
  }

  if (picked && (picked.frame !== frame || hasMoved(picked.view, view!))) setPicked(undefined);
  const listed = (picked && pins?.filter((pin) => picked.keys.has(keyOf(pin))).sort(byStart)) ?? NO_PINS;
  return (
    <>
      <ChipChoice
        options={regions}
        value={view && !isFraming(view, frame.bounds) ? undefined : region}
        onChange={showRegion}
      />
      <View style={[layout.fill, { overflow: 'hidden' }]}>
        <VenueMap
          token={token}
          frame={frame}
          marks={view ? bubblesIn(view).map((bubble) => ({ ...bubble, label: labelOf(bubble) })) : []}
          here={point}
          onView={setView}
          onMark={open}
          onFailure={onFailure}
        />
        {listed.length > 0 && (
          <PinSheet key={[...picked!.keys][0]} pins={listed} onClose={() => setPicked(undefined)} />
        )}
      </View>
    </>
  );
}
