import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { NativeModules, Platform } from 'react-native';
import { control, setUpPhone } from '@/testing/phone';

const mockMapbox = { setAccessToken: jest.fn(async () => {}), setTelemetryEnabled: jest.fn() };
jest.mock('@rnmapbox/maps', () => ({
  ...mockMapbox,
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
  StyleURL: {},
}));

const phone = setUpPhone();
const press = async (...which) => {
  fireEvent.press(control(...which));
  await phone.wait();
};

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

describe('location', () => {
  beforeEach(() => void (phone.me.locationEnabled = true));
  const listCalls = () => phone.callsTo('GET /today').map(({ search }) => search);

  test('granted orders from a rounded position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 40.20941, longitude: -8.41977 } });
    await phone.start();
    expect(listCalls()).toEqual(['?lat=40.209&lng=-8.42']);
  });

  test('denied for good opens the city picker, with the way to Settings', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    await phone.start();
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await press('Show this city');
    expect(phone.me.locationEnabled).toBe(false);
    expect(screen.getByText('Test night')).toBeOnTheScreen();
  });

  test.each([
    ['services off', () => Location.hasServicesEnabledAsync.mockResolvedValue(false), /services are off/],
    [
      'a request that never settles',
      () => Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {})),
      /could not be found/,
    ],
  ])('%s shows the saved city, and says why', async (_, arrange, reason) => {
    arrange();
    await phone.start();
    await phone.wait(10_000);
    await phone.wait();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(listCalls()).toEqual(['?cityId=coimbra']);
    expect(screen.getByText('Test night')).toBeOnTheScreen();
  });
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
    expect(screen.getByText('Test night')).toBeOnTheScreen();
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

describe('pushes', () => {
  test('one tapped while the app was closed opens its night and date once, after the session loads', async () => {
    const tapped = {
      notification: {
        request: {
          identifier: 'push-1',
          content: { data: { kind: 'artist_nearby', nightId: 'night-1', occurrenceDate: '2027-01-21' } },
        },
      },
    };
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
});

describe('the map', () => {
  afterEach(() => void delete NativeModules.RNMBXModule);
  const openMap = async () => {
    await phone.start();
    await press('Map', 'tab');
    await phone.wait();
  };

  test.each([
    ['its native module', () => {}],
    [
      'a token',
      () => {
        NativeModules.RNMBXModule = {};
        phone.answers['GET /config'] = () => ({ mapboxToken: null });
      },
    ],
  ])("without %s is a list, whose Directions open this system's maps app", async (_, arrange) => {
    arrange();
    await openMap();
    expect(screen.getByText(/shown as a list/)).toBeOnTheScreen();
    await press(/^Directions/);
    const name = 'Caf%C3%A9%20%26%20C%C2%AA%20%28S%C3%A9%29';
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? `maps:?daddr=40.2094,-8.4198&q=${name}`
        : `geo:40.2094,-8.4198?q=40.2094,-8.4198(${name})`,
    );
  });

  test('with both has telemetry off, opens a pin, and becomes a list if its tiles fail', async () => {
    NativeModules.RNMBXModule = {};
    await openMap();
    expect(mockMapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    const source = screen.UNSAFE_getByType('ShapeSource');
    await act(async () => source.props.onPress(source.props.shape));
    expect(screen.getByText('1 night here')).toBeOnTheScreen();
    await act(async () => screen.UNSAFE_getByType('MapView').props.onMapLoadingError());
    expect(screen.getByText(/shown as a list/)).toBeOnTheScreen();
  });
});

test('the editor opens from a link, explains a denied photo library, and keeps the wall clock that was picked', async () => {
  Linking.useLinkingURL.mockReturnValue('nightlife://editor');
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  DateTimePickerAndroid.open.mockImplementation(({ value, onValueChange }) => onValueChange({}, value));
  await phone.start();
  await press('Choose poster');
  expect(screen.getByText(/Allow Photos for it in Settings/)).toBeOnTheScreen();
  await press(/^Start/);
  expect(screen.getByText("Thu 14 Jan, 23:00, in the venue's local time.")).toBeOnTheScreen();
});
