import * as Mapbox from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { NativeModules, Platform } from 'react-native';
import { setUpPhone } from '@/testing/phone';

const phone = setUpPhone();
const { press } = phone;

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
      phone.answers['GET /config'] = () => ({ mapboxToken: null, mapboxPhoneToken: null });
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
      ? `maps:?daddr=40.2094,-8.4198&ll=40.2094,-8.4198&q=${name}`
      : `geo:40.2094,-8.4198?q=40.2094,-8.4198(${name})`,
  );
});

test('with both has telemetry off and opens a pin', async () => {
  NativeModules.RNMBXModule = {};
  await openMap();
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  const source = screen.UNSAFE_getByType('ShapeSource');
  await act(async () => source.props.onPress(source.props.shape));
  expect(screen.getByText('1 night here')).toBeOnTheScreen();
});

test('becomes a list if nothing loads in time, which Android does not report', async () => {
  NativeModules.RNMBXModule = {};
  await openMap();
  await phone.wait(10_000);
  expect(screen.getByText(/shown as a list/)).toBeOnTheScreen();
});

test('stays a map when one tile is lost, which iOS reports as an error', async () => {
  NativeModules.RNMBXModule = {};
  await openMap();
  await act(async () => screen.UNSAFE_getByType('MapView').props.onDidFinishLoadingStyle?.());
  await act(async () => screen.UNSAFE_getByType('MapView').props.onMapLoadingError?.());
  await phone.wait(20_000);
  expect(screen.queryByText(/shown as a list/)).toBeNull();
});

test("uses the phones' own token, since one restricted by URL does not serve them", async () => {
  NativeModules.RNMBXModule = {};
  await openMap();
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.phones');
});
