import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/fields';
import { SwitchRow } from '@/components/ui/rows';
import { useNightField } from '@/hooks/use-night-field';
import { useNow } from '@/hooks/use-now';
import { dateOfWallClock, dayAndTime, wallClockOf } from '@/utils/night-text';
import { WallClockInput } from './wall-clock-input';

const SUGGESTED_LENGTH_MS = 5 * 60 * 60_000;

// A year that is half typed arrives as 0002 or 0020.
const isWhole = (value: string) => /^2\d{3}-/.test(value);
const lengthOf = (start: string, end: string) => dateOfWallClock(end).getTime() - dateOfWallClock(start).getTime();
const after = (start: string, ms: number) => wallClockOf(new Date(dateOfWallClock(start).getTime() + ms));

export function TimeFields() {
  const { t } = useTranslation();
  const start = useNightField('startAt');
  const end = useNightField('endAt');
  const weekly = useNightField('weekly');
  const tonight = `${wallClockOf(new Date(useNow())).slice(0, 10)}T23:00`;
  // Kept aside, because a start that is being retyped is empty for a moment.
  const length = useRef(lengthOf(start.value, end.value));

  // Browsers order day and month by their own language.
  const spelledOut = (value: string) =>
    isWhole(value) ? t('editor.atVenue', { time: dayAndTime(t, value) }) : undefined;

  function moveStart(value: string) {
    start.onChange(value);
    if (isWhole(value) && end.value && length.current > 0) end.onChange(after(value, length.current));
  }
  function moveEnd(value: string) {
    end.onChange(value);
    length.current = lengthOf(start.value, value);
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
          suggestion={after(isWhole(start.value) ? start.value : tonight, SUGGESTED_LENGTH_MS)}
          onChange={moveEnd}
          disabled={end.disabled}
        />
        {end.value !== '' && (
          <Button title={t('editor.clearEnd')} look="outlined" disabled={end.disabled} onPress={() => moveEnd('')} />
        )}
      </Field>
      <SwitchRow
        title={t('editor.weekly')}
        value={weekly.value}
        onChange={weekly.onChange}
        disabled={weekly.disabled}
      />
    </>
  );
}
