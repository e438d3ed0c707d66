import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/components/ui/chips';
import { nightsApi, type NightView } from '@/services/api/nights';
import { dayText } from '@/utils/night-text';

/** Which date of a weekly night the editor shows. */
export function DateChoice({ night: { id, occurrenceDate } }: { night: NightView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listed = nightsApi
    .useDatesInfiniteQuery({ id })
    .currentData?.pages[0]?.items.map((date) => date.occurrenceDate);
  return (
    <ChipChoice
      options={Object.fromEntries((listed ?? [occurrenceDate!]).map((date) => [date, dayText(t, date)]))}
      value={occurrenceDate!}
      onChange={(date) => date !== occurrenceDate && navigation.dispatch(StackActions.replace('Editor', { id, date }))}
    />
  );
}
