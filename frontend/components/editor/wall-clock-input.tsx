import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { dateOfWallClock, dayAndTime, wallClockOf } from '@/utils/night-text';

export interface WallClockInputProps {
  label: string;
  /** As `2027-01-14T23:30`, or empty. */
  value: string;
  /** Where the picker opens while there is no value. */
  suggestion: string;
  onChange: (value: string) => void;
  disabled: boolean;
}

/** The pickers run in UTC, which has no clock changes, so the phone's own zone cannot alter what is typed. */
export function WallClockInput({ label, value, suggestion, onChange, disabled }: WallClockInputProps) {
  const { t, i18n } = useTranslation();
  const shown = dateOfWallClock(value || suggestion);
  const choose = (_: unknown, date: Date) => onChange(wallClockOf(date));

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        timeZoneName="UTC"
        locale={i18n.language}
        value={shown}
        onValueChange={choose}
        disabled={disabled}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }

  function open() {
    if (Platform.OS === 'ios') return onChange(suggestion);
    DateTimePickerAndroid.open({
      mode: 'date',
      timeZoneName: 'UTC',
      value: shown,
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          timeZoneName: 'UTC',
          is24Hour: true,
          value: day,
          onValueChange: choose,
        }),
    });
  }
  const title = value ? dayAndTime(t, value) : t('editor.chooseTime');
  return (
    <Button
      title={title}
      label={`${label}, ${title}`}
      icon="calendar-outline"
      look="outlined"
      disabled={disabled}
      onPress={open}
    />
  );
}
