import type { Pin } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { usePinCards } from '@/hooks/use-pin-cards';
import { deferred } from '@/navigation/deferred';
import { occurrenceKey } from '@/utils/occurrence-key';
import { PinRow } from './pin-row';

const ListSheet = deferred('sheet', 'ListSheet', { inline: true });

export function PinSheet({ pins, onClose }: { pins: Pin[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { cardOf, onReach } = usePinCards(pins);
  return (
    <ListSheet
      title={t('map.nightsHere', { count: pins.length })}
      rows={pins.map((pin) => ({ key: occurrenceKey(pin) }))}
      renderRow={(at) => <PinRow pin={pins[at]!} card={cardOf(pins[at]!)} />}
      onReach={onReach}
      onClose={onClose}
    />
  );
}
