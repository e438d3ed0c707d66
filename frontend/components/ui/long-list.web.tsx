import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER, layout } from '@/styles/theme';
import type { LongListProps } from './long-list';

// In a browser FlatList measures every row and renders itself again for each step of a scroll, which takes most of a
// frame. Here each row watches its own place, and the browser keeps the scroll position when heights change.

const ROWS_AT_FIRST = 9;
const USUAL_ROW_HEIGHT = 128;
const DRAWN_BEYOND_SCREEN = '1000px';
// Containment keeps a change to one row from laying out or painting the others. The padding leaves room for a focus ring.
const SLOT = {
  contain: 'content',
  boxSizing: 'border-box',
  padding: 4,
  margin: '0 -4px',
  display: 'flex',
  flexDirection: 'column',
} as const;

interface SlotProps<Row> extends Pick<LongListProps<Row>, 'renderRow' | 'onReach'> {
  row: Row;
  index: number;
}

function Slot<Row>({ row, index, renderRow, onReach }: SlotProps<Row>) {
  const element = useRef<HTMLDivElement>(null);
  // Undefined while the row is drawn.
  const [height, setHeight] = useState(index < ROWS_AT_FIRST ? undefined : USUAL_ROW_HEIGHT);
  const onMove = useEffectEvent(({ isIntersecting, boundingClientRect }: IntersectionObserverEntry) => {
    if (isIntersecting) onReach(index);
    // A list on a screen that is out of view has no size.
    if (boundingClientRect.height > 0)
      startTransition(() => setHeight(isIntersecting ? undefined : boundingClientRect.height));
  });

  useEffect(() => {
    const root = element.current!.closest('[data-long-list]');
    const observer = new IntersectionObserver((entries) => onMove(entries.at(-1)!), {
      root,
      rootMargin: DRAWN_BEYOND_SCREEN,
    });
    observer.observe(element.current!);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={element} style={{ ...SLOT, height }}>
      {height === undefined && renderRow(row)}
    </div>
  );
}

export function LongList<Row extends { key: string }>({
  rows,
  renderRow,
  header,
  onReach,
  refreshing: _refreshing,
  onRefresh: _onRefresh,
  ...props
}: LongListProps<Row>) {
  return (
    <ScrollView
      {...props}
      {...{ dataSet: { longList: '' } }}
      contentContainerStyle={[layout.column, { paddingHorizontal: GUTTER, paddingBottom: GUTTER }]}
    >
      {header}
      <div>
        {rows.map((row, index) => (
          <Slot key={row.key} row={row} index={index} renderRow={renderRow} onReach={onReach} />
        ))}
      </div>
    </ScrollView>
  );
}
