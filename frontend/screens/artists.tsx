import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowButton } from '@/components/artists/follow-button';
import { ChipChoice } from '@/components/ui/chips';
import { SearchField } from '@/components/ui/fields';
import { PagedList } from '@/components/ui/paged-list';
import { CardRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { useSearch } from '@/hooks/use-search';
import { artistsApi } from '@/services/api/artists';

export function ArtistsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSearch();
  const [which, setWhich] = useState<'all' | 'following'>('all');
  const query = artistsApi.useArtistsInfiniteQuery({ q: search.query, following: which === 'following' });
  const emptyText = which === 'following' ? t('artists.noneFollowed') : t('artists.empty');

  return (
    <Screen kind="tab" title={t('tabs.Artists')}>
      <ChipChoice
        options={{ all: t('artists.all'), following: t('artists.following') }}
        value={which}
        onChange={setWhich}
      />
      <PagedList
        query={query}
        header={
          <SearchField label={t('artists.search')} placeholder={t('artists.searchPlaceholder')} {...search.input} />
        }
        empty={<Notice icon="musical-notes" text={search.query ? t('common.noMatches') : emptyText} />}
        renderItem={(artist) => (
          <CardRow
            icon="musical-notes"
            title={artist.name}
            onPress={() => navigation.navigate('Artist', { id: artist.id })}
          >
            <FollowButton artist={artist} />
          </CardRow>
        )}
      />
    </Screen>
  );
}
