import type { Card, Section } from '@nightlife/contract';
import { LIMITS } from '@nightlife/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View, type ViewToken } from 'react-native';
import { NightCard } from '@/components/nights/night-card';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Heading, Words } from '@/components/ui/text';
import { useWatchedNights } from '@/hooks/use-live-counts';
import type { useToday } from '@/hooks/use-today';
import { GUTTER, layout, RADII, themedStyles, usePalette } from '@/styles/theme';
import { todayRows, type Fold, type TodayRow } from '@/utils/today-rows';

// The watched nights follow the scroll in steps, so that each row does not send a message.
const WATCH_STEP = 50;

interface TodayListProps {
  today: ReturnType<typeof useToday>;
  cards: Record<Section, Card[]>;
  /** Far nights start unfolded for someone who is far from every city. */
  unfolded: boolean;
  header: ReactElement | null;
}

export function TodayList({ today, cards, unfolded, header }: TodayListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action } = usePalette();
  const [folds, setFolds] = useState<Partial<Record<Fold, boolean>>>({});
  const [watchFrom, setWatchFrom] = useState(0);
  const [onViewableItemsChanged] = useState(() => ({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setWatchFrom(Math.max(0, Math.floor((viewableItems[0]?.index ?? 0) / WATCH_STEP) - 1) * WATCH_STEP);
  });

  const rows = todayRows(cards, today.hasMore, (fold) => folds[fold] ?? (unfolded && fold.endsWith('far')));
  useWatchedNights(
    rows
      .slice(watchFrom, watchFrom + LIMITS.watchedNights)
      .flatMap((row) => (row.kind === 'card' ? [row.card.id] : [])),
  );

  function renderRow(row: TodayRow) {
    const sectionName = t(`today.${row.section}`);
    switch (row.kind) {
      case 'card':
        return <NightCard card={row.card} />;
      case 'quiet':
        return <Words tone="hint">{t('today.quiet')}</Words>;
      case 'heading':
        return (
          <View style={[layout.row, styles.heading]}>
            {row.section === 'now' && <View style={styles.liveDot} />}
            <Heading
              level={row.section === 'later' ? 3 : 2}
              size={row.section === 'later' ? 'label' : 'heading'}
              tone="action"
            >
              {sectionName}
            </Heading>
          </View>
        );
      case 'more':
        return (
          <Button
            title={t('common.showMore')}
            label={`${t('common.showMore')}, ${sectionName}`}
            look="outlined"
            busy={today.pagingSection === row.section}
            onPress={() => today.loadMore(row.section)}
          />
        );
      default: {
        const title = t(`today.${row.kind}`, { amount: `${row.count}${row.partial ? '+' : ''}` });
        return (
          <Tappable
            label={`${title}, ${sectionName}`}
            aria-expanded={row.open}
            onPress={() => setFolds({ ...folds, [row.fold]: !row.open })}
            style={[layout.row, styles.fold]}
          >
            <Words size="label" tone="action" style={layout.fill}>
              {title}
            </Words>
            <Icon name={row.open ? 'chevron-up' : 'chevron-down'} size={18} />
          </Tappable>
        );
      }
    }
  }

  return (
    <FlatList
      testID="today-list"
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      initialNumToRender={9}
      windowSize={5}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshControl={<RefreshControl refreshing={today.refreshing} onRefresh={today.refresh} tintColor={action} />}
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 8 },
  heading: { paddingTop: 2 },
  liveDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: palette.highlight },
  fold: { paddingHorizontal: 14, borderRadius: RADII.control, backgroundColor: palette.tint },
}));
