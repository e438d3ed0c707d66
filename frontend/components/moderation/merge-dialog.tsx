import type { Artist } from '@nightlife/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation, Dialog } from '@/components/ui/dialog';
import { SearchField } from '@/components/ui/fields';
import { Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useSearch } from '@/hooks/use-search';
import { artistsApi } from '@/services/api/artists';
import { moderationApi } from '@/services/api/moderation';

export function MergeDialog({ artist, onClose }: { artist: Pick<Artist, 'id' | 'name'>; onClose: () => void }) {
  const { t } = useTranslation();
  const search = useSearch();
  const [into, setInto] = useState<Artist>();
  const found = artistsApi.useArtistsInfiniteQuery(search.query ? { q: search.query, limit: 8 } : skipToken);
  const [merge, request] = moderationApi.useMergeArtistMutation();
  const others = found.currentData?.pages[0]?.items.filter(({ id }) => id !== artist.id);

  if (into) {
    return (
      <Confirmation
        title={t('moderation.merge')}
        text={t('moderation.mergeWarning', { name: artist.name, into: into.name })}
        action={t('moderation.mergeAction')}
        request={request}
        onConfirm={async () => (await merge({ id: artist.id, body: { intoId: into.id } })).error || onClose()}
        onClose={() => setInto(undefined)}
      />
    );
  }
  return (
    <Dialog title={t('moderation.merge')} onClose={onClose}>
      <SearchField
        label={t('moderation.mergeInto', { name: artist.name })}
        placeholder={t('moderation.name')}
        {...search.input}
      />
      {search.query !== '' && !others && <Pending query={found} />}
      {others?.length === 0 && <Words tone="hint">{t('common.noMatches')}</Words>}
      {others?.map((other) => (
        <Row key={other.id} title={other.name} onPress={() => setInto(other)} />
      ))}
    </Dialog>
  );
}
