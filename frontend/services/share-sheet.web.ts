import copy from 'clipboard-copy';

export async function offerLink(text: string, url: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) return copy(url).then(() => 'copied');
  // Closing the sheet rejects too.
  await navigator.share({ text, url }).catch((error: Error) => error.name === 'AbortError' || Promise.reject(error));
  return 'offered';
}
