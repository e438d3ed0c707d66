import type { NightChanges } from '@nightlife/contract';
import { useState } from 'react';
import type { NightView } from '@/services/api/nights';
import { organizingApi } from '@/services/api/organizing';
import { scopesFor, seriesStartOf, type Scope } from '@/utils/edit-scope';
import { randomUUID } from '@/utils/random-uuid';
import { useQuestion } from './use-question';
import { useUntilAnswered } from './use-until-answered';

export interface SaveOutcome {
  data?: NightView;
  error?: unknown;
}

/** Sends a night to the server, after asking which dates an edit is for and whether it may cost people their marks. */
export function useSaveNight() {
  const untilAnswered = useUntilAnswered();
  const [requestKey] = useState(randomUUID);
  const [createNight] = organizingApi.useCreateNightMutation();
  const [updateNight] = organizingApi.useUpdateNightMutation();
  const [updateDate] = organizingApi.useUpdateDateMutation();
  const [readImpact] = organizingApi.useImpactMutation();
  const [scopeQuestion, askScope] = useQuestion<ReturnType<typeof scopesFor>, Scope>();
  const [lossQuestion, askAboutLoss] = useQuestion<number, true>();

  const create = (body: NightChanges & { title: string }) =>
    untilAnswered(() => createNight({ body: { ...body, requestKey } }));

  /** Resolves to nothing if the organizer backed out. */
  async function update(night: NightView, changes: NightChanges): Promise<SaveOutcome | undefined> {
    const { id, version } = night;
    if (night.status === 'draft') return untilAnswered(() => updateNight({ id, body: { ...changes, version } }));

    const scopes = scopesFor(night, changes);
    const scope = scopes.mustAsk ? await askScope(scopes) : 'series';
    if (!scope) return undefined;
    if (scope === 'date')
      return untilAnswered(() => updateDate({ id, date: night.occurrenceDate!, body: { ...changes, version } }));

    const from = seriesStartOf(night).occurrenceDate;
    const universityIds = changes.universityIds?.length ? changes.universityIds : undefined;
    const lastDate = changes.weekly === false ? from : undefined;
    if (universityIds || lastDate) {
      const { data, error } = await readImpact({ id, universityIds, lastDate });
      if (!data) return { error };
      if (data.losing > 0 && !(await askAboutLoss(data.losing))) return undefined;
    }
    // A night with no date left to begin is edited as it stands.
    const fromDate = night.begun && !scopes.startsLater ? undefined : from;
    return untilAnswered(() => updateNight({ id, body: { ...changes, version, fromDate } }));
  }

  return { create, update, scopeQuestion, lossQuestion };
}
