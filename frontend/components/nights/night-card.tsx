import type { Card } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/chips';
import { IconLine } from '@/components/ui/rows';
import { Words } from '@/components/ui/text';
import { useGoingState } from '@/hooks/use-live-counts';
import { useCity } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { layout } from '@/styles/theme';
import { cardTimeText, distanceText } from '@/utils/night-text';
import { isFar } from '@/utils/today-rows';
import { PosterCard } from './poster-card';

export const NightCard = memo(function NightCard({ card, nameCity = isFar(card) }: { card: Card; nameCity?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { going, goingCount, universityCount } = useGoingState(card);
  const city = useCity(card.cityId);

  const time = cardTimeText(t, card, useNow());
  const type = t(`types.${card.type}`);
  const venue = nameCity && city ? `${city.name} · ${card.venueName}` : card.venueName;
  const distance = card.distanceKm !== null && distanceText(t, card.distanceKm);
  const crowd =
    t('night.going', { count: goingCount }) +
    (universityCount === null ? '' : ` · ${t('night.fromUniversity', { count: universityCount })}`);
  const friends = card.friendCount > 0 && t('night.friends', { count: card.friendCount });
  const own = going && t('night.youAreGoing');

  return (
    <PosterCard
      thumbnailUrl={card.thumbnailUrl}
      label={[card.title, time, distance, venue, crowd, type, friends, own]}
      onPress={() => navigation.navigate('Night', { id: card.id, date: card.occurrenceDate })}
    >
      <Words size="heading" numberOfLines={2}>
        {card.title}
      </Words>
      <IconLine icon="time-outline">
        <Words size="detail" style={layout.fill}>
          {time}
        </Words>
        {distance && (
          <Words size="label" tone="action">
            {distance}
          </Words>
        )}
      </IconLine>
      <IconLine icon="location-outline">
        <Words size="detail" numberOfLines={1} style={layout.fill}>
          {venue}
        </Words>
      </IconLine>
      <IconLine icon="people-outline">
        <Words size="detail" style={layout.fill}>
          {crowd}
        </Words>
      </IconLine>
      <View style={layout.wrap}>
        <Badge text={type} />
        {friends && <Badge text={friends} fill="highlight" />}
        {own && <Badge text={own} fill="action" />}
      </View>
    </PosterCard>
  );
});
