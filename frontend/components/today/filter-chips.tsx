import type { NightType } from '@nightlife/contract';
import { NIGHT_TYPES } from '@nightlife/contract/vocabulary';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chips';
import { useMe } from '@/hooks/use-me';
import type { TodayFilters } from '@/hooks/use-today';

export function FilterChips({
  filters,
  onChange,
}: {
  filters: TodayFilters;
  onChange: (filters: TodayFilters) => void;
}) {
  const { t } = useTranslation();
  const { universityId } = useMe();
  const { types, myUniversity } = filters;
  const toggle = (type: NightType) =>
    onChange({ ...filters, types: NIGHT_TYPES.filter((one) => types.includes(one) !== (one === type)) });
  return (
    <ChipRow>
      {universityId && (
        <Chip
          title={t('today.myUniversity')}
          icon="school-outline"
          active={myUniversity}
          onPress={() => onChange({ ...filters, myUniversity: !myUniversity })}
        />
      )}
      {NIGHT_TYPES.map((type) => (
        <Chip key={type} title={t(`types.${type}`)} active={types.includes(type)} onPress={() => toggle(type)} />
      ))}
    </ChipRow>
  );
}
