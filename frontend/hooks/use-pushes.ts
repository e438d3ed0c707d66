import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { savePreferences } from '@/services/profile';
import { pushGateway } from '@/services/push-gateway';
import type { OpenedPush } from '@/services/push-gateway-types';
import { useLanguage } from './use-language';
import { usePlace } from './use-place';
import { useAppDispatch, useOffline } from './use-store';

/** Returns the function that opens what an alert or a push is about. */
export function useOpenAlert() {
  const navigation = useNavigation();
  return ({ kind, nightId, occurrenceDate }: OpenedPush) => {
    if (typeof nightId === 'string' && kind !== 'night_cancelled' && kind !== 'night_hidden')
      navigation.navigate('Night', {
        id: nightId,
        date: typeof occurrenceDate === 'string' ? occurrenceDate : undefined,
      });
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
  const pushLanguage = useLanguage();
  const { status } = usePlace();
  // The system's two permission prompts should not come at once.
  const mayRegister = !offline && status !== 'looking' && status !== 'slow';

  useEffect(() => {
    if (!mayRegister) return;
    const pushPlatform = Platform.OS === 'ios' ? 'ios' : 'android';
    void pushGateway
      .register()
      .then(
        (pushToken) =>
          pushToken && dispatch(savePreferences({ pushToken, pushPlatform, pushLanguage }, { quietly: true })),
      );
  }, [mayRegister, pushLanguage, dispatch]);

  useEffect(() => pushGateway.onOpen(openAlert), [openAlert]);
}
