import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Pending } from '@/components/ui/states';
import { useOffline } from '@/hooks/use-store';
import { moderationApi } from '@/services/api/moderation';
import { CaseCard } from './case-card';

function CaseDialog({ nightId, onClose }: { nightId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const query = moderationApi.useNightCaseQuery({ id: nightId });
  return (
    <Dialog title={t('profile.moderation')} onClose={onClose}>
      {query.currentData ? <CaseCard item={query.currentData} onDecided={onClose} /> : <Pending query={query} />}
    </Dialog>
  );
}

/** Shows a night's organizer and reports before a moderator decides, from its detail. */
export function ModerateButton({ nightId, hidden }: { nightId: string; hidden: boolean }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        title={t(hidden ? 'moderation.review' : 'moderation.hideNight')}
        icon={hidden ? 'shield-checkmark-outline' : 'eye-off-outline'}
        look="dangerOutlined"
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      {open && <CaseDialog nightId={nightId} onClose={() => setOpen(false)} />}
    </>
  );
}
