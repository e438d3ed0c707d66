import { nightChanges, type NightChanges, type NightType } from '@nightlife/contract';
import { foldText } from '@nightlife/contract/search-text';
import { isEqual } from 'es-toolkit/predicate';
import type { NightView } from '@/services/api/nights';
import { wallClockAfter } from './night-text';

export interface VenuePlace {
  lat: number;
  lng: number;
  /** The address that the point was chosen or confirmed for. */
  address: string;
}

export interface NightFormValues {
  posterUrl: string | null;
  title: string;
  type: NightType | null;
  description: string;
  /** The venue's wall clock, as `2027-01-14T23:30`, or empty. */
  startAt: string;
  endAt: string;
  weekly: boolean;
  venueName: string;
  address: string;
  place: VenuePlace | null;
  lineup: { id?: string; name: string }[];
  /** Null while the night is open to all. */
  universityIds: string[] | null;
  /** What is typed in a search box and not yet chosen. */
  nextAct: string;
  nextUniversity: string;
}

const DAY_MS = 24 * 60 * 60_000;

export function valuesOf(night?: NightView): NightFormValues {
  const address = night?.address ?? '';
  return {
    posterUrl: night?.posterUrl ?? null,
    title: night?.title ?? '',
    type: night?.type ?? null,
    description: night?.description ?? '',
    startAt: night?.localStart ?? '',
    endAt: (night?.hasEnd && night.localEnd) || '',
    weekly: night?.weekly ?? false,
    venueName: night?.venueName ?? '',
    address,
    place: night?.cityId ? { lat: night.lat!, lng: night.lng!, address } : null,
    lineup: night?.lineup.map(({ id, name }) => ({ id, name })) ?? [],
    universityIds: night?.universityIds?.length ? night.universityIds : null,
    nextAct: '',
    nextUniversity: '',
  };
}

/** The same night, a day later. */
export function copyOf(night: NightView): NightFormValues {
  const { startAt, endAt, ...rest } = valuesOf(night);
  return {
    ...rest,
    startAt: startAt && wallClockAfter(startAt, DAY_MS),
    endAt: endAt && wallClockAfter(endAt, DAY_MS),
  };
}

export const isPinConfirmed = ({ place, address }: Pick<NightFormValues, 'place' | 'address'>) =>
  !place || foldText(place.address) === foldText(address);

export function bodyOf(values: NightFormValues) {
  const { posterUrl, title, type, description, weekly, address, place } = values;
  return {
    posterUrl,
    title,
    type,
    description,
    weekly,
    address,
    venueName: values.venueName.trim() || null,
    startAt: values.startAt || null,
    endAt: values.endAt || null,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    universityIds: values.universityIds ?? [],
    lineup: values.lineup.map(({ id, name }) => (id ? { artistId: id } : { name })),
  };
}

// The server takes each of these as a whole.
const SENT_TOGETHER = [
  ['startAt', 'endAt'],
  ['venueName', 'address', 'lat', 'lng'],
];

/** As the server would store it. A new artist is the same before and after it gets an id. */
function comparable(values: NightFormValues): Record<string, unknown> {
  const body = bodyOf(values);
  return { ...(nightChanges.safeParse(body).data ?? body), lineup: values.lineup.map(({ name }) => foldText(name)) };
}

/** Only what differs from the night that the form was filled from. */
export function changesTo(night: NightView, values: NightFormValues): NightChanges {
  const [mine, theirs] = [comparable(values), comparable(valuesOf(night))];
  const differs = (field: string) => !isEqual(mine[field], theirs[field]);
  const isSent = (field: string) => (SENT_TOGETHER.find((group) => group.includes(field)) ?? [field]).some(differs);
  return Object.fromEntries(Object.entries(bodyOf(values)).filter(([field]) => isSent(field)));
}

/** What was typed since the form was filled from `night`. */
export function typedSince(night: NightView, values: NightFormValues): Partial<NightFormValues> {
  const shown = valuesOf(night);
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isEqual(value, shown[field as keyof NightFormValues])),
  );
}
