import { matchesQuery } from '@nightlife/contract/search-text';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/fields';
import { PagedList } from '@/components/ui/paged-list';
import { CardRow } from '@/components/ui/rows';
import { Notice } from '@/components/ui/states';
import { useSearch } from '@/hooks/use-search';
import { artistsApi } from '@/services/api/artists';
import { catalogApi } from '@/services/api/catalog';
import type { CatalogName } from '@/services/api/moderation';
import { layout } from '@/styles/theme';
import { CatalogRowDialog, type CatalogRow } from './catalog-row-dialog';

type Listed = { id: string; name: string; shortName?: string };

export function CatalogEditor({ catalog }: { catalog: CatalogName }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [editing, setEditing] = useState<CatalogRow>();
  const artists = artistsApi.useArtistsInfiniteQuery(catalog === 'artists' ? { q: search.query } : skipToken);
  const cities = catalogApi.useCitiesQuery();
  const universities = catalogApi.useUniversitiesQuery();

  // Cities and universities come whole, so they are searched here and shown as one page.
  const whole = catalog === 'cities' ? cities : universities;
  const items = (whole.data as Listed[] | undefined)?.filter(({ name, shortName = '' }) =>
    matchesQuery(`${name} ${shortName}`, search.query),
  );
  const all: Listed[] | undefined =
    catalog === 'artists' ? artists.currentData?.pages.flatMap((page) => page.items) : whole.data;
  const onePage = {
    ...whole,
    currentData: items && { pages: [{ items, nextCursor: null }] },
    hasNextPage: false,
    fetchNextPage() {},
  };

  return (
    <>
      <PagedList<Listed>
        query={catalog === 'artists' ? artists : onePage}
        renderItem={(row) => <CardRow title={row.name} detail={row.shortName} onPress={() => setEditing(row)} />}
        empty={<Notice icon="create-outline" text={t(search.query ? 'common.noMatches' : 'artists.empty')} />}
        header={
          <View style={layout.stack}>
            <SearchField label={t('moderation.search')} placeholder={t('moderation.name')} {...search.input} />
            <Button title={t('moderation.add')} icon="add" onPress={() => setEditing({})} />
          </View>
        }
      />
      {editing && (
        <CatalogRowDialog
          catalog={catalog}
          row={all?.find(({ id }) => id === editing.id) ?? editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
