import type { Alert, AlertKind } from '@nightlife/contract';
import { alertSentence } from '@nightlife/contract/alert-sentence';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { PagedList } from '@/components/ui/paged-list';
import { Panel, Row } from '@/components/ui/rows';
import { Notice } from '@/components/ui/states';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { useOpenAlert } from '@/hooks/use-pushes';
import { useOffline } from '@/hooks/use-store';
import { accountApi } from '@/services/api/account';
import { alertDateText, groupByNight } from '@/utils/alert-text';
import { ageText } from '@/utils/night-text';

const ICONS: Record<AlertKind, IconName> = {
  artist_nearby: 'musical-notes',
  friend_request: 'person-add',
  friend_going: 'people',
  night_changed: 'time-outline',
  night_cancelled: 'close-circle-outline',
  night_hidden: 'eye-off-outline',
  night_restored: 'eye-outline',
};

/** Marks the alerts read once they are in view. Returns those that were new during this visit. */
function useReading(alerts: Alert[]): string[] {
  const [readAlerts] = accountApi.useReadAlertsMutation();
  const [newIds, setNewIds] = useState<string[]>([]);
  const focused = useIsFocused();
  const offline = useOffline();
  const unread = alerts.filter(({ read }) => !read).map(({ id }) => id);
  if (unread.some((id) => !newIds.includes(id))) setNewIds([...new Set([...newIds, ...unread])]);
  const newest = unread[0];
  useEffect(() => void (newest && focused && !offline && readAlerts()), [newest, focused, offline, readAlerts]);
  return newIds;
}

function AlertRow({ alert, isNew }: { alert: Alert; isNew: boolean }) {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const language = useLanguage();
  const age = ageText(t, Date.parse(alert.sentAt), useNow());
  const opens = alert.kind !== 'night_cancelled' && alert.kind !== 'night_hidden';
  return (
    <Row
      icon={alert.changes.includes('venue') ? 'location' : ICONS[alert.kind]}
      title={alertSentence(language, alert)}
      detail={[alertDateText(t, alert), alert.kind !== 'night_changed' && alert.venueName, age]
        .filter(Boolean)
        .join(' · ')}
      onPress={opens ? () => openAlert(alert) : undefined}
    >
      {isNew && <Badge text={t('alerts.new')} fill="highlight" />}
    </Row>
  );
}

export function AlertsPart() {
  const { t } = useTranslation();
  const query = accountApi.useAlertsInfiniteQuery();
  const alerts = query.currentData?.pages.flatMap(({ items }) => items);
  const newIds = useReading(alerts ?? []);
  return (
    <PagedList
      query={{ ...query, currentData: alerts && { pages: [{ items: groupByNight(alerts), nextCursor: null }] } }}
      empty={<Notice icon="notifications-outline" text={t('alerts.empty')} />}
      renderItem={(group) => (
        <Panel title={group.alerts[0]!.nightTitle ?? undefined}>
          <View style={{ gap: 6 }}>
            {group.alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} isNew={newIds.includes(alert.id)} />
            ))}
          </View>
        </Panel>
      )}
    />
  );
}
