import type { NightGroup, NightSummary } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PosterCard } from '@/components/nights/poster-card';
import { Button } from '@/components/ui/button';
import { Badge } from '@/components/ui/chips';
import { Panel, Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useGoingState } from '@/hooks/use-live-counts';
import { useOffline } from '@/hooks/use-store';
import type { Answer } from '@/services/api/base';
import { nightsApi } from '@/services/api/nights';
import { layout } from '@/styles/theme';
import { repeatText, startText } from '@/utils/night-text';

function PastDate({ date }: { date: Answer<'GET /nights/:id/dates'>['items'][number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={startText(t, date)}
      detail={t('night.went', { count: useGoingState(date).goingCount })}
      onPress={() => navigation.navigate('Night', { id: date.id, date: date.occurrenceDate })}
    />
  );
}

function PastDates({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = nightsApi.useDatesInfiniteQuery({ id, past: true, limit: 10 });
  return (
    <Panel>
      <View>
        {query.currentData?.pages.flatMap(({ items }) =>
          items.map((date) => <PastDate key={date.sequence} date={date} />),
        ) ?? <Pending query={query} />}
      </View>
      {query.hasNextPage && (
        <Button
          title={t('common.showMore')}
          look="outlined"
          busy={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Panel>
  );
}

export function OwnNightCard({ night, group }: { night: NightSummary; group: NightGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [showsPast, setShowsPast] = useState(false);
  const { id, title, localStart, timeZone, venueName, status, goingCount: count } = night;
  const where = [localStart && startText(t, { localStart, timeZone }), venueName].filter(Boolean).join(' · ');
  const repeat = night.weekly && (repeatText(t, night) ?? t('editor.weekly'));
  const hidden = status === 'hidden' && t('status.hidden');
  const crowd = group !== 'drafts' && t(group === 'past' ? 'night.went' : 'night.going', { count });
  const action = (name: 'view' | 'duplicate' | 'pastDates') => ({
    title: t(`editor.${name}`),
    label: `${t(`editor.${name}`)}, ${title}`,
    look: 'quiet' as const,
    style: styles.action,
  });

  return (
    <View>
      <PosterCard
        thumbnailUrl={night.thumbnailUrl}
        label={[title, where, repeat, hidden, crowd]}
        onPress={() => navigation.navigate('Editor', { id })}
      >
        <Words size="heading" numberOfLines={2}>
          {title}
        </Words>
        {where !== '' && (
          <Words size="detail" tone="hint">
            {where}
          </Words>
        )}
        <View style={layout.wrap}>
          {hidden && <Badge text={hidden} fill="banner" />}
          {repeat && <Badge text={repeat} />}
          {crowd && <Words size="detail">{crowd}</Words>}
        </View>
      </PosterCard>
      <View style={[layout.wrap, styles.actions]}>
        <Button {...action('view')} icon="eye-outline" onPress={() => navigation.navigate('Night', { id })} />
        <Button
          {...action('duplicate')}
          icon="copy-outline"
          disabled={offline}
          onPress={() => navigation.navigate('Editor', { copyOf: id })}
        />
        {night.hasPastDates && (
          <Button
            {...action('pastDates')}
            icon={showsPast ? 'chevron-up' : 'chevron-down'}
            aria-expanded={showsPast}
            onPress={() => setShowsPast(!showsPast)}
          />
        )}
      </View>
      {showsPast && <PastDates id={id} />}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: 0 }, action: { paddingHorizontal: 8 } });
