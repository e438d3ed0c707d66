import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import type { PushGateway } from './push-gateway-types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const ASKED = 'asked-about-pushes';

/** Asks once. A new Android install says `denied` just as after a refusal, so the app remembers having asked. */
async function isAllowed(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || (await AsyncStorage.getItem(ASKED))) return granted;
  const answer = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED, 'yes');
  return answer.granted;
}

let lastOpened: string | undefined;

export const pushGateway: PushGateway = {
  async register() {
    try {
      // Android 13 asks for permission only once there is a channel.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync('default', {
          name: i18n.t('profile.alerts'),
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return (await isAllowed()) ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    } catch {
      // Expo Go, and Android builds without Firebase, have no token to give.
      return null;
    }
  },

  unregister: () => Notifications.unregisterForNotificationsAsync().catch(() => {}),

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      const request = response?.notification.request;
      if (!request || request.identifier === lastOpened) return;
      lastOpened = request.identifier;
      Notifications.clearLastNotificationResponse();
      // iOS fills `data` only from a payload's `body`, and gives the whole payload on the trigger.
      handler({
        ...(request.trigger as Notifications.PushNotificationTrigger | null)?.payload,
        ...request.content.data,
      });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
