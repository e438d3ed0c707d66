import type { AddressMatch } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/fields';
import { LegalLinks } from '@/components/ui/legal-links';
import { Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useCity } from '@/hooks/use-me';
import { useNightField } from '@/hooks/use-night-field';
import { useSettled } from '@/hooks/use-search';
import { organizingApi } from '@/services/api/organizing';
import { FIX_TIMEOUT_MS, readPosition } from '@/services/device-position';
import { refusalText } from '@/services/refusals';
import { withDoor } from '@/utils/address-text';
import { readCoordinates } from '@/utils/coordinates';
import { isPinConfirmed, type NightFormValues } from '@/utils/night-form-values';

const VENUE_ACCURACY_M = 100;

const pointText = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The venue's address and its point: from the address search, pasted coordinates or the organizer's position. */
export function PlaceField() {
  const { t } = useTranslation();
  const place = useNightField('place');
  const address = useNightField('address');
  const city = useCity(place.value?.cityId);
  const pin = place.value;
  const settled = pin !== null && isPinConfirmed({ place: pin, address: address.value });
  return (
    <>
      <SearchField
        label={t('editor.address')}
        placeholder={t('editor.addressPlaceholder')}
        hint={settled || place.error ? undefined : t(pin ? 'editor.pinUnconfirmed' : 'editor.addressHint')}
        maxLength={undefined}
        value={address.value}
        onChangeText={address.onChange}
        error={address.error ?? place.error}
        editable={!place.disabled}
      />
      {pin && (
        <Row icon="location" title={t('editor.inCity', { city: city?.name ?? '' })} detail={pointText(pin)}>
          <Button
            title={t(settled ? 'editor.changePlace' : 'editor.keepPin')}
            look="outlined"
            disabled={place.disabled}
            onPress={() => place.onChange(settled ? null : { ...pin, address: address.value })}
          />
        </Row>
      )}
      {!settled && <PointChoices />}
    </>
  );
}

function PointChoices() {
  const { t } = useTranslation();
  const place = useNightField('place');
  const address = useNightField('address');
  const query = useSettled(address.value);
  const pasted = readCoordinates(address.value);
  const searching = query !== '' && !readCoordinates(query) && !pasted && !place.disabled;
  const found = organizingApi.useAddressesQuery(searching ? { q: query } : skipToken);
  const [describePoint] = organizingApi.useDescribePointMutation();
  const [locating, setLocating] = useState(false);
  const { getValues } = useFormContext<NightFormValues>();

  function choose({ lat, lng, cityId }: Omit<AddressMatch, 'label'>, text: string) {
    address.onChange(text);
    place.onChange({ lat, lng, cityId, address: text });
  }
  async function choosePoint(point: Point) {
    const { data, error } = await describePoint(point);
    const typed = getValues('address');
    if (data) choose(data, readCoordinates(typed) ? '' : typed);
    else place.refuse(refusalText(error));
  }
  async function choosePosition() {
    setLocating(true);
    const timeout = new Promise<'noFix'>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, 'noFix'));
    const reading = await Promise.race([readPosition({ ask: true, exact: true }), timeout]);
    if (typeof reading === 'string') place.refuse(t(`place.${reading}`));
    else if (reading.accuracyM > VENUE_ACCURACY_M) place.refuse(t('editor.positionApproximate'));
    else await choosePoint({ lat: reading.lat, lng: reading.lng });
    setLocating(false);
  }

  return (
    <>
      {pasted && (
        <Row
          icon="location"
          title={t('editor.useCoordinates')}
          detail={pointText(pasted)}
          onPress={() => choosePoint(pasted)}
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
              title={match.label}
              onPress={() => choose(match, withDoor(match.label, address.value))}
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
