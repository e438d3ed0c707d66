import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import type { Services } from '@/features/routing';
import type { Board } from '@/features/today/board';

/** Everything that the routes are built from. Each feature names the part that it needs. */
export interface Context extends Services {
  board: Board;
  alerts: AlertDispatcher;
}
