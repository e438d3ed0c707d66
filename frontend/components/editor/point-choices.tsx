import type { AddressMatch } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { LegalLinks } from '@/components/ui/legal-links';
import { Row } from '@/components/ui/rows';
import { Banner, Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useNightField } from '@/hooks/use-night-field';
import { usePlace } from '@/hooks/use-place';
import { useSettled } from '@/hooks/use-search';
import { organizingApi } from '@/services/api/organizing';
import { FIX_TIMEOUT_MS, readPosition } from '@/services/device-position';
import { pointText } from '@/utils/address-text';
import { readPasted } from '@/utils/maps-link';
import type { NightFormValues } from '@/utils/night-form-values';

// An "approximate" permission gives a position that can be kilometres out.
const VENUE_ACCURACY_M = 100;

interface PointChoicesProps {
  onMatch: (match: AddressMatch) => void;
  /** Gets the point, and the address to keep with it. */
  onPoint: (point: Point, address: string) => void;
}

/** The points that the address box could mean, and the organizer's own. */
export function PointChoices({ onMatch, onPoint }: PointChoicesProps) {
  const { t } = useTranslation();
  const place = useNightField('place');
  const address = useNightField('address');
  const { getValues } = useFormContext<NightFormValues>();
  const near = usePlace().place;
  const query = useSettled(address.value);
  const pasted = readPasted(address.value);
  const searching = query !== '' && !readPasted(query) && !pasted && !place.disabled;
  const found = organizingApi.useAddressesQuery(searching ? { q: query, ...near } : skipToken);
  const [locating, setLocating] = useState(false);

  async function choosePosition() {
    setLocating(true);
    const timeout = new Promise<'noFix'>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, 'noFix'));
    const reading = await Promise.race([readPosition({ ask: true, exact: true }), timeout]);
    setLocating(false);
    const typed = getValues();
    // A place was chosen while the position was on its way.
    if (typed.place?.lat !== place.value?.lat) return;
    if (typeof reading === 'string') place.refuse(t(`place.${reading}`));
    else if (reading.accuracyM > VENUE_ACCURACY_M) place.refuse(t('editor.positionApproximate'));
    else onPoint(reading, readPasted(typed.address) ? '' : typed.address);
  }

  return (
    <>
      {typeof pasted === 'string' && <Banner text={t(`editor.${pasted}`)} />}
      {typeof pasted === 'object' && (
        <Row
          icon="location"
          title={t('editor.useCoordinates')}
          detail={pointText(pasted)}
          onPress={() => onPoint(pasted, '')}
        />
      )}
      {searching && (
        <View>
          {!found.currentData && <Pending query={found} />}
          {found.currentData?.length === 0 && <Words tone="hint">{t('editor.noAddresses')}</Words>}
          {found.currentData?.map((match) => (
            <Row
              key={match.label}
              icon="location-outline"
              title={match.venue?.name ?? match.label}
              detail={match.venue?.address}
              onPress={() => onMatch(match)}
            />
          ))}
          {found.currentData && <LegalLinks pages={['credits']} />}
        </View>
      )}
      <Button
        title={t('editor.usePosition')}
        icon="navigate"
        look="outlined"
        busy={locating}
        disabled={place.disabled}
        onPress={choosePosition}
      />
    </>
  );
}
