import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { onlySatellites } from '@/testing/devices';
import { setUpPhone } from '@/testing/phone';
import { readPosition } from './device-position';

const phone = setUpPhone();
const { press } = phone;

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

test("without network location, the app finds the position and opens no dialog that wasn't asked for", async () => {
  onlySatellites(phone, { latitude: 40.2094, longitude: -8.4198 });
  await phone.start();
  await phone.wait(10_000);
  expect([phone.settingsDialogs, listCalls()]).toEqual([0, ['?lat=40.209&lng=-8.42']]);
});

test('Safari, which says "prompt" again after a grant, keeps giving the position until it refuses', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'web');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 40.2, longitude: -8.4 } });
  const readings = [await readPosition({ ask: true }), await readPosition({ ask: false })];
  Location.getCurrentPositionAsync.mockRejectedValue({ code: 1 });
  readings.push(await readPosition({ ask: false }), await readPosition({ ask: false }));
  system.restore();
  expect(readings).toMatchObject([{ lat: 40.2 }, { lat: 40.2 }, 'denied', 'denied']);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(3);
});
