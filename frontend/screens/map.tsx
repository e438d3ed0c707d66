import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { REGIONS } from '@/components/map/map-props';
import { PinSheet } from '@/components/map/pin-sheet';
import { PinSummary } from '@/components/map/pin-summary';
import { canDrawMap, VenueMap } from '@/components/map/venue-map';
import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/chips';
import { BannerSlot, Screen } from '@/components/ui/screen';
import { Banner, Loading, Notice, Pending } from '@/components/ui/states';
import { useCity, useMe } from '@/hooks/use-me';
import { useMapboxToken, usePins } from '@/hooks/use-pins';
import { layout } from '@/styles/theme';
import { venuesOf } from '@/utils/venues';

const REGION_OF_ZONE = {
  'Europe/Lisbon': 'mainland',
  'Atlantic/Madeira': 'madeira',
  'Atlantic/Azores': 'azores',
} as const;

export function MapScreen() {
  const { t } = useTranslation();
  const { query, pins } = usePins();
  const token = useMapboxToken();
  const home = useCity(useMe().cityId);
  const [region, setRegion] = useState(REGION_OF_ZONE[home?.timeZone ?? 'Europe/Lisbon']);
  const [tilesFailed, setTilesFailed] = useState(false);
  const [pickedIds, setPickedIds] = useState(new Set<string>());
  const venues = pins && venuesOf(pins);
  const picked = pins?.filter(({ id }) => pickedIds.has(id)) ?? [];

  function content() {
    if (!pins || !venues || (pins.length === 0 && query.error)) return <Pending query={query} />;
    if (token === undefined) return <Loading />;
    if (tilesFailed || !canDrawMap(token)) {
      return (
        <FlatList
          data={pins}
          renderItem={({ item }) => <PinSummary pin={item} />}
          contentContainerStyle={[layout.column, layout.padded]}
          ListHeaderComponent={
            <Banner icon="map" text={t('map.asList')}>
              {tilesFailed && (
                <Button title={t('common.retry')} look="outlined" onPress={() => setTilesFailed(false)} />
              )}
            </Banner>
          }
          ListEmptyComponent={<Notice icon="map" text={t('map.empty')} />}
        />
      );
    }
    return (
      <>
        {pins.length === 0 && (
          <BannerSlot>
            <Banner icon="map" text={t('map.empty')} />
          </BannerSlot>
        )}
        <ChipChoice
          options={{ mainland: t('map.mainland'), madeira: t('map.madeira'), azores: t('map.azores') }}
          value={region}
          onChange={setRegion}
        />
        <GestureHandlerRootView style={[layout.fill, { overflow: 'hidden' }]}>
          <VenueMap
            token={token}
            bounds={REGIONS[region]}
            venues={venues}
            onPick={(some) => setPickedIds(new Set(some.flatMap(({ nights }) => nights.map(({ id }) => id))))}
            onFailure={() => setTilesFailed(true)}
          />
          {picked.length > 0 && <PinSheet pins={picked} onClose={() => setPickedIds(new Set())} />}
        </GestureHandlerRootView>
      </>
    );
  }

  return (
    <Screen kind="tab" title={t('tabs.Map')}>
      {content()}
    </Screen>
  );
}
