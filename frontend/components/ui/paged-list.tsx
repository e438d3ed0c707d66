import type { Page } from '@nightlife/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { layout } from '@/styles/theme';
import { Button } from './button';
import { Pending } from './states';

interface PagedListProps<Item> {
  query: {
    currentData?: { pages: Page<Item>[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A list that the server gives in pages, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({ query, renderItem, header, empty }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { currentData, hasNextPage, isFetching, fetchNextPage, error } = query;
  useRefetchOnFocus(query.refetch);
  return (
    <FlatList
      data={currentData?.pages.flatMap((page) => page.items)}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.padded]}
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={currentData && !error ? hasNextPage ? null : empty : <Pending query={query} />}
      ListFooterComponent={
        hasNextPage ? (
          <Button title={t('common.showMore')} look="outlined" busy={isFetching} onPress={() => fetchNextPage()} />
        ) : null
      }
    />
  );
}
