import { LIMITS } from '@nightlife/contract/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NightCard } from '@/components/nights/night-card';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LongList } from '@/components/ui/long-list';
import { Tappable } from '@/components/ui/tappable';
import { Heading, Words } from '@/components/ui/text';
import { useWatchedNights } from '@/hooks/use-live-counts';
import { useSteady } from '@/hooks/use-steady';
import type { useToday } from '@/hooks/use-today';
import { useWindowStart } from '@/hooks/use-window-start';
import { layout, RADII, themedStyles } from '@/styles/theme';
import { dayText } from '@/utils/night-text';
import { todayRows, type Fold, type TodayRow } from '@/utils/today-rows';
import type { Sections } from '@/utils/today-sections';

const WATCH_STEP = 50;

interface TodayListProps {
  today: ReturnType<typeof useToday>;
  cards: Sections;
  /** The person's own marks, which may be in any city. */
  marksOnly: boolean;
  /** Far nights start unfolded for someone who is far from every city. */
  unfolded: boolean;
  header: ReactElement | null;
}

export function TodayList({ today, cards, marksOnly, unfolded, header }: TodayListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [folds, setFolds] = useState<Partial<Record<Fold, boolean>>>({});
  const [watchFrom, onReach] = useWindowStart(WATCH_STEP);

  const { steady, touchHandlers } = useSteady(cards);
  const rows = todayRows(steady, {
    hasMore: today.hasMore,
    isOpen: (fold) => folds[fold] ?? (marksOnly || (unfolded && fold.endsWith('far'))),
    complete: today.confirmed && !marksOnly && !today.narrowed,
  });
  useWatchedNights(
    rows
      .slice(watchFrom, watchFrom + LIMITS.watchedNights)
      .flatMap((row) => (row.kind === 'card' ? [row.card.id] : [])),
  );

  function renderRow(row: TodayRow) {
    const sectionName = t(`today.${row.section}`);
    switch (row.kind) {
      case 'card':
        return <NightCard card={row.card} nameCity={row.far || marksOnly} dayIsKnown={row.section !== 'weekend'} />;
      case 'day':
        return (
          <Heading level={3} size="label" tone="hint">
            {row.isTomorrow ? t('today.tomorrow', { date: dayText(t, row.date) }) : dayText(t, row.date)}
          </Heading>
        );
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
    <LongList
      testID="today-list"
      {...touchHandlers}
      rows={rows}
      renderRow={renderRow}
      header={header}
      onReach={onReach}
      refreshing={today.refreshing}
      onRefresh={today.refresh}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { paddingTop: 2 },
  liveDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: palette.highlight },
  fold: { paddingHorizontal: 14, borderRadius: RADII.control, backgroundColor: palette.tint },
}));
