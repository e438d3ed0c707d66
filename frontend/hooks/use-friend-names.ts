import { shallowEqual } from 'react-redux';
import { friendsApi } from '@/services/api/friends';
import { useAppSelector } from './use-store';

const selectFriends = friendsApi.endpoints.friends.select();

/** Cards carry only ids, so a name can come from nowhere but the viewer's own friends. */
export const useFriendNames = (friendIds: string[]) =>
  useAppSelector((state) => {
    const friends = friendIds.length > 0 ? selectFriends(state).data?.friends : undefined;
    return friends?.filter(({ id }) => friendIds.includes(id)).map(({ displayName }) => displayName) ?? [];
  }, shallowEqual);
