import type { Person } from '@nightlife/contract';
import { LIMITS } from '@nightlife/contract/vocabulary';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { SearchField } from '@/components/ui/fields';
import { Notice, Pending } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useMe } from '@/hooks/use-me';
import { useSearch } from '@/hooks/use-search';
import { useSteady } from '@/hooks/use-steady';
import { friendsApi } from '@/services/api/friends';
import { layout } from '@/styles/theme';
import { InviteButton } from './invite-button';
import { PersonRow } from './person-row';

export function FriendsPart() {
  const { t } = useTranslation();
  const { tag } = useMe();
  const search = useSearch();
  const searching = search.query.length >= LIMITS.peopleQuery;
  const found = friendsApi.usePeopleQuery(searching ? { q: search.query } : skipToken);
  const friends = friendsApi.useFriendsQuery();
  const circle = friends.data;
  const blocked = friendsApi.useBlockedQuery();
  useKeptFresh(friends);
  useKeptFresh(blocked);

  function sections(): { title?: string; blocked?: true; data: Person[] }[] {
    if (!circle) return [];
    if (searching) return [{ data: found.currentData ?? [] }];
    return [
      { title: t('friends.incoming'), data: circle.incoming.map(({ user }) => user) },
      { title: t('profile.friends'), data: circle.friends },
      { title: t('friends.outgoing'), data: circle.outgoing.map(({ user }) => user) },
      { title: t('friends.blocked'), blocked: true, data: blocked.data ?? [] },
    ];
  }

  function emptyState() {
    if (!circle) return <Pending query={friends} />;
    if (searching && !found.currentData) return <Pending query={found} />;
    return <Notice icon="person-add" text={t(searching ? 'common.noMatches' : 'friends.none')} />;
  }

  const { steady, touchHandlers } = useSteady({ circle, sections: sections().filter(({ data }) => data.length > 0) });
  return (
    <SectionList
      {...touchHandlers}
      sections={steady.sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item, section }) => (
        <PersonRow person={item} circle={steady.circle!} blocked={Boolean(section.blocked)} />
      )}
      renderSectionHeader={({ section: { title } }) => (title ? <Heading tone="action">{title}</Heading> : null)}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, layout.padded, layout.stack]}
      ListHeaderComponent={
        <View style={[layout.stack, { marginBottom: 12 }]}>
          <SearchField
            label={t('friends.search')}
            placeholder={t('friends.searchPlaceholder')}
            hint={t('friends.searchHint', { tag })}
            {...search.input}
          />
          {!searching && <InviteButton />}
        </View>
      }
      ListEmptyComponent={emptyState()}
    />
  );
}
