import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

/** The chosen picture, or nothing if the person backed out. */
export async function pickPoster(): Promise<Blob | 'denied' | undefined> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    // Has iOS hand over a JPEG in place of a HEIC.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  // Expo's fetch reads a form's file through `bytes()`, and does not take React Native's `{ uri }`.
  return assets?.[0] && (new File(assets[0].uri) as unknown as Blob);
}
