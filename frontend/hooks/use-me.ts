import { catalogApi } from '@/services/api/catalog';
import { selectMe } from '@/services/profile';
import { useAppSelector } from './use-store';

/** The signed-in person. Only screens past the entrance may ask. */
export const useMe = () => useAppSelector(selectMe)!;

const selectCities = catalogApi.endpoints.cities.select();

export const useCities = () => useAppSelector((state) => selectCities(state).data);

export const useCity = (cityId: string | null | undefined) =>
  useAppSelector((state) => (cityId ? selectCities(state).data?.find(({ id }) => id === cityId) : undefined));
