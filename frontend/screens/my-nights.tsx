import type { NightSummary } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PosterCard } from '@/components/nights/poster-card';
import { Button } from '@/components/ui/button';
import { Badge } from '@/components/ui/chips';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useOffline } from '@/hooks/use-store';
import type { ScreenProps } from '@/navigation/routes';
import { organizingApi } from '@/services/api/organizing';
import { layout } from '@/styles/theme';
import { startText } from '@/utils/night-text';

const FILLS = { published: 'action', hidden: 'banner', draft: 'highlight', past: 'tint', deleted: 'tint' } as const;

function OwnNightCard({ night, onPress }: { night: NightSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const { title, localStart, timeZone, venueName, status, endAt } = night;
  const standing = status === 'published' && Date.parse(endAt!) <= now ? 'past' : status;
  const where = [localStart && startText(t, { localStart, timeZone }), venueName].filter(Boolean).join(' · ');
  const going = t('night.going', { count: night.goingCount });
  return (
    <PosterCard
      thumbnailUrl={night.thumbnailUrl}
      label={[title, where, t(`status.${standing}`), going]}
      onPress={onPress}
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
        <Badge text={t(`status.${standing}`)} fill={FILLS[standing]} />
        <Words size="detail">{going}</Words>
      </View>
    </PosterCard>
  );
}

export function MyNightsScreen({ navigation }: ScreenProps<'MyNights'>) {
  const { t } = useTranslation();
  const offline = useOffline();
  const query = organizingApi.useMyNightsInfiniteQuery();
  return (
    <Screen
      title={t('profile.myNights')}
      footer={
        <Button
          title={t('editor.newNight')}
          icon="add"
          disabled={offline}
          onPress={() => navigation.navigate('Editor')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(night) => (
          <OwnNightCard night={night} onPress={() => navigation.navigate('Editor', { id: night.id })} />
        )}
        empty={<Notice icon="calendar-outline" text={t('editor.noNights')} />}
      />
    </Screen>
  );
}
