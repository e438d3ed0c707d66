import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { pickPoster } from '@/services/poster-picker';
import { photoLibraryWith } from '@/testing/devices';
import { setUpPhone } from '@/testing/phone';

const phone = setUpPhone();
const { press } = phone;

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

test.each([
  [
    { format: 'heic', width: 3024, height: 4032 },
    { format: 'jpeg', width: 1200, height: 1600 },
  ],
  [
    { format: 'jpeg', width: 12_000, height: 9000 },
    { format: 'jpeg', width: 1600, height: 1200 },
  ],
  [
    { format: 'webp', width: 800, height: 600 },
    { format: 'png', width: 800, height: 600 },
  ],
])('a photo of %j is uploaded as %j', async (photo, upload) => {
  photoLibraryWith(photo);
  expect(await pickPoster()).toEqual(upload);
});

test('an approximate position is not taken for the venue, and a precise one is', async () => {
  Linking.useLinkingURL.mockReturnValue('nightlife://editor');
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  const at = (accuracy) => ({ coords: { latitude: 40.2094, longitude: -8.4198, accuracy } });
  phone.answers['GET /geo/point'] = () => ({
    lat: 40.2094,
    lng: -8.4198,
    cityId: 'coimbra',
    municipality: 'Coimbra',
    nearby: { name: 'Praça', meters: 80 },
  });
  await phone.start();
  Location.getCurrentPositionAsync.mockResolvedValue(at(2000));
  await press('Use my position');
  expect(screen.getByText(/only approximate/)).toBeOnTheScreen();
  expect(screen.queryByText(/40\.20940/)).toBeNull();
  Location.getCurrentPositionAsync.mockResolvedValue(at(12));
  await press('Use my position');
  expect(screen.getByText(/40\.20940/)).toBeOnTheScreen();
});
