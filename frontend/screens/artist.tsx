import { useTranslation } from 'react-i18next';
import { FollowButton } from '@/components/artists/follow-button';
import { NightList } from '@/components/nights/night-list';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { usePlace } from '@/hooks/use-place';
import type { ScreenProps } from '@/navigation/routes';
import { artistsApi } from '@/services/api/artists';

export function ArtistScreen({ route }: ScreenProps<'Artist'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { currentData: artist } = artistsApi.useArtistQuery({ id });
  const nights = artistsApi.useArtistNightsInfiniteQuery({ id, ...usePlace().place });
  return (
    <Screen title={artist?.name ?? t('tabs.Artists')}>
      <NightList
        query={nights}
        header={artist && <FollowButton artist={artist} />}
        empty={<Notice icon="musical-notes" text={t('artists.noNights')} />}
      />
    </Screen>
  );
}
