import { kmBetween } from '@nightlife/contract/distance';
import { LIMITS, SECTIONS } from '@nightlife/contract/vocabulary';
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
import { usePlace } from '@/hooks/use-place';
import { useAppDispatch, useAppSelector, useOffline } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { filtersCleared } from '@/store/filters';
import { hasNear } from '@/utils/today-rows';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const offline = useOffline();
  const { point, status, fault, mustChoose } = usePlace();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.filters);
  const [choosing, setChoosing] = useState(false);
  const today = useToday();
  const { cards, city, confirmed, error } = today;

  const outOfReach = Boolean(point && city && kmBetween(point, city) > LIMITS.nearbyKm);
  const anyCard = Boolean(cards && SECTIONS.some((section) => cards[section].length > 0));

  function emptyNotice() {
    if (!cards || hasNear(cards)) return null;
    if (!confirmed)
      return offline && !anyCard ? <Notice icon="cloud-offline-outline" text={t('today.nothingKept')} /> : null;
    if (today.narrowed || filters.going) {
      return (
        <Notice icon="moon" text={t(today.narrowed ? 'today.emptyFiltered' : 'today.noMarks')}>
          <Button title={t('today.clearFilters')} look="outlined" onPress={() => dispatch(filtersCleared())} />
        </Notice>
      );
    }
    if (!city) return null;
    return (
      <Notice icon="moon" text={t(outOfReach && anyCard ? 'today.outOfReach' : 'today.empty', { city: city.name })}>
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
      loadedAt={today.loadedAt}
      headerEnd={
        <>
          <PlaceButton
            located={today.located}
            cityName={outOfReach ? undefined : city?.name}
            onPress={() => setChoosing(true)}
          />
          <IconButton
            icon="search"
            tone="onChrome"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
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
      <FilterChips />
      {cards && (confirmed || anyCard || offline) ? (
        <TodayList
          // Another list starts at its top.
          key={JSON.stringify([filters, today.located || city?.id])}
          marksOnly={filters.going}
          today={today}
          cards={cards}
          unfolded={outOfReach}
          header={(!offline && failure) || emptyNotice()}
        />
      ) : (
        <Page>{failure ?? <CardPlaceholders />}</Page>
      )}
      {focused && (choosing || mustChoose) && <PlaceDialog onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
