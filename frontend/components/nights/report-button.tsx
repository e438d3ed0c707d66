import { LIMITS } from '@nightlife/contract/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/fields';
import { useAppDispatch, useOffline } from '@/hooks/use-store';
import { nightsApi } from '@/services/api/nights';
import { refusalText } from '@/services/refusals';
import { toastShown } from '@/store/notices';

export function ReportButton({ nightId }: { nightId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [report, { isLoading, error }] = nightsApi.useReportNightMutation();

  async function send() {
    if ((await report({ id: nightId, body: { reason } })).error) return;
    setOpen(false);
    setReason('');
    dispatch(toastShown(t('night.reported')));
  }

  return (
    <>
      <Button
        title={t('night.report')}
        icon="flag-outline"
        look="quiet"
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('night.reportTitle')} onClose={() => setOpen(false)}>
          <TextField
            multiline
            label={t('night.reportReason')}
            hint={`${reason.length}/${LIMITS.reportReason}`}
            maxLength={LIMITS.reportReason}
            value={reason}
            onChangeText={setReason}
            error={error && refusalText(error)}
          />
          <Button title={t('night.reportSend')} busy={isLoading} disabled={!reason.trim()} onPress={send} />
        </Dialog>
      )}
    </>
  );
}
