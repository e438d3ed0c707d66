import type { NightGroup } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { OwnNightCard } from '@/components/editor/own-night-card';
import { Button } from '@/components/ui/button';
import { NotAllowed } from '@/components/ui/not-allowed';
import { Screen } from '@/components/ui/screen';
import { Notice, Pending } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useMe } from '@/hooks/use-me';
import { useOffline } from '@/hooks/use-store';
import type { ScreenProps } from '@/navigation/routes';
import { organizingApi } from '@/services/api/organizing';
import { layout } from '@/styles/theme';

function useGroup(group: NightGroup) {
  const query = organizingApi.useMyNightsInfiniteQuery({ group });
  useKeptFresh(query);
  return { key: group, group, query, data: query.currentData?.pages.flatMap(({ items }) => items) ?? [] };
}

export function MyNightsScreen({ navigation }: ScreenProps<'MyNights'>) {
  const { t } = useTranslation();
  const { role } = useMe();
  const offline = useOffline();
  const groups = [useGroup('drafts'), useGroup('upcoming'), useGroup('past')];
  const unloaded = groups.find(({ query }) => !query.currentData)?.query;
  const retry = () => groups.forEach(({ query }) => query.refetch());
  if (role === 'student') return <NotAllowed title={t('profile.myNights')} />;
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
      <SectionList
        sections={unloaded ? [] : groups.filter(({ data }) => data.length > 0)}
        renderItem={({ item, section }) => <OwnNightCard night={item} group={section.group} />}
        renderSectionHeader={({ section }) => <Heading tone="action">{t(`editor.groups.${section.group}`)}</Heading>}
        renderSectionFooter={({ section: { query } }) =>
          query.hasNextPage ? (
            <Button
              title={t('common.showMore')}
              look="outlined"
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          ) : null
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        contentContainerStyle={[layout.column, layout.padded, { gap: 4 }]}
        ListEmptyComponent={
          unloaded ? (
            <Pending query={{ ...unloaded, refetch: retry }} />
          ) : (
            <Notice icon="calendar-outline" text={t('editor.noNights')} />
          )
        }
      />
    </Screen>
  );
}
