import { LIMITS } from '@nightlife/contract/vocabulary';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

/** The picker hands over HEIC, WebP and GIF as they are, and the server takes only JPEG and PNG. */
async function saveAsPoster({ uri, mimeType = '' }: ImagePicker.ImagePickerAsset) {
  const picture = await ImageManipulator.manipulate(uri).renderAsync();
  const longSide = picture.width >= picture.height ? 'width' : 'height';
  const resized = await ImageManipulator.manipulate(picture)
    .resize({ [longSide]: Math.min(picture[longSide], LIMITS.posterEdge) })
    .renderAsync();
  // JPEG would turn transparent areas black.
  return resized.saveAsync({
    format: /jpe?g|hei[cf]/.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG,
    compress: 0.92,
  });
}

/** The chosen picture, or nothing if the person backed out. */
export async function pickPoster(): Promise<Blob | 'denied' | undefined> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
  // Expo's fetch reads a form's file through `bytes()`, and does not take React Native's `{ uri }`.
  return assets?.[0] && (new File((await saveAsPoster(assets[0])).uri) as unknown as Blob);
}
