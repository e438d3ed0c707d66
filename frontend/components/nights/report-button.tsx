import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportDialog } from '@/components/moderation/report-dialog';
import { Button } from '@/components/ui/button';
import { useOffline } from '@/hooks/use-store';

export function ReportButton({ nightId }: { nightId: string }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        title={t('night.report')}
        icon="flag-outline"
        look="quiet"
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      <ReportDialog
        target={{ kind: 'nights', id: nightId }}
        title={t('night.reportTitle')}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
