import type { Card } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Badge } from '@/components/ui/chips';
import { IconLine, Panel } from '@/components/ui/rows';
import { Heading, Words } from '@/components/ui/text';
import { useGoingState } from '@/hooks/use-live-counts';
import { useCity } from '@/hooks/use-me';
import { useDistanceKm } from '@/hooks/use-place';
import { useAppDispatch } from '@/hooks/use-store';
import { deferred } from '@/navigation/deferred';
import type { NightView } from '@/services/api/nights';
import { openDirections } from '@/services/directions';
import { layout, RADII, themedStyles } from '@/styles/theme';
import { crowdText, distanceText, repeatText, spanText } from '@/utils/night-text';
import { DetailPoster } from './detail-poster';

const MiniMap = deferred('map', 'MiniMap', { inline: true });

// Only a draft lacks these fields.
const hasTimes = (night: NightView): night is NightView & Pick<Card, 'startAt' | 'endAt' | 'localStart' | 'localEnd'> =>
  night.startAt !== null;

export function NightHeadline({ night }: { night: NightView }) {
  const { t } = useTranslation();
  const repeat = hasTimes(night) && repeatText(t, night);
  return (
    <>
      <DetailPoster night={night} />
      <Heading size="title">{night.title}</Heading>
      <View style={layout.wrap}>
        {night.type && <Badge text={t(`types.${night.type}`)} fill="action" />}
        {repeat && <Badge text={repeat} />}
      </View>
      {hasTimes(night) && (
        <IconLine large icon="time-outline">
          <Words style={layout.fill}>{spanText(t, night)}</Words>
        </IconLine>
      )}
      {night.description && <Words>{night.description}</Words>}
    </>
  );
}

/** `whole` is false while only the card is known, which has the number of friends but not their names. */
export function CrowdPanel({ night, whole }: { night: NightView; whole: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goingCount, universityCount } = useGoingState(night);
  return (
    <Panel title={crowdText(t, { goingCount, universityCount: null })}>
      {universityCount !== null && goingCount > 0 && (
        <IconLine large icon="school-outline">
          <Words style={layout.fill}>{t('night.fromUniversity', { count: universityCount })}</Words>
        </IconLine>
      )}
      <IconLine large icon="people-outline">
        <Words tone={night.friendCount > 0 ? 'text' : 'hint'} style={layout.fill}>
          {night.friendCount === 0
            ? t('night.noFriendsGoing')
            : whole
              ? t('night.friendsGoing')
              : t('night.friends', { count: night.friendCount })}
        </Words>
      </IconLine>
      {night.friendsGoing.length > 0 && (
        <View style={layout.wrap}>
          {night.friendsGoing.map(({ id, displayName }) => (
            <View key={id} style={styles.friend}>
              <Words size="label" tone="onHighlight">
                {displayName}
              </Words>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
}

export function VenuePanel({ night: { lat, lng, venueName, address, cityId } }: { night: NightView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const city = useCity(cityId);
  const distanceKm = useDistanceKm({ lat, lng });
  if (lat === null || lng === null || venueName === null) return null;
  return (
    <Panel title={venueName}>
      <IconLine large icon="location-outline">
        <Words style={layout.fill}>{address || city?.name}</Words>
        {distanceKm !== undefined && (
          <Words size="label" tone="action">
            {distanceText(t, distanceKm)}
          </Words>
        )}
      </IconLine>
      <MiniMap lat={lat} lng={lng} />
      <Button
        title={t('night.directions')}
        icon="navigate"
        look="outlined"
        onPress={() => dispatch(openDirections({ lat, lng, venueName }))}
      />
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  friend: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: palette.highlight,
  },
}));
