import type { Pin } from '@nightlife/contract';
import type { ListedCard } from '@/services/api/today';
import { useMe } from './use-me';
import { useAppSelector } from './use-store';

/** The chosen chips, and the tests for the cards and pins that they keep. `going` is a list of its own. */
export function useFilters() {
  const { universityId } = useMe();
  const chosen = useAppSelector((state) => state.filters);
  const { friendsGoing, types } = chosen;
  const myUniversity = chosen.myUniversity && universityId !== null;
  const hasType = ({ type }: Pin) => types.length === 0 || types.includes(type);
  return {
    ...chosen,
    myUniversity,
    narrowed: friendsGoing || myUniversity || types.length > 0,
    hasType,
    passes: (card: ListedCard) =>
      (!friendsGoing || card.friendCount > 0) && (!myUniversity || card.myUniversity) && hasType(card),
  };
}
