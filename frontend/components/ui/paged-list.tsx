import type { Page } from '@nightlife/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useSteady } from '@/hooks/use-steady';
import { useOffline } from '@/hooks/use-store';
import { layout } from '@/styles/theme';
import { Button } from './button';
import { Pending } from './states';

export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
  isUninitialized?: boolean;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A list that the server gives in pages, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({ query, renderItem, header, empty }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { currentData, hasNextPage, isFetching, fetchNextPage, error } = query;
  const offline = useOffline();
  useKeptFresh(query);
  const { steady, touchHandlers } = useSteady(currentData?.pages.flatMap((page) => page.items));
  return (
    <FlatList
      {...touchHandlers}
      data={steady}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.padded]}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.isUninitialized || (currentData && (!error || offline)) ? (
          hasNextPage ? null : (
            empty
          )
        ) : (
          <Pending query={query} />
        )
      }
      ListFooterComponent={
        hasNextPage ? (
          <Button title={t('common.showMore')} look="outlined" busy={isFetching} onPress={() => fetchNextPage()} />
        ) : null
      }
    />
  );
}
