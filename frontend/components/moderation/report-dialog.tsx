import { LIMITS } from '@nightlife/contract/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/fields';
import { useAppDispatch } from '@/hooks/use-store';
import { reportsApi, type ReportTarget } from '@/services/api/reports';
import { refusalText } from '@/services/refusals';
import { toastShown } from '@/store/notices';

/** It stays mounted while closed, so that closing it loses nothing that was typed. */
export function ReportDialog({
  target,
  title,
  open,
  onClose,
}: {
  target: ReportTarget;
  title: string;
  open: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reason, setReason] = useState('');
  const [report, { isLoading, error }] = reportsApi.useReportMutation();

  async function send() {
    const { data } = await report({ ...target, reason });
    if (!data) return;
    onClose();
    setReason('');
    dispatch(toastShown(t(data.repeated ? 'report.repeated' : 'report.sent')));
  }
  if (!open) return null;
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        multiline
        label={t(`report.${target.kind}`)}
        hint={`${reason.length}/${LIMITS.reportReason}`}
        maxLength={LIMITS.reportReason}
        value={reason}
        onChangeText={setReason}
        error={error && refusalText(error)}
      />
      <Button title={t('report.send')} busy={isLoading} disabled={!reason.trim()} onPress={send} />
    </Dialog>
  );
}
