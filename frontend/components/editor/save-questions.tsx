import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation, Dialog } from '@/components/ui/dialog';
import { Words } from '@/components/ui/text';
import type { useSaveNight } from '@/hooks/use-save-night';
import type { NightView } from '@/services/api/nights';
import { seriesStartOf } from '@/utils/edit-scope';
import { dayText } from '@/utils/night-text';

type Questions = Pick<ReturnType<typeof useSaveNight>, 'scopeQuestion' | 'lossQuestion'>;

function Note({ text }: { text: string }) {
  return (
    <Words size="detail" tone="hint">
      {text}
    </Words>
  );
}

export function SaveQuestions({ night, scopeQuestion, lossQuestion }: Questions & { night: NightView }) {
  const { t } = useTranslation();
  if (lossQuestion) {
    return (
      <Confirmation
        title={t('editor.lossTitle')}
        text={t('editor.loss', { count: lossQuestion.details })}
        action={t('editor.saveAnyway')}
        onConfirm={() => lossQuestion.answer(true)}
        onClose={() => lossQuestion.answer()}
      />
    );
  }
  if (!scopeQuestion) return null;

  const { details, answer } = scopeQuestion;
  const from = dayText(t, seriesStartOf(night).localStart);
  const kept = details.keptByThisDate.map((field) => t(`editor.fields.${field}`)).join(', ');
  return (
    <Dialog title={t('editor.scopeTitle')} onClose={() => answer()}>
      <Button title={t('editor.thisDate')} disabled={details.touchesAllDates} onPress={() => answer('date')} />
      <Note
        text={
          details.touchesAllDates
            ? t('editor.touchesAllDates')
            : t('editor.onlyOn', { date: dayText(t, night.localStart!) })
        }
      />
      <Button
        title={t(details.startsLater ? 'editor.fromNextDate' : 'editor.fromThisDate')}
        look="outlined"
        disabled={details.timesOfBegunDate}
        onPress={() => answer('series')}
      />
      <Note text={t(details.timesOfBegunDate ? 'editor.timesOfBegunDate' : 'editor.onAndAfter', { date: from })} />
      {kept !== '' && <Note text={t('editor.keptByThisDate', { fields: kept })} />}
    </Dialog>
  );
}
