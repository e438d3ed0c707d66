import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { NightList } from '@/components/nights/night-list';
import { SearchField } from '@/components/ui/fields';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { usePlace } from '@/hooks/use-place';
import { useSearch } from '@/hooks/use-search';
import { nightsApi } from '@/services/api/nights';

export function SearchScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const { place } = usePlace();
  const query = nightsApi.useSearchNightsInfiniteQuery(
    search.query && place ? { q: search.query, ...place } : skipToken,
  );
  return (
    <Screen title={t('search.title')}>
      <NightList
        query={query}
        header={
          <SearchField autoFocus label={t('search.label')} placeholder={t('search.placeholder')} {...search.input} />
        }
        empty={<Notice icon="search" text={t(search.query ? 'common.noMatches' : 'search.prompt')} />}
      />
    </Screen>
  );
}
