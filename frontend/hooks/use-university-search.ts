import { catalogApi } from '@/services/api/catalog';
import { findUniversities } from '@/utils/find-universities';
import { useCities } from './use-me';

export function useUniversitySearch() {
  const query = catalogApi.useUniversitiesQuery(undefined, { refetchOnMountOrArgChange: false });
  const cities = useCities();
  return { query, find: (text: string) => findUniversities(query.data ?? [], cities ?? [], text) };
}
