import type { NightDetail } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { useNow } from '@/hooks/use-now';
import { useOffline } from '@/hooks/use-store';
import { organizingApi } from '@/services/api/organizing';

interface DeleteNightProps {
  night: NightDetail;
  /** Called as the question opens, so that it states the present count. */
  onAsk: () => unknown;
  onDeleted: () => void;
}

export function DeleteNightButton({ night, onAsk, onDeleted }: DeleteNightProps) {
  const { t } = useTranslation();
  const offline = useOffline();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const [deleteNight, request] = organizingApi.useDeleteNightMutation();
  const upcomingText =
    night.goingCount > 0 ? t('editor.deleteWarning', { count: night.goingCount }) : t('editor.deleteEmpty');
  const text = night.status !== 'draft' && Date.parse(night.endAt!) <= now ? t('editor.deletePast') : upcomingText;

  function ask() {
    onAsk();
    setAsking(true);
  }
  async function confirm() {
    if ((await deleteNight(night.id)).error) return;
    setAsking(false);
    onDeleted();
  }
  return (
    <>
      <Button title={t('common.delete')} icon="trash-outline" look="dangerOutlined" disabled={offline} onPress={ask} />
      {asking && (
        <Confirmation
          title={t('editor.deleteTitle')}
          text={text}
          action={t('common.delete')}
          request={request}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
