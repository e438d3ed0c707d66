import type { CityInput } from '@nightlife/contract';
import { foldText, searchLine } from '@nightlife/contract/search-text';
import { requirePortugal } from '@/features/geo/venue-city';

/** Two catalog rows are the same when their names fold to the same text. */
export const withSearchName = <Row extends { name?: string }>(row: Row) =>
  ({ ...row, searchName: row.name && foldText(row.name) }) as Row & { searchName: Row['name'] };

export const cityRow = ({ name, lat, lng }: CityInput) =>
  withSearchName({ name, lat, lng, ...requirePortugal({ lat, lng }) });

export const artistRow = (name: string) => withSearchName({ name, searchLine: searchLine(name) });
