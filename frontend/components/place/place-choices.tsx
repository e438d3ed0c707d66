import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { SelectField } from '@/components/ui/fields';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useCities, useMe } from '@/hooks/use-me';
import { usePlace } from '@/hooks/use-place';
import { useAppDispatch } from '@/hooks/use-store';
import { catalogApi } from '@/services/api/catalog';
import { chooseCity, chooseLocation } from '@/services/locator';
import { LocationFaultBanner } from './location-fault';

/** The two ways to say where lists are for: the device's location, or a city. */
export function PlaceChoices({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fault } = usePlace();
  const cities = useCities();
  const citiesQuery = catalogApi.useCitiesQuery();
  const [cityId, setCityId] = useState(useMe().cityId);

  const choose = (choice: ReturnType<typeof chooseLocation>) => {
    dispatch(choice);
    onChosen?.();
  };
  return (
    <>
      {fault ? <LocationFaultBanner fault={fault} /> : <Words tone="hint">{t('place.why')}</Words>}
      <Button
        title={t('place.useLocation')}
        icon="navigate"
        look={fault ? 'outlined' : 'filled'}
        onPress={() => choose(chooseLocation())}
      />
      {cities ? (
        <SelectField
          label={t('place.city')}
          prompt={t('place.chooseCity')}
          options={cities}
          value={cityId}
          onChange={setCityId}
        />
      ) : (
        <Pending query={citiesQuery} />
      )}
      <Button
        title={t('place.showCity')}
        look={fault ? 'filled' : 'outlined'}
        disabled={!cityId}
        onPress={() => choose(chooseCity(cityId!))}
      />
    </>
  );
}

export function PlaceDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cityId } = useMe();
  const { mustChoose } = usePlace();
  // Closing after location failed settles on the saved city. Without one there is nothing to go back to.
  const settle = () => {
    dispatch(chooseCity(cityId!));
    onClose();
  };
  return (
    <Dialog title={t('place.title')} onClose={mustChoose ? (cityId ? settle : undefined) : onClose}>
      <PlaceChoices onChosen={onClose} />
    </Dialog>
  );
}
