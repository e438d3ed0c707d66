import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation } from '@/components/ui/dialog';
import { useAttempt } from '@/hooks/use-attempt';
import { useGoingState } from '@/hooks/use-live-counts';
import { useNow } from '@/hooks/use-now';
import { useOffline } from '@/hooks/use-store';
import { useUntilAnswered } from '@/hooks/use-until-answered';
import type { NightView } from '@/services/api/nights';
import { organizingApi } from '@/services/api/organizing';
import { asRefusal } from '@/services/refusals';
import { dayText } from '@/utils/night-text';

interface RemovalProps {
  night: NightView;
  what: 'night' | 'date';
  onRemoved: () => void;
}

/** Deletes a night or cancels one of its dates, after saying how many people will be told. */
export function RemovalButton({ night, what, onRemoved }: RemovalProps) {
  const { t } = useTranslation();
  const offline = useOffline();
  const now = useNow();
  const attempt = useAttempt();
  const untilAnswered = useUntilAnswered();
  const [asking, setAsking] = useState(false);
  const [request, setRequest] = useState<{ isLoading: boolean; error?: unknown }>({ isLoading: false });
  const [readImpact, impact] = organizingApi.useImpactMutation();
  const [reread, reading] = organizingApi.useRereadNightMutation();
  const [deleteNight] = organizingApi.useDeleteNightMutation();
  const [cancelDate] = organizingApi.useCancelDateMutation();
  // Another edit may have moved the date since the editor opened.
  const present = reading.data ?? night;
  const { goingCount } = useGoingState(present);
  const { id, sequence } = night;

  async function ask() {
    setRequest({ isLoading: false });
    setAsking(await attempt(what === 'night' ? readImpact({ id }) : reread({ id, sequence })));
  }

  async function confirm() {
    setRequest({ isLoading: true });
    const { error } = await untilAnswered(() =>
      what === 'night' ? deleteNight({ id }) : cancelDate({ id, date: present.occurrenceDate! }),
    );
    // It is gone either way, if only the answer to an earlier attempt was lost.
    if (error && asRefusal(error).code !== 'not_found') return setRequest({ isLoading: false, error });
    setAsking(false);
    onRemoved();
  }

  function text() {
    if (request.isLoading && offline) return t('editor.awaitingAnswer');
    const count = what === 'night' ? (impact.data?.attendees ?? 0) : goingCount;
    if (count > 0) return t('editor.deleteWarning', { count });
    const isOver = night.status !== 'draft' && !night.hasOtherDates && Date.parse(night.endAt!) <= now;
    return t(isOver ? 'editor.deletePast' : 'editor.deleteEmpty');
  }

  const action = t(what === 'night' ? 'common.delete' : 'editor.cancelDate');
  return (
    <>
      <Button
        title={what === 'night' && night.hasOtherDates ? t('editor.deleteAllDates') : action}
        icon={what === 'night' ? 'trash-outline' : 'close-circle-outline'}
        look="dangerOutlined"
        busy={impact.isLoading || reading.isLoading}
        disabled={offline}
        onPress={ask}
      />
      {asking && (
        <Confirmation
          title={
            what === 'night'
              ? t('editor.deleteTitle')
              : t('editor.cancelDateTitle', { date: dayText(t, present.localStart!) })
          }
          text={text()}
          action={action}
          dismissal={t('editor.keep')}
          request={request}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
