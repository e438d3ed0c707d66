import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { savePreferences } from '@/services/profile';
import { pushGateway } from '@/services/push-gateway';
import type { OpenedPush } from '@/services/push-gateway-types';
import { usePlace } from './use-place';
import { useAppDispatch, useOffline } from './use-store';

/** Returns the function that opens what an alert or a push is about. */
export function useOpenAlert() {
  const navigation = useNavigation();
  return ({ kind, nightId, occurrenceDate }: OpenedPush & { occurrenceDate?: string | null }) => {
    if (typeof nightId === 'string' && kind !== 'night_cancelled' && kind !== 'night_hidden')
      navigation.navigate('Night', { id: nightId, date: occurrenceDate ?? undefined });
    else
      navigation.navigate(
        'Tabs',
        {
          screen: 'Profile',
          params: { part: kind === 'friend_request' ? 'friends' : 'alerts' },
        },
        { pop: true },
      );
  };
}

export function usePushes() {
  const dispatch = useAppDispatch();
  const openAlert = useOpenAlert();
  const offline = useOffline();
  const { status } = usePlace();
  // The system's two permission prompts should not come at once.
  const mayRegister = !offline && status !== 'looking' && status !== 'slow';

  useEffect(() => {
    if (!mayRegister) return;
    void pushGateway
      .register()
      .then((pushToken) => pushToken && dispatch(savePreferences({ pushToken }, { quietly: true })));
  }, [mayRegister, dispatch]);

  useEffect(() => pushGateway.onOpen(openAlert), [openAlert]);
}
