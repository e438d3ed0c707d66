import type { DateField, NightChanges } from '@nightlife/contract';
import type { NightView } from '@/services/api/nights';

export type Scope = 'date' | 'series';

/** The date that an edit of the series starts from: the one shown, unless that has begun. */
export const seriesStartOf = (night: NightView) =>
  night.begun ? night.editable! : { occurrenceDate: night.occurrenceDate!, localStart: night.localStart! };

const SENT_AS: Record<DateField, keyof NightChanges> = {
  title: 'title',
  type: 'type',
  description: 'description',
  posterId: 'posterUrl',
  lineup: 'lineup',
  venue: 'venueName',
  times: 'startAt',
};

/** What stands in the way of saving changes for one date or for the series, and whether there is a choice at all. */
export function scopesFor(night: NightView, changes: NightChanges) {
  const startsLater = seriesStartOf(night).occurrenceDate !== night.occurrenceDate;
  const isChanged = (field: DateField) => SENT_AS[field] in changes;
  return {
    mustAsk: night.status !== 'draft' && night.hasOtherDates && (Object.keys(SENT_AS) as DateField[]).some(isChanged),
    startsLater,
    touchesAllDates: 'universityIds' in changes || 'weekly' in changes,
    /** Times that were typed for a date that has begun say nothing of the next one. */
    timesOfBegunDate: startsLater && isChanged('times'),
    keptByThisDate: startsLater ? [] : (night.ownFields ?? []).filter(isChanged),
  };
}
