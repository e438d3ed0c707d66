import type { Person } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportDialog } from '@/components/moderation/report-dialog';
import { IconButton } from '@/components/ui/button';
import { Confirmation, Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/rows';
import { friendsApi } from '@/services/api/friends';

/** Block and Report, behind one button on a person's row. */
export function PersonMenu({ person: { id, displayName: name }, blocked }: { person: Person; blocked: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'menu' | 'block' | 'report'>();
  const [block, blocking] = friendsApi.useBlockMutation();
  const close = () => setOpen(undefined);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="hint"
        label={t('friends.more', { name })}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Dialog title={name} onClose={close}>
          {!blocked && <Row icon="close-circle-outline" title={t('friends.block')} onPress={() => setOpen('block')} />}
          <Row icon="flag-outline" title={t('night.report')} onPress={() => setOpen('report')} />
        </Dialog>
      )}
      {open === 'block' && (
        <Confirmation
          title={t('friends.blockNamed', { name })}
          text={t('friends.blockWarning')}
          action={t('friends.block')}
          request={blocking}
          onConfirm={async () => (await block({ userId: id })).error || close()}
          onClose={close}
        />
      )}
      <ReportDialog
        target={{ kind: 'users', id }}
        title={t('report.named', { name })}
        open={open === 'report'}
        onClose={close}
      />
    </>
  );
}
