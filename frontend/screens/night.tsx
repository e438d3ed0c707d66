import { useTranslation } from 'react-i18next';
import { FollowButton } from '@/components/artists/follow-button';
import { DatesPanel } from '@/components/nights/dates-panel';
import { GoingBar } from '@/components/nights/going-bar';
import { MissingNight } from '@/components/nights/missing-night';
import { CrowdPanel, NightHeadline, VenuePanel } from '@/components/nights/night-panels';
import { ReportButton } from '@/components/nights/report-button';
import { Button, IconButton } from '@/components/ui/button';
import { Panel, Row } from '@/components/ui/rows';
import { Page, Screen } from '@/components/ui/screen';
import { Banner, Pending } from '@/components/ui/states';
import { useMe } from '@/hooks/use-me';
import { useNight } from '@/hooks/use-night';
import { useNow } from '@/hooks/use-now';
import { useAppDispatch, useOffline } from '@/hooks/use-store';
import { deferred } from '@/navigation/deferred';
import type { ScreenProps } from '@/navigation/routes';
import { shareNight } from '@/services/share';

const ModerateButton = deferred('screens', 'ModerateButton', { inline: true });

export function NightScreen({ route: { params }, navigation }: ScreenProps<'Night'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useMe();
  const now = useNow();
  const offline = useOffline();
  const { query, night, missing, whole, counted, loadedAt } = useNight(params.id, params.date);
  const showDate = (date: string) => navigation.setParams({ date });
  if (!night)
    return (
      <Screen title={t('night.title')}>
        {missing ? <MissingNight {...params} onOpen={showDate} /> : <Pending query={query} />}
      </Screen>
    );

  const ended = Date.parse(night.endAt!) <= now;
  const published = night.status === 'published';
  const { own } = night;
  return (
    <Screen
      title={t('night.title')}
      loadedAt={loadedAt}
      headerEnd={
        published && (
          <IconButton
            icon="share-social-outline"
            tone="onChrome"
            label={t('share.share')}
            onPress={() => dispatch(shareNight(night))}
          />
        )
      }
      footer={published && <GoingBar night={night} />}
    >
      <Page key={night.sequence}>
        {!published && <Banner text={t(night.status === 'hidden' ? 'status.hiddenWhy' : 'status.draft')} />}
        <NightHeadline night={night} />
        {counted && <CrowdPanel night={night} whole={whole} />}
        <VenuePanel night={night} />
        {night.lineup.length > 0 && (
          <Panel title={t('night.lineup')}>
            {night.lineup.map((artist) => (
              <Row
                key={artist.id}
                icon="musical-notes"
                title={artist.name}
                onPress={() => navigation.navigate('Artist', { id: artist.id })}
              >
                <FollowButton artist={artist} />
              </Row>
            ))}
          </Panel>
        )}
        {night.hasOtherDates && <DatesPanel night={night} onOpen={showDate} />}
        {!whole && !offline && <Pending query={query} />}
        {own && (
          <Button
            title={t('night.edit')}
            icon="create-outline"
            look="outlined"
            disabled={offline}
            onPress={() =>
              navigation.navigate('Editor', {
                id: night.id,
                date: ended ? undefined : (night.occurrenceDate ?? undefined),
              })
            }
          />
        )}
        {whole && role === 'moderator' && night.status !== 'draft' && (
          <ModerateButton nightId={night.id} hidden={!published} />
        )}
        {whole && published && !own && <ReportButton nightId={night.id} />}
      </Page>
    </Screen>
  );
}
