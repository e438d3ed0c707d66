import type { Report } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { Panel, Row } from '@/components/ui/rows';
import { Notice } from '@/components/ui/states';
import { Words } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { moderationApi } from '@/services/api/moderation';
import { layout } from '@/styles/theme';

function ReportPanel({ report: { nightId, nightTitle, nightStatus, reason, status } }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [decide, { isLoading }] = moderationApi.useDecideNightMutation();
  const hidden = nightStatus === 'hidden';
  return (
    <Panel>
      <Row
        title={nightTitle}
        detail={t(`status.${nightStatus}`)}
        onPress={() => navigation.navigate('Night', { id: nightId })}
      />
      <Words>{reason || t('moderation.reasonErased')}</Words>
      <View style={layout.row}>
        <Button
          title={t(hidden ? 'moderation.restore' : 'moderation.dismiss')}
          look="outlined"
          disabled={isLoading}
          onPress={() => attempt(decide({ nightId, decision: 'restore' }))}
          style={layout.fill}
        />
        {status === 'open' && (
          <Button
            title={t(hidden ? 'moderation.keepHidden' : 'moderation.hide')}
            look="danger"
            disabled={isLoading}
            onPress={() => attempt(decide({ nightId, decision: 'hide' }))}
            style={layout.fill}
          />
        )}
      </View>
    </Panel>
  );
}

export function ReportQueue() {
  const query = moderationApi.useReportsInfiniteQuery();
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      renderItem={(report) => <ReportPanel report={report} />}
      empty={<Notice icon="shield-checkmark-outline" text={t('moderation.noReports')} />}
    />
  );
}
