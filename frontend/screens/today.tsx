import { kmBetween } from '@nightlife/contract/distance';
import { LIMITS } from '@nightlife/contract/vocabulary';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LocationFaultBanner } from '@/components/place/location-fault';
import { PlaceDialog } from '@/components/place/place-choices';
import { FilterChips } from '@/components/today/filter-chips';
import { PlaceButton } from '@/components/today/place-button';
import { CardPlaceholders } from '@/components/today/placeholders';
import { TodayList } from '@/components/today/today-list';
import { Button, IconButton } from '@/components/ui/button';
import { BannerSlot, Page, Screen } from '@/components/ui/screen';
import { Banner, Failure, Notice } from '@/components/ui/states';
import { useCity, useMe } from '@/hooks/use-me';
import { usePlace } from '@/hooks/use-place';
import { useOffline } from '@/hooks/use-store';
import { useToday, type TodayFilters } from '@/hooks/use-today';
import { isFar } from '@/utils/today-rows';

const NO_FILTERS: TodayFilters = { types: [], myUniversity: false };

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const offline = useOffline();
  const me = useMe();
  const { point, status, fault, mustChoose } = usePlace();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [choosing, setChoosing] = useState(false);
  const today = useToday(filters);
  const { shown, cards, confirmed, error } = today;

  const city = useCity(shown?.today.nearestCityId ?? me.cityId);
  const outOfReach = Boolean(point && city && kmBetween(point, city) > LIMITS.nearbyKm);
  const everyCard = Object.values(cards ?? {}).flat();

  function emptyNotice() {
    if (!confirmed || !city || everyCard.some((card) => !isFar(card))) return null;
    if (today.filtered) {
      return (
        <Notice icon="moon" text={t('today.emptyFiltered')}>
          <Button title={t('today.clearFilters')} look="outlined" onPress={() => setFilters(NO_FILTERS)} />
        </Notice>
      );
    }
    return (
      <Notice
        icon="moon"
        text={t(outOfReach && everyCard.length > 0 ? 'today.outOfReach' : 'today.empty', { city: city.name })}
      >
        <Button title={t('today.openMap')} icon="map" onPress={() => navigation.navigate('Tabs', { screen: 'Map' })} />
        <Button title={t('today.changeCity')} look="outlined" onPress={() => setChoosing(true)} />
      </Notice>
    );
  }

  const failure = error ? <Failure error={error} onRetry={today.refresh} /> : null;
  return (
    <Screen
      kind="tab"
      title={t('tabs.Today')}
      loadedAt={shown?.loadedAt}
      headerEnd={
        <>
          <PlaceButton
            located={shown?.located ?? (status !== 'off' && !fault)}
            cityName={outOfReach ? undefined : city?.name}
            onPress={() => setChoosing(true)}
          />
          {/* Browsers have no pull to refresh. */}
          {Platform.OS === 'web' && (
            <IconButton
              icon="refresh"
              tone="onChrome"
              label={t('common.refresh')}
              disabled={today.refreshing}
              onPress={today.refresh}
            />
          )}
        </>
      }
    >
      {status === 'slow' && (
        <BannerSlot>
          <Banner icon="navigate" text={t('place.looking')} />
        </BannerSlot>
      )}
      {fault && !mustChoose && (
        <BannerSlot>
          <LocationFaultBanner fault={fault} />
        </BannerSlot>
      )}
      <FilterChips filters={filters} onChange={setFilters} />
      {cards && (confirmed || everyCard.length > 0) ? (
        <TodayList today={today} cards={cards} unfolded={outOfReach} header={(!offline && failure) || emptyNotice()} />
      ) : (
        <Page>{failure ?? <CardPlaceholders />}</Page>
      )}
      {focused && (choosing || mustChoose) && <PlaceDialog onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
