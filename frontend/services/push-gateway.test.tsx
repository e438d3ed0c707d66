import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { tappedPush, unaskedNotifications } from '@/testing/devices';
import { control, setUpPhone } from '@/testing/phone';

const phone = setUpPhone();
const { press } = phone;

test('a push tapped while the app was closed opens its night and date once, after the session loads', async () => {
  const tapped = tappedPush('push-1', { kind: 'artist_nearby', nightId: 'night-1', occurrenceDate: '2027-01-21' });
  Notifications.getLastNotificationResponse.mockReturnValue(tapped);
  await phone.start();
  expect(control("I'm going", 'switch')).toBeOnTheScreen();
  expect(phone.callsTo('GET /nights/night-1')[0].search).toBe('?occurrenceDate=2027-01-21');
  await press('Back');
  await phone.emit(phone.system, 'push', tapped);
  expect(screen.queryByRole('switch')).toBeNull();
});

test.each([
  [
    'granted',
    true,
    async () => ({ data: 'device token' }),
    [{ pushToken: 'device token', pushPlatform: Platform.OS, pushLanguage: 'en' }],
  ],
  ['denied', false, async () => ({ data: 'device token' }), []],
  ['granted', true, () => Promise.reject(new Error('no push service')), []],
])(
  'with permission %s the app works, and sends a token only if it gets one',
  async (status, granted, getToken, sent) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, granted });
    Notifications.getDevicePushTokenAsync.mockImplementation(getToken);
    await phone.start();
    expect(phone.callsTo('PATCH /me').map(({ body }) => body)).toEqual(sent);
    expect(screen.getByText('Test night')).toBeOnTheScreen();
  },
);

test.each([true, false])('a new install is asked once, whatever it answers: %s', async (allow) => {
  unaskedNotifications({ allow });
  await phone.start();
  screen.unmount();
  await phone.start();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.me.pushToken).toBe(allow ? 'device token' : undefined);
});
