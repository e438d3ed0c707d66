import { faultsOf, missingToPublish, newNight, type FieldFault, type FieldFaults } from '@nightlife/contract';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NightView } from '@/services/api/nights';
import { organizingApi } from '@/services/api/organizing';
import { asRefusal, refusalText } from '@/services/refusals';
import { toastShown } from '@/store/notices';
import {
  bodyOf,
  changesTo,
  isPinConfirmed,
  typedSince,
  valuesOf,
  type NightFormValues,
} from '@/utils/night-form-values';
import { useSaveNight, type SaveOutcome } from './use-save-night';
import { useAppDispatch } from './use-store';

type Status = 'draft' | 'published';
export type FieldName = keyof NightFormValues;
type Messages = Partial<Record<FieldName, string>>;

/** The editor's form. It is checked with the server's own schema, and the server's faults land beside their fields. */
export function useNightForm(
  opened: NightView | undefined,
  defaultValues: NightFormValues,
  onFaults: (fields: FieldName[]) => void,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<NightFormValues>({ defaultValues });
  const { create, update, ...questions } = useSaveNight();
  const [rereadNight] = organizingApi.useRereadNightMutation();
  const [night, setNight] = useState(opened);
  const [progress, setProgress] = useState<'editing' | 'saving' | 'unanswered' | 'saved'>('editing');
  const [justPublished, setJustPublished] = useState<NightView>();
  const [notice, setNotice] = useState<string>();
  const busy = useRef(false);

  function messagesOf(faults: FieldFaults, textOf = (fault: FieldFault): string => t(`faults.${fault}`)): Messages {
    return Object.fromEntries(
      Object.entries(faults).map(([field, fault]) =>
        field === 'lat' || field === 'lng'
          ? ['place', fault === 'required' ? t('editor.addressMissing') : textOf(fault)]
          : [field, textOf(fault)],
      ),
    );
  }

  function show(messages: Messages) {
    const fields = Object.keys(messages) as FieldName[];
    for (const field of fields) form.setError(field, { message: messages[field] });
    onFaults(fields);
    dispatch(toastShown(t('editor.checkFields')));
  }

  function check(values: NightFormValues, status?: Status): Messages {
    const body = bodyOf(values);
    const issues = newNight.safeParse(body, { reportInput: true }).error?.issues ?? [];
    return {
      ...messagesOf({ ...(status !== 'draft' && missingToPublish(body)), ...faultsOf(issues) }),
      ...(status !== 'draft' && values.universityIds?.length === 0 && { universityIds: t('faults.required') }),
      ...(values.universityIds && values.nextUniversity.trim() && { universityIds: t('editor.universityUnchosen') }),
      ...(values.nextAct.trim() && { nextAct: t('editor.actUnchosen', { name: values.nextAct.trim() }) }),
      ...(!isPinConfirmed(values) && { place: t('editor.pinUnconfirmed') }),
    };
  }

  /** Fills the form from the night as it now is, under what was typed. Returns whether that leaves nothing to save. */
  function catchUp(shown: NightView, fresh: NightView, status?: Status): boolean {
    const values = { ...valuesOf(fresh), ...typedSince(shown, form.getValues()) };
    setNight(fresh);
    form.reset(valuesOf(fresh));
    form.reset(values, { keepDefaultValues: true });
    return Object.keys(changesTo(fresh, values)).length === 0 && (status ?? fresh.status) === fresh.status;
  }

  /** Resolves to the night if it is saved after all, as it is when only the answer to an earlier attempt was lost. */
  async function recover(error: unknown, status?: Status): Promise<NightView | undefined> {
    const { code, fields } = asRefusal(error);
    if (night && (code === 'night_edited' || code === 'night_started')) {
      const { data: fresh } = await rereadNight({ id: night.id, sequence: night.sequence });
      if (fresh && catchUp(night, fresh, status)) return fresh;
      setNotice(fresh ? t(`editor.${code}`) : t('problems.wrong_state'));
    } else if (fields) show(messagesOf(fields, code === 'invalid' ? undefined : () => refusalText(error)));
    else setNotice(code === 'offline' ? t('editor.unanswered') : refusalText(error));
    return undefined;
  }

  async function send(values: NightFormValues, status?: Status): Promise<typeof progress> {
    const changes = night && changesTo(night, values);
    const unchanged = changes && Object.keys(changes).length === 0 && status !== 'published';
    const outcome: SaveOutcome | undefined = unchanged
      ? {}
      : await (changes ? update(night, { ...changes, status }) : create({ ...bodyOf(values), status }));
    if (!outcome) return 'editing';
    const saved = outcome.error ? await recover(outcome.error, status) : (outcome.data ?? night);
    if (!saved) return asRefusal(outcome.error).code === 'offline' ? 'unanswered' : 'editing';
    if (status === 'published') setJustPublished(saved);
    else dispatch(toastShown(t('common.saved')));
    return 'saved';
  }

  async function save(status?: Status) {
    if (busy.current) return;
    form.clearErrors();
    setNotice(undefined);
    const values = form.getValues();
    const messages = check(values, status);
    if (Object.keys(messages).length > 0) return show(messages);

    busy.current = true;
    setProgress('saving');
    const reached = await send(values, status);
    busy.current = false;
    setProgress(reached);
  }

  return { form, night, save, progress, justPublished, notice, ...questions };
}
