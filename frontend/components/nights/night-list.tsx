import type { ReactElement } from 'react';
import { PagedList, type PagedQuery } from '@/components/ui/paged-list';
import { useWatchedNights } from '@/hooks/use-live-counts';
import type { ListedCard } from '@/services/api/today';
import { NightCard } from './night-card';

interface NightListProps {
  query: PagedQuery<ListedCard>;
  header?: ReactElement;
  empty: ReactElement;
}

/** Cards from anywhere in the country, with live counts. */
export function NightList(props: NightListProps) {
  useWatchedNights(props.query.currentData?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? []);
  return <PagedList {...props} renderItem={(card) => <NightCard card={card} nameCity />} />;
}
