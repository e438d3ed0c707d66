import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/fields';
import { SwitchRow } from '@/components/ui/rows';
import { useNightField } from '@/hooks/use-night-field';
import { useNow } from '@/hooks/use-now';
import type { NightFormValues } from '@/utils/night-form-values';
import { dateOfWallClock, dayAndTime, dayText, wallClockAfter, wallClockOf } from '@/utils/night-text';
import { WallClockInput } from './wall-clock-input';

const DAY_MS = 24 * 60 * 60_000;
const SUGGESTED_LENGTH_MS = 5 * 60 * 60_000;

// A year that is half typed arrives as 0002 or 0020.
const isWhole = (value: string) => /^2\d{3}-/.test(value);
const lengthOf = (start: string, end: string) => dateOfWallClock(end).getTime() - dateOfWallClock(start).getTime();

/** The first time after the start at which the clock reads as it does at `end`. */
const sameClockAfter = (start: string, end: string) =>
  wallClockAfter(start, ((lengthOf(start, end) % DAY_MS) + DAY_MS) % DAY_MS || DAY_MS);

export function TimeFields({
  lastDate,
}: {
  /** The date that turning weekly off would make the last. */ lastDate?: string;
}) {
  const { t } = useTranslation();
  const start = useNightField('startAt');
  const end = useNightField('endAt');
  const weekly = useNightField('weekly');
  const tonight = `${wallClockOf(new Date(useNow())).slice(0, 10)}T23:00`;
  const { defaultValues: opened } = useFormState<NightFormValues>();
  const length = lengthOf(opened?.startAt ?? '', opened?.endAt ?? '');
  const endWasTyped = useRef(false);

  // Browsers order day and month by their own language.
  const spelledOut = (value: string) =>
    isWhole(value) ? t('editor.atVenue', { time: dayAndTime(t, value) }) : undefined;

  /** An end that was typed keeps its time of day. One that came with the night keeps its length. */
  function moveStart(value: string) {
    start.onChange(value);
    if (!isWhole(value) || !isWhole(end.value)) return;
    if (endWasTyped.current) end.onChange(sameClockAfter(value, end.value));
    else if (length > 0) end.onChange(wallClockAfter(value, length));
  }
  function moveEnd(value: string) {
    end.onChange(value);
    endWasTyped.current = true;
  }

  return (
    <>
      <Field label={t('editor.start')} hint={spelledOut(start.value) ?? t('editor.startHint')} error={start.error}>
        <WallClockInput
          label={t('editor.start')}
          value={start.value}
          suggestion={tonight}
          onChange={moveStart}
          disabled={start.disabled}
        />
      </Field>
      <Field label={t('editor.end')} hint={spelledOut(end.value) ?? t('editor.endHint')} error={end.error}>
        <WallClockInput
          label={t('editor.end')}
          value={end.value}
          suggestion={wallClockAfter(isWhole(start.value) ? start.value : tonight, SUGGESTED_LENGTH_MS)}
          onChange={moveEnd}
          disabled={end.disabled}
        />
        {end.value !== '' && (
          <Button title={t('editor.clearEnd')} look="outlined" disabled={end.disabled} onPress={() => moveEnd('')} />
        )}
      </Field>
      <SwitchRow
        title={t('editor.weekly')}
        detail={lastDate && !weekly.value ? t('editor.lastDate', { date: dayText(t, lastDate) }) : undefined}
        value={weekly.value}
        onChange={weekly.onChange}
        disabled={weekly.disabled}
      />
    </>
  );
}
