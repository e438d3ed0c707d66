import type { ModerationCase, SuspensionTarget } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Thumbnail } from '@/components/nights/poster';
import { Button, IconButton } from '@/components/ui/button';
import { Badge } from '@/components/ui/chips';
import { Confirmation } from '@/components/ui/dialog';
import { FieldError } from '@/components/ui/fields';
import { Tappable } from '@/components/ui/tappable';
import { Words } from '@/components/ui/text';
import { useAttempt } from '@/hooks/use-attempt';
import { moderationApi, type Verdict } from '@/services/api/moderation';
import { refusalText } from '@/services/refusals';
import { layout } from '@/styles/theme';
import { startText } from '@/utils/night-text';

function Subject({ item: { night, person }, onOpen }: { item: ModerationCase; onOpen?: () => void }) {
  const { t } = useTranslation();
  const name = `${person.displayName} #${person.tag}`;
  if (!night) return <Words size="heading">{name}</Words>;

  const { title, localStart, timeZone, venueName, hiddenBy } = night;
  const lines = [`${startText(t, { localStart: localStart!, timeZone })} · ${venueName}`, t('moderation.by', { name })];
  const causes = hiddenBy.map((cause) => t(`hiddenBy.${cause}`));
  const content = (
    <>
      <Thumbnail path={night.thumbnailUrl} />
      <View style={[layout.fill, { gap: 3 }]}>
        <Words size="heading">{title}</Words>
        {lines.map((line) => (
          <Words key={line} size="detail" tone="hint">
            {line}
          </Words>
        ))}
        <View style={layout.wrap}>
          {causes.map((cause) => (
            <Badge key={cause} text={cause} fill="banner" />
          ))}
        </View>
      </View>
    </>
  );
  return onOpen ? (
    <Tappable label={[title, ...lines, ...causes].join(', ')} onPress={onOpen} style={layout.row}>
      {content}
    </Tappable>
  ) : (
    <View style={layout.row}>{content}</View>
  );
}

function SuspendConfirmation({
  target,
  title,
  onClose,
  onDone,
}: {
  target: SuspensionTarget;
  title: string;
  onClose: () => void;
  onDone?: () => void;
}) {
  const { t } = useTranslation();
  const [suspend, request] = moderationApi.useSuspendMutation();
  async function confirm() {
    if ((await suspend({ body: target })).error) return;
    onClose();
    onDone?.();
  }
  return (
    <Confirmation
      title={title}
      text={t('moderation.suspendWarning')}
      action={t('moderation.suspend')}
      request={request}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

interface CaseCardProps {
  item: ModerationCase;
  onOpen?: () => void;
  /** Given by a dialog that shows the case, which then shows a refusal too, since it covers the toasts. */
  onDecided?: () => void;
}

/** A night or a person, every open report of it, and what a moderator can decide. */
export function CaseCard({ item, onOpen, onDecided }: CaseCardProps) {
  const { id, night, person, reports } = item;
  const { t } = useTranslation();
  const attempt = useAttempt();
  const [suspending, setSuspending] = useState<{ target: SuspensionTarget; title: string }>();
  const [decide, { isLoading, error }] = moderationApi.useDecideMutation();
  const hidden = night?.status === 'hidden';
  const suspended = night?.hiddenBy.includes('suspension');
  const reported = reports.length > 0;

  async function send(decision: Verdict) {
    const request = decide({ id, decision, reportIds: reports.map((report) => report.id) });
    if (!onDecided) await attempt(request);
    else if (!(await request).error) onDecided();
  }
  const verdict = (name: 'restore' | 'dismiss' | 'keepHidden' | 'hide', decision: Verdict) => (
    <Button
      title={t(`moderation.${name}`)}
      look={decision === 'nights/:id/hide' ? 'danger' : 'outlined'}
      disabled={isLoading}
      onPress={() => send(decision)}
      style={layout.fill}
    />
  );

  return (
    <>
      <Subject item={item} onOpen={onOpen} />
      {reports.map(({ id: reportId, reason }) => (
        <View key={reportId} style={layout.row}>
          <Words style={layout.fill}>{reason ? `“${reason}”` : t('moderation.reasonErased')}</Words>
          {reason !== '' && (
            <IconButton
              icon="ellipsis-horizontal"
              tone="hint"
              label={`${t('moderation.suspendAuthor')}: ${reason}`}
              onPress={() => setSuspending({ target: { reportId }, title: t('moderation.suspendAuthor') })}
            />
          )}
        </View>
      ))}
      <FieldError error={onDecided && error ? refusalText(error) : undefined} />
      {!suspended && (
        <>
          <View style={layout.row}>
            {(hidden || reported) &&
              verdict(hidden ? 'restore' : 'dismiss', night ? 'nights/:id/restore' : 'users/:id/dismiss')}
            {night && (!hidden || reported) && verdict(hidden ? 'keepHidden' : 'hide', 'nights/:id/hide')}
          </View>
          <Button
            title={t(night ? 'moderation.suspendOrganizer' : 'moderation.suspend')}
            look="dangerOutlined"
            onPress={() =>
              setSuspending({
                target: { userId: person.id },
                title: t('moderation.suspendNamed', { name: person.displayName }),
              })
            }
          />
        </>
      )}
      {suspending && (
        <SuspendConfirmation
          {...suspending}
          onClose={() => setSuspending(undefined)}
          onDone={suspending.target.userId ? onDecided : undefined}
        />
      )}
    </>
  );
}
