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
      const present = await Notifications.getPermissionsAsync();
      const { granted } = present.status === 'undetermined' ? await Notifications.requestPermissionsAsync() : present;
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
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
      handler(request.content.data ?? {});
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
