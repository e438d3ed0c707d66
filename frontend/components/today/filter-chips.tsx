import type { NightType } from '@nightlife/contract';
import { NIGHT_TYPES } from '@nightlife/contract/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { useMe } from '@/hooks/use-me';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged, type Filters } from '@/store/filters';

/** `children` are further chips, which come first. */
export function FilterChips({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { universityId } = useMe();
  const filters = useAppSelector((state) => state.filters);
  const { types } = filters;
  const toggle = (type: NightType) =>
    dispatch(filtersChanged({ types: NIGHT_TYPES.filter((one) => types.includes(one) !== (one === type)) }));
  const flag = (name: Exclude<keyof Filters, 'types'>, icon: IconName) => (
    <Chip
      title={t(`today.${name}`)}
      icon={icon}
      active={filters[name]}
      onPress={() => dispatch(filtersChanged({ [name]: !filters[name] }))}
    />
  );
  return (
    <ChipRow>
      {children}
      {flag('going', 'checkmark-circle')}
      {flag('friendsGoing', 'people')}
      {universityId && flag('myUniversity', 'school-outline')}
      {NIGHT_TYPES.map((type) => (
        <Chip key={type} title={t(`types.${type}`)} active={types.includes(type)} onPress={() => toggle(type)} />
      ))}
    </ChipRow>
  );
}
