import type { Pin } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/chips';
import { IconLine } from '@/components/ui/rows';
import { Words } from '@/components/ui/text';
import { useFriendNames } from '@/hooks/use-friend-names';
import { useGoingState } from '@/hooks/use-live-counts';
import { useCity } from '@/hooks/use-me';
import { useNow } from '@/hooks/use-now';
import { useDistanceKm } from '@/hooks/use-place';
import type { ListedCard } from '@/services/api/today';
import { layout } from '@/styles/theme';
import { cardTimeText, crowdText, distanceText, friendsText } from '@/utils/night-text';
import { PosterCard } from './poster-card';

interface NightCardProps {
  /** A pin is shown without counts. */
  card: ListedCard | Pin;
  nameCity?: boolean;
  /** Under a heading that already says which day it is. */
  dayIsKnown?: boolean;
}

export const NightCard = memo(function NightCard({ card, nameCity, dayIsKnown }: NightCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { going, ...counts } = useGoingState(card);
  const city = useCity(nameCity ? card.cityId : undefined);
  const km = useDistanceKm(card);
  const counted = 'friendIds' in card ? card : undefined;
  const friendNames = useFriendNames(counted?.friendIds ?? []);

  const time = cardTimeText(t, card, useNow(), dayIsKnown);
  const type = t(`types.${card.type}`);
  const venue = city ? `${city.name} · ${card.venueName}` : card.venueName;
  const distance = km !== undefined && distanceText(t, km);
  const crowd = counted && crowdText(t, counts);
  const friends = counted && counted.friendCount > 0 && friendsText(t, friendNames, counted.friendCount);
  const own = going && t('night.youAreGoing');

  return (
    <PosterCard
      thumbnailUrl={card.thumbnailUrl}
      label={[card.title, time, distance, venue, crowd, type, friends, own, friends && t('night.friendsGoing')]}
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
      {crowd && (
        <IconLine icon="people-outline">
          <Words size="detail" style={layout.fill}>
            {crowd}
          </Words>
        </IconLine>
      )}
      <View style={layout.wrap}>
        <Badge text={type} />
        {friends && <Badge text={friends} fill="highlight" />}
        {own && <Badge text={own} fill="action" />}
      </View>
    </PosterCard>
  );
});
