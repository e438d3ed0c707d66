import type { Pin } from '@nightlife/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { LongList } from '@/components/ui/long-list';
import { Heading } from '@/components/ui/text';
import { useCities } from '@/hooks/use-me';
import { usePinCards } from '@/hooks/use-pin-cards';
import { useOrigin, usePlace } from '@/hooks/use-place';
import { useSteady } from '@/hooks/use-steady';
import { occurrenceKey } from '@/utils/occurrence-key';
import { groupByCity } from '@/utils/pin-order';
import { PinRow } from './pin-row';

type Row = { key: string; city?: string; pin?: Pin };

/** The pins where no map can be drawn. */
export function PinList({
  pins,
  header,
  onRefresh,
}: {
  pins: Pin[];
  header: ReactElement;
  onRefresh: () => PromiseLike<unknown>;
}) {
  const [cities, origin, { point }] = [useCities(), useOrigin(), usePlace()];
  const groups = useMemo(() => groupByCity(pins, cities ?? [], origin, point), [pins, cities, origin, point]);
  const { steady, touchHandlers } = useSteady(groups);
  const rows = steady.flatMap(({ cityId, name, nights }): Row[] => [
    { key: cityId, city: name },
    ...nights.map((pin) => ({ key: occurrenceKey(pin), pin })),
  ]);
  const { cardOf, onReach } = usePinCards(rows.map(({ pin }) => pin));
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return (
    <LongList
      testID="pin-list"
      {...touchHandlers}
      rows={rows}
      renderRow={({ city, pin }) =>
        pin ? <PinRow pin={pin} card={cardOf(pin)} /> : <Heading tone="action">{city}</Heading>
      }
      header={header}
      onReach={onReach}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}
