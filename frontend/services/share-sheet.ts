import { Share } from 'react-native';

/** Android's sheet takes only a message, so the link goes in it. */
export async function offerLink(text: string, url: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: `${text}\n${url}` });
  return 'offered';
}
