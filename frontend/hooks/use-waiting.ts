import { accountApi } from '@/services/api/account';
import { friendsApi } from '@/services/api/friends';
import { queueApi } from '@/services/api/queue';

/** What awaits the person in Profile. A request is counted once, and not again for its alert. */
export function useWaiting() {
  const requests = friendsApi.endpoints.friends.useQueryState().data?.incoming.length ?? 0;
  const alerts = accountApi.endpoints.alerts.useInfiniteQueryState().data?.pages.flatMap(({ items }) => items) ?? [];
  const cases = queueApi.endpoints.queue.useInfiniteQueryState().data?.pages.flatMap(({ items }) => items).length ?? 0;
  return { requests, cases, alerts: alerts.filter(({ read, kind }) => !read && kind !== 'friend_request').length };
}
