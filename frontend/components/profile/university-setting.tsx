import type { NamedDate } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Confirmation, Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/rows';
import { useMe } from '@/hooks/use-me';
import { useUniversitySearch } from '@/hooks/use-university-search';
import { accountApi } from '@/services/api/account';
import { refusalText } from '@/services/refusals';
import { startText } from '@/utils/night-text';
import { UniversityField } from './university-field';

/** Changes the university in one step, and first names the marks that it would cost. */
function UniversityDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const me = useMe();
  const [text, setText] = useState('');
  const [costly, setCostly] = useState<{ universityId: string | null; lost: NamedDate[] }>();
  const [readLostMarks, reading] = accountApi.useLostMarksMutation();
  const [updateMe, saving] = accountApi.useUpdateMeMutation();
  const error = reading.error ?? saving.error;
  const busy = reading.isLoading || saving.isLoading;

  const save = async (universityId: string | null) =>
    void ((await updateMe({ body: { universityId } })).error || onClose());
  async function choose(universityId: string | null) {
    const { data: lost } = await readLostMarks({ universityId: universityId ?? undefined });
    if (lost?.length === 0) await save(universityId);
    else if (lost) setCostly({ universityId, lost });
  }

  if (costly) {
    const dates = costly.lost.map((date) => `${date.title} · ${startText(t, date)}`);
    return (
      <Confirmation
        title={t('profile.changeUniversity')}
        text={[t('profile.losesMarks', { count: dates.length }), ...dates].join('\n')}
        action={t('profile.changeAnyway')}
        request={saving}
        onConfirm={() => save(costly.universityId)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={t('profile.changeUniversity')} onClose={onClose}>
      <UniversityField
        label={t('profile.university')}
        chosenIds={[]}
        onChange={([id]) => choose(id!)}
        text={text}
        onChangeText={setText}
        error={error && refusalText(error)}
        disabled={busy}
      />
      {me.universityId && (
        <Button title={t('profile.noUniversity')} look="outlined" busy={busy} onPress={() => choose(null)} />
      )}
    </Dialog>
  );
}

export function UniversitySetting() {
  const { t } = useTranslation();
  const { universityId } = useMe();
  const [changing, setChanging] = useState(false);
  const name = useUniversitySearch().query.data?.find(({ id }) => id === universityId)?.name;
  return (
    <>
      <Row
        title={t('profile.university')}
        detail={universityId ? name : t('profile.noUniversity')}
        onPress={() => setChanging(true)}
      />
      {changing && <UniversityDialog onClose={() => setChanging(false)} />}
    </>
  );
}
