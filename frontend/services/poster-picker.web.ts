import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickPoster(): Promise<Blob | 'denied' | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.file;
}
