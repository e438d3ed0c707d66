import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/paged-list';
import { CardRow } from '@/components/ui/rows';
import { Notice } from '@/components/ui/states';
import { useNow } from '@/hooks/use-now';
import { useOpenAlert } from '@/hooks/use-pushes';
import { accountApi } from '@/services/api/account';
import { ageText } from '@/utils/night-text';

export function AlertsPart() {
  const { t } = useTranslation();
  const now = useNow();
  const query = accountApi.useAlertsInfiniteQuery();
  const openAlert = useOpenAlert();
  return (
    <PagedList
      query={query}
      empty={<Notice icon="notifications-outline" text={t('alerts.empty')} />}
      renderItem={(alert) => (
        <CardRow
          icon="notifications-outline"
          title={t(`alerts.${alert.kind}`)}
          detail={[alert.nightTitle, ageText(t, Date.parse(alert.sentAt), now)].filter(Boolean).join(' · ')}
          onPress={alert.kind === 'night_cancelled' ? undefined : () => openAlert(alert)}
        />
      )}
    />
  );
}
