import * as Mapbox from '@rnmapbox/maps';
import { act, screen, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { NativeModules, Platform } from 'react-native';
import { CARD, control, pinOf, setUpPhone } from '@/testing/phone';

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

test('the list is grouped by city, nearest first', async () => {
  const cities = [
    ['Faro', 37],
    ['Coimbra', 40.2],
    ['Porto', 41.15],
  ].map(([name, lat]) => ({ id: name.toLowerCase(), name, lat, lng: -8.4 }));
  const pins = cities.map(({ id, name, lat }) => pinOf({ ...CARD, id, cityId: id, lat, title: `In ${name}` }));
  phone.answers['GET /cities'] = () => ({ items: cities });
  phone.answers['GET /nights/pins'] = () => ({ items: pins });
  await openMap();
  const list = within(screen.getByTestId('pin-list'));
  expect(list.getAllByText(/^(In )?(Faro|Coimbra|Porto)$/).map(({ children }) => children[0])).toEqual([
    'Coimbra',
    'In Coimbra',
    'Porto',
    'In Porto',
    'Faro',
    'In Faro',
  ]);
});

test("with both, telemetry is off, a tap opens the pin nearest the finger with Today's card, and a move closes it", async () => {
  NativeModules.RNMBXModule = {};
  const next = pinOf({ ...CARD, id: 'night-2', title: 'Next door', lat: CARD.lat + 0.002 });
  phone.answers['GET /nights/pins'] = () => ({ items: [next, pinOf(CARD)] });
  await openMap();
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  const marks = () => screen.UNSAFE_getAllByType('ShapeSource').at(-1).props;
  const restAt = (zoom) =>
    act(async () =>
      screen
        .UNSAFE_getByType('MapView')
        .props.onMapIdle({ properties: { zoom, bounds: { sw: [-8.5, 40.1], ne: [-8.3, 40.3] } } }),
    );

  await restAt(10);
  expect(marks().shape.features.map(({ properties }) => properties.text)).toEqual(['2']);
  await restAt(15);
  await act(async () =>
    marks().onPress({ ...marks().shape, coordinates: { latitude: CARD.lat + 0.0005, longitude: CARD.lng } }),
  );
  await phone.wait();
  expect(screen.getByText('1 night here')).toBeOnTheScreen();
  expect(control(/^Test night.*Coimbra · Café.*2 going/)).toBeOnTheScreen();
  await restAt(12);
  expect(screen.queryByText('1 night here')).toBeNull();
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
