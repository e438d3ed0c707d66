import {
  createContext,
  memo,
  startTransition,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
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

// Only the drawn rows read it, so a new page or new counts cost nothing for the hundreds that are not.
const RowAt = createContext<(index: number) => ReactElement | null>(() => null);

function DrawnRow({ index }: { index: number }) {
  return useContext(RowAt)(index);
}

const Slot = memo(function Slot({ index, onReach }: { index: number; onReach: (index: number) => void }) {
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
      {height === undefined && <DrawnRow index={index} />}
    </div>
  );
});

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
      <RowAt value={(index) => renderRow(rows[index]!)}>
        <div>
          {rows.map((row, index) => (
            <Slot key={row.key} index={index} onReach={onReach} />
          ))}
        </div>
      </RowAt>
    </ScrollView>
  );
}
