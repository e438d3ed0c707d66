import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Modal } from 'react-native';
import { readSecret, writeSecret } from '@/services/secrets';
import { control, setUpPhone } from '@/testing/phone';

const phone = setUpPhone();
const { press } = phone;

describe('the session', () => {
  test.each([
    ['outlived a reinstall', () => AsyncStorage.clear()],
    ['cannot be read', () => SecureStore.getItemAsync.mockRejectedValue(new Error('keystore'))],
  ])('a token that %s leads to Welcome', async (_, spoil) => {
    await spoil();
    await phone.start();
    expect(screen.getByText('Where to tonight?')).toBeOnTheScreen();
    expect(phone.keychain.size).toBe(0);
  });

  test('a link with the right state signs in once, though the browser said dismissed; a wrong one is ignored', async () => {
    phone.keychain.clear();
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    await phone.start();
    await press('Continue');
    const { searchParams } = new URL(WebBrowser.openAuthSessionAsync.mock.calls[0][0]);
    expect(searchParams.get('redirect_uri')).toBe('nightlife://auth');

    await phone.emit(phone.system, 'link', { url: 'nightlife://auth?code=other&state=wrong' });
    expect(phone.callsTo('POST /auth/session')).toEqual([]);
    const link = { url: `nightlife://auth?code=granted&state=${searchParams.get('state')}` };
    phone.system.emit('link', link);
    await phone.emit(phone.system, 'link', link);
    await phone.wait();
    expect(phone.callsTo('POST /auth/session')).toMatchObject([{ body: { code: 'granted' } }]);
    expect(phone.keychain.get('session-token')).toBe('new token');
    expect(screen.getByText('Test night')).toBeOnTheScreen();
  });

  test('is still there when the app starts on a locked phone', async () => {
    await writeSecret('session-token', 'token');
    phone.locked = true;
    expect(await readSecret('session-token')).toBe('token');
  });

  test('Welcome offers a retry when the server cannot be reached', async () => {
    phone.keychain.clear();
    delete phone.answers['GET /health'];
    await phone.start();
    await press('Continue');
    expect(control('Retry')).toBeOnTheScreen();
    expect(WebBrowser.openAuthSessionAsync).not.toHaveBeenCalled();
  });

  test('signing out offline clears the caches, the socket and pushes, and ends the session at the next chance', async () => {
    await phone.start();
    await press('Profile', 'tab');
    await press('Sign out');
    expect(await AsyncStorage.getAllKeys()).toEqual(['has:unended-sessions']);
    expect(phone.sockets[0].disconnect).toHaveBeenCalled();
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();

    phone.answers['DELETE /auth/session'] = () => undefined;
    await phone.wait(5000);
    expect([phone.keychain.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
  });
});

test('a second tap on the same spot does nothing, whatever is there by then, and a later one counts', async () => {
  await phone.start();
  const tap = (target, pageY) => fireEvent.press(target, { nativeEvent: { pageX: 200, pageY } });
  const going = () => control("I'm going", 'switch');
  tap(screen.getByTestId('night-card'), 700);
  await phone.wait(250);
  tap(going(), 710);
  expect(going()).not.toBeChecked();

  await phone.wait(250);
  tap(going(), 710);
  await phone.wait(150);
  tap(going(), 705);
  await phone.wait();
  expect(going()).toBeChecked();
  expect(phone.callsTo('POST /nights/night-1/going')).toHaveLength(1);
});

describe('going', () => {
  test('a tap gives a haptic and a mark', async () => {
    await phone.start();
    await press(/^Test night/);
    await press("I'm going", 'switch');
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText('3 going')).toBeOnTheScreen();
  });

  test('after the phone slept, the socket is renewed, the counts are right and the offline banner is rechecked', async () => {
    await phone.start();
    const working = { ...phone.answers };
    phone.cutNetwork();
    await phone.emit(phone.system, 'app change', 'active');
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

    Object.assign(phone.answers, working);
    phone.card.goingCount = 9;
    await phone.emit(phone.system, 'app change', 'active');
    expect(screen.queryByText(/^Offline/)).toBeNull();
    expect(screen.getByText('9 going')).toBeOnTheScreen();
    expect(
      phone.sockets.map((socket) => [socket.connect.mock.calls.length, socket.listenerCount('going:update')]),
    ).toEqual([[2, 1]]);
  });
});

describe('offline', () => {
  async function reopenOffline() {
    await phone.start();
    await phone.wait();
    screen.unmount();
    phone.cutNetwork();
    await phone.start();
  }

  test('the app reopens on the copy that it wrote, with its counts, and "I\'m going" is disabled', async () => {
    await reopenOffline();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    await press(/^Test night.*2 going/);
    expect(control("I'm going", 'switch')).toBeDisabled();
  });

  test('the copy holds no position or distance', async () => {
    phone.me.locationEnabled = true;
    phone.card.distanceKm = 1.23;
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 40.2214, longitude: -8.4111 } });
    await reopenOffline();
    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).toContain('Test night');
    expect(stored).not.toMatch(/40\.221|8\.411|1\.23/);
    expect(screen.getByText('1.5 km')).toBeOnTheScreen();
  });

  test('what release 0.1.0 kept on the device still opens the app', async () => {
    const prefix = `saved:${createHash('sha256').update('token').digest('hex').slice(0, 16)}`;
    const { sequence, weeklyOn, friendIds, myUniversity, ...card } = phone.card;
    const list = (...items) => ({ items, nextCursor: null });
    const today = { now: list(), later: list(), tonight: list(card), weekend: list(), nearestCityId: 'coimbra' };
    const kept = {
      me: phone.me,
      cities: phone.answers['GET /cities']().items,
      pins: [card],
      lastToday: { today, located: false, loadedAt: 1 },
    };
    for (const [part, value] of Object.entries(kept))
      await AsyncStorage.setItem(`${prefix}:${part}`, JSON.stringify(value));
    phone.cutNetwork();
    await phone.start();
    expect(control('Change place: Coimbra')).toBeOnTheScreen();
    await press('Map', 'tab');
    await phone.wait();
    expect(control('Retry')).toBeOnTheScreen();
  });
});

test('a list does not change under a finger', async () => {
  await phone.start();
  fireEvent(screen.getByTestId('today-list'), 'touchStart');
  phone.card.title = 'Renamed night';
  await phone.wait(50_000);
  await phone.wait();
  expect([phone.callsTo('GET /today').length, screen.queryByText('Renamed night')]).toEqual([2, null]);
  fireEvent(screen.getByTestId('today-list'), 'touchEnd');
  await phone.wait();
  expect(screen.getByText('Renamed night')).toBeOnTheScreen();
});

test("Android's many reports of one network cost one check of the server", async () => {
  await phone.start();
  for (const type of ['WIFI', 'WIFI', 'WIFI', 'CELLULAR', 'CELLULAR'])
    await phone.emit(phone.system, 'network', { type, isConnected: true, isInternetReachable: true });
  expect(phone.callsTo('GET /health')).toHaveLength(2);
});

test('a toast shows inside an open dialog, which is a window of its own, and outside again once it closes', async () => {
  await phone.start();
  await press('Profile', 'tab');
  delete phone.answers['PATCH /me'];
  fireEvent(screen.getByLabelText('Friend requests'), 'valueChange', true);
  await press('Delete my account');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText(/could not be reached/)).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
});
