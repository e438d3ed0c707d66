import {
  faultsOf,
  missingToPublish,
  newNight,
  type FieldFault,
  type NightDetail,
  type NightType,
} from '@nightlife/contract';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { organizingApi } from '@/services/api/organizing';
import { asRefusal, refusalText } from '@/services/refusals';
import { toastShown } from '@/store/notices';
import { randomUUID } from '@/utils/random-uuid';
import { useAppDispatch } from './use-store';

export interface VenuePlace {
  lat: number;
  lng: number;
  cityId: string;
}

export interface NightFormValues {
  posterUrl: string | null;
  title: string;
  type: NightType | null;
  /** The venue's wall clock, as `2027-01-14T23:30`, or empty. */
  startAt: string;
  endAt: string;
  weekly: boolean;
  venueName: string;
  address: string;
  place: VenuePlace | null;
  lineup: { id?: string; name: string }[];
  /** A name that is typed but not yet added. Saving adds it, so that it is not lost. */
  nextAct: string;
  /** Null while the night is open to all. */
  universityIds: string[] | null;
}

function valuesOf(night?: NightDetail): NightFormValues {
  return {
    posterUrl: night?.posterUrl ?? null,
    title: night?.title ?? '',
    type: night?.type ?? null,
    startAt: night?.editable?.localStart ?? '',
    endAt: (night?.hasEnd && night.editable?.localEnd) || '',
    weekly: night?.weekly ?? false,
    venueName: night?.venueName ?? '',
    address: night?.address ?? '',
    place: night?.cityId ? { lat: night.lat!, lng: night.lng!, cityId: night.cityId } : null,
    lineup: night?.lineup.map(({ id, name }) => ({ id, name })) ?? [],
    nextAct: '',
    universityIds: night?.universityIds?.length ? night.universityIds : null,
  };
}

function bodyOf({ place, lineup, nextAct, universityIds, startAt, endAt, venueName, ...plain }: NightFormValues) {
  return {
    ...plain,
    venueName: venueName.trim() || null,
    startAt: startAt || null,
    endAt: endAt || null,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    universityIds: universityIds ?? [],
    lineup: [...lineup, { name: nextAct }]
      .filter(({ name }) => name.trim())
      .map(({ id, name }) => (id ? { artistId: id } : { name })),
  };
}

/** The editor's form. It is checked with the server's own schema, and the server's faults land beside their fields. */
export function useNightForm(night: NightDetail | undefined) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm<NightFormValues>({ defaultValues: valuesOf(night) });
  const [saveNight, { isLoading, isSuccess }] = organizingApi.useSaveNightMutation();
  const [requestKey] = useState(randomUUID);
  const sending = useRef(false);

  function showFaults(faults: Record<string, string>, textOf = (fault: string) => t(`faults.${fault as FieldFault}`)) {
    for (const [field, fault] of Object.entries(faults)) {
      if (field === 'lat' || field === 'lng')
        form.setError('place', { message: fault === 'required' ? t('editor.addressMissing') : textOf(fault) });
      else form.setError(field as keyof NightFormValues, { message: textOf(fault) });
    }
    dispatch(toastShown(t('editor.checkFields')));
  }

  async function save(status?: 'draft' | 'published') {
    if (sending.current) return;
    form.clearErrors();
    const values = form.getValues();
    const body = { ...bodyOf(values), status, requestKey };
    const parsed = newNight.safeParse(body, { reportInput: true });
    const faults = {
      ...(status !== 'draft' && missingToPublish(body)),
      ...(values.universityIds?.length === 0 && { universityIds: 'required' }),
      ...(parsed.error && faultsOf(parsed.error.issues)),
    };
    if (!parsed.data || Object.keys(faults).length > 0) return showFaults(faults);

    sending.current = true;
    const { error } = await saveNight({ id: night?.id, body: parsed.data });
    sending.current = false;
    if (!error) return void dispatch(toastShown(t(status === 'published' ? 'editor.published' : 'common.saved')));
    const { code, fields } = asRefusal(error);
    if (fields) showFaults(fields, code === 'invalid' ? undefined : () => refusalText(error));
    else dispatch(toastShown(refusalText(error)));
  }

  return { form, save, saving: isLoading, saved: isSuccess };
}
