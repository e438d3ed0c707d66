import type { AddressMatch } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FieldError, SearchField } from '@/components/ui/fields';
import { Row } from '@/components/ui/rows';
import { useCity } from '@/hooks/use-me';
import { useNightField } from '@/hooks/use-night-field';
import { deferred } from '@/navigation/deferred';
import { organizingApi } from '@/services/api/organizing';
import { faultText } from '@/services/refusals';
import { pointInWords, pointText, withDoor } from '@/utils/address-text';
import { isPinConfirmed, type VenuePlace } from '@/utils/night-form-values';
import { PointChoices } from './point-choices';

const MiniMap = deferred('map', 'MiniMap', { inline: true });

/** The venue's address and its point: from the address search, a pasted link or the organizer's position. */
export function PlaceField() {
  const { t } = useTranslation();
  const place = useNightField('place');
  const address = useNightField('address');
  const name = useNightField('venueName');
  // A name that was typed here is kept. One that came with the night, or with another venue, is replaced.
  const [untypedName, setUntypedName] = useState(name.value);
  const pin = place.value;
  const settled = pin !== null && isPinConfirmed({ place: pin, address: address.value });

  function choose({ lat, lng }: Point, text: string) {
    address.onChange(text);
    place.onChange({ lat, lng, address: text });
  }
  function chooseMatch(match: AddressMatch) {
    choose(match, match.venue?.address ?? withDoor(match.label, address.value));
    if (!match.venue || (name.value.trim() && name.value !== untypedName)) return;
    name.onChange(match.venue.name);
    setUntypedName(match.venue.name);
  }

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
        <ChosenPoint pin={pin} refused={Boolean(place.error)}>
          <Button
            title={t(settled ? 'editor.changePlace' : 'editor.keepPin')}
            look="outlined"
            disabled={place.disabled}
            onPress={() => place.onChange(settled ? null : { ...pin, address: address.value })}
          />
        </ChosenPoint>
      )}
      {settled ? (
        <MiniMap lat={pin.lat} lng={pin.lng} onMove={(point) => place.disabled || choose(point, address.value)} />
      ) : (
        <PointChoices onMatch={chooseMatch} onPoint={choose} />
      )}
    </>
  );
}

/** Says where the point is in words, so that a wrong one is plain without a map. */
function ChosenPoint({ pin, refused, children }: { pin: VenuePlace; refused: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const { currentData: point, error } = organizingApi.usePointQuery({ lat: pin.lat, lng: pin.lng });
  const city = useCity(point?.cityId);
  return (
    <>
      <Row
        icon="location"
        title={point ? pointInWords(t, point) : pointText(pin)}
        detail={city && `${t('editor.inCity', { city: city.name })} · ${pointText(pin)}`}
      >
        {children}
      </Row>
      {!refused && <FieldError error={faultText(error, 'lat')} />}
    </>
  );
}
