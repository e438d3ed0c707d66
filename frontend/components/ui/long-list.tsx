import type { ReactElement } from 'react';
import { FlatList, RefreshControl, type ScrollViewProps } from 'react-native';
import { useViewableRows } from '@/hooks/use-window-start';
import { GUTTER, layout, usePalette } from '@/styles/theme';

export interface LongListProps<Row> extends Pick<
  ScrollViewProps,
  'testID' | 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'
> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  header: ReactElement | null;
  /** Gets the place of a row near the screen as the list scrolls. It must stay the same function. */
  onReach: (index: number) => void;
  refreshing: boolean;
  onRefresh: () => void;
}

/** Hundreds of rows, of which only those near the screen are drawn. A row that arrives above does not push them down. */
export function LongList<Row extends { key: string }>({
  rows,
  renderRow,
  header,
  onReach,
  refreshing,
  onRefresh,
  ...props
}: LongListProps<Row>) {
  const { action } = usePalette();
  const onViewableItemsChanged = useViewableRows(onReach);
  return (
    <FlatList
      {...props}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      initialNumToRender={9}
      windowSize={5}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 10 }}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={action} />}
      contentContainerStyle={[layout.column, { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 8 }]}
    />
  );
}
