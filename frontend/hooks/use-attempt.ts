import { showRefusal } from '@/services/refusals';
import { useAppDispatch } from './use-store';

/** For a change with no field to put its error beside: a refusal is shown as a toast. Resolves to whether it worked. */
export function useAttempt() {
  const dispatch = useAppDispatch();
  return async (request: Promise<{ error?: unknown }>) => {
    const { error } = await request;
    if (error) dispatch(showRefusal(error));
    return !error;
  };
}
