import type { NightType } from '@nightlife/contract';
import { NIGHT_TYPES } from '@nightlife/contract/vocabulary';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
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
  const { types } = filters;
  const toggle = (type: NightType) =>
    onChange({ ...filters, types: NIGHT_TYPES.filter((one) => types.includes(one) !== (one === type)) });
  const flag = (name: Exclude<keyof TodayFilters, 'types'>, icon: IconName) => (
    <Chip
      title={t(`today.${name}`)}
      icon={icon}
      active={filters[name]}
      onPress={() => onChange({ ...filters, [name]: !filters[name] })}
    />
  );
  return (
    <ChipRow>
      {flag('going', 'checkmark-circle')}
      {flag('friendsGoing', 'people')}
      {universityId && flag('myUniversity', 'school-outline')}
      {NIGHT_TYPES.map((type) => (
        <Chip key={type} title={t(`types.${type}`)} active={types.includes(type)} onPress={() => toggle(type)} />
      ))}
    </ChipRow>
  );
}
