import type { ModerationCase, Suspension } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { PagedList, type PagedQuery } from '@/components/ui/paged-list';
import { CardRow, Panel } from '@/components/ui/rows';
import { Notice } from '@/components/ui/states';
import { useAttempt } from '@/hooks/use-attempt';
import { useNow } from '@/hooks/use-now';
import { moderationApi } from '@/services/api/moderation';
import { queueApi } from '@/services/api/queue';
import { ageText } from '@/utils/night-text';
import { CaseCard } from './case-card';

function Empty({ list }: { list: 'noReports' | 'noHidden' | 'noSuspensions' | 'noDecisions' }) {
  const { t } = useTranslation();
  return <Notice icon="shield-checkmark-outline" text={t(`moderation.${list}`)} />;
}

function CaseList({ query, empty }: { query: PagedQuery<ModerationCase>; empty: 'noReports' | 'noHidden' }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={query}
      renderItem={(item) => (
        <Panel>
          <CaseCard item={item} onOpen={() => navigation.navigate('Night', { id: item.id })} />
        </Panel>
      )}
      empty={<Empty list={empty} />}
    />
  );
}

export function ReportQueue() {
  return <CaseList query={queueApi.useQueueInfiniteQuery()} empty="noReports" />;
}

export function HiddenNights() {
  return <CaseList query={moderationApi.useHiddenNightsInfiniteQuery()} empty="noHidden" />;
}

function SuspensionRow({ suspension: { id, person, reason, createdAt } }: { suspension: Suspension }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [lift, { isLoading }] = moderationApi.useLiftSuspensionMutation();
  const title = person ? `${person.displayName} #${person.tag}` : t('moderation.reportAuthor');
  const age = ageText(t, Date.parse(createdAt), useNow());
  return (
    <CardRow title={title} detail={reason ? `“${reason}” · ${age}` : age}>
      <Button
        title={t('moderation.lift')}
        label={`${t('moderation.lift')}, ${title}`}
        look="outlined"
        disabled={isLoading}
        onPress={() => attempt(lift({ id }))}
      />
    </CardRow>
  );
}

export function Suspensions() {
  return (
    <PagedList
      query={moderationApi.useSuspensionsInfiniteQuery()}
      renderItem={(suspension) => <SuspensionRow suspension={suspension} />}
      empty={<Empty list="noSuspensions" />}
    />
  );
}

export function Decisions() {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedList
      query={moderationApi.useDecisionsInfiniteQuery()}
      renderItem={({ kind, subject, moderatorName, createdAt }) => (
        <CardRow
          title={`${t(`decisions.${kind}`)}: ${subject ?? t('moderation.reportAuthor')}`}
          detail={`${moderatorName ?? t('moderation.formerModerator')} · ${ageText(t, Date.parse(createdAt), now)}`}
        />
      )}
      empty={<Empty list="noDecisions" />}
    />
  );
}
