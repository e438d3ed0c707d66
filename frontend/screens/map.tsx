import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinList } from '@/components/map/pin-list';
import { PinMap } from '@/components/map/pin-map';
import { canDrawMap } from '@/components/map/venue-map';
import { FilterChips } from '@/components/today/filter-chips';
import { Button } from '@/components/ui/button';
import { RadioChips } from '@/components/ui/chips';
import { BannerSlot, Screen } from '@/components/ui/screen';
import { Banner, Loading, Pending } from '@/components/ui/states';
import { useMapboxToken } from '@/hooks/use-mapbox-token';
import { usePins, type Period } from '@/hooks/use-pins';
import { useAppDispatch, useOffline } from '@/hooks/use-store';
import { refusalText } from '@/services/refusals';
import { filtersCleared } from '@/store/filters';
import { layout } from '@/styles/theme';

export function MapScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [period, setPeriod] = useState<Period>('all');
  const { query, pins, confirmed, filtered, loadedAt } = usePins(period);
  const token = useMapboxToken();
  const [tilesFailed, setTilesFailed] = useState(false);
  // Once drawn, the map stays while another chip's pins load.
  const [opened, setOpened] = useState(false);
  if (pins && !opened) setOpened(true);

  function clearChips() {
    setPeriod('all');
    dispatch(filtersCleared());
  }

  function notice() {
    if (query.error && !offline && !query.isFetching)
      return (
        <Banner text={refusalText(query.error)}>
          <Button title={t('common.retry')} look="outlined" onPress={() => query.refetch()} />
        </Banner>
      );
    if (pins?.length) return null;
    if (!confirmed) return offline && <Banner icon="map" text={t('today.nothingKept')} />;
    return (
      <Banner icon="map" text={t(filtered ? 'map.emptyFiltered' : 'map.empty')}>
        {filtered && <Button title={t('today.clearFilters')} look="outlined" onPress={clearChips} />}
      </Banner>
    );
  }

  function content() {
    if (!opened) return <Pending query={query} />;
    if (token === undefined) return <Loading />;
    const banner = notice();
    if (canDrawMap(token) && !tilesFailed)
      return (
        <>
          {banner && <BannerSlot>{banner}</BannerSlot>}
          <PinMap token={token} pins={pins} onFailure={() => setTilesFailed(true)} />
        </>
      );
    const header = (
      <View style={[layout.stack, { marginVertical: 4 }]}>
        <Banner icon="map" text={t('map.asList')}>
          {tilesFailed && <Button title={t('common.retry')} look="outlined" onPress={() => setTilesFailed(false)} />}
        </Banner>
        {banner}
      </View>
    );
    return <PinList pins={pins ?? []} header={header} onRefresh={query.refetch} />;
  }

  return (
    <Screen kind="tab" title={t('tabs.Map')} loadedAt={loadedAt}>
      <FilterChips>
        <RadioChips
          options={{ all: t('map.all'), tonight: t('today.tonight'), weekend: t('today.weekend') }}
          value={period}
          onChange={setPeriod}
        />
      </FilterChips>
      {content()}
    </Screen>
  );
}
