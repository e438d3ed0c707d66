import type { AddressMatch } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FieldError, SearchField } from '@/components/ui/fields';
import { Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useCity } from '@/hooks/use-me';
import { useNightField } from '@/hooks/use-night-field';
import { useSettled } from '@/hooks/use-search';
import { organizingApi } from '@/services/api/organizing';
import { FIX_PATIENCE_MS, readPosition } from '@/services/device-position';
import { refusalText } from '@/services/refusals';
import { readCoordinates } from '@/utils/coordinates';
import { NightTextField } from './plain-fields';

const pointText = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The venue's point: from the address search, pasted coordinates or the organizer's position. */
export function PlaceField() {
  const { t } = useTranslation();
  const { value, onChange, error, disabled } = useNightField('place');
  const city = useCity(value?.cityId);
  if (!value) return <PlaceSearch />;
  return (
    <>
      <NightTextField name="address" label={t('editor.address')} />
      <Row icon="location" title={t('editor.inCity', { city: city?.name ?? '' })} detail={pointText(value)}>
        <Button title={t('editor.changePlace')} look="outlined" disabled={disabled} onPress={() => onChange(null)} />
      </Row>
      <FieldError error={error} />
    </>
  );
}

function PlaceSearch() {
  const { t } = useTranslation();
  const place = useNightField('place');
  const address = useNightField('address');
  const query = useSettled(address.value);
  const pasted = readCoordinates(address.value);
  const searching = query !== '' && !readCoordinates(query) && !pasted && !place.disabled;
  const found = organizingApi.useAddressesQuery(searching ? query : skipToken);
  const [describePoint] = organizingApi.useDescribePointMutation();
  const [locating, setLocating] = useState(false);

  function choose({ label, ...point }: AddressMatch) {
    address.onChange(label);
    place.onChange(point);
  }
  async function choosePoint(point: Point) {
    const { data, error } = await describePoint(point);
    if (data) choose({ ...data, label: '' });
    else place.refuse(refusalText(error));
  }
  async function choosePosition() {
    setLocating(true);
    const patience = new Promise<'noFix'>((resolve) => setTimeout(resolve, FIX_PATIENCE_MS, 'noFix'));
    const reading = await Promise.race([readPosition({ ask: true, exact: true }), patience]);
    if (typeof reading === 'string') place.refuse(t(`place.${reading}`));
    else await choosePoint(reading);
    setLocating(false);
  }

  return (
    <>
      <SearchField
        label={t('editor.address')}
        hint={t('editor.addressHint')}
        maxLength={undefined}
        value={address.value}
        onChangeText={address.onChange}
        error={address.error ?? place.error}
        editable={!place.disabled}
      />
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
            <Row key={match.label} icon="location-outline" title={match.label} onPress={() => choose(match)} />
          ))}
          {found.currentData && (
            <Words size="badge" tone="hint" style={{ fontWeight: '400' }}>
              {t('privacy.credits')}
            </Words>
          )}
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
