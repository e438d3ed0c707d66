import { APP_REDIRECT_URI } from '@nightlife/contract';
import type { Settings } from '@/foundation/settings';

// Not `origin`, which is "null" for every scheme that browsers do not know.
export const siteOf = (url: URL) => `${url.protocol}//${url.host}`;

/** The address to send a sign-in code to, if it is the app's. */
export function allowedRedirect(uri: string, { publicUrl, devAppUrls }: Settings): URL | undefined {
  const url = URL.parse(uri);
  if (!url || url.username || url.password || url.hash) return undefined;
  const sites = [publicUrl, ...devAppUrls].map((allowed) => siteOf(new URL(allowed)));
  return uri === APP_REDIRECT_URI || sites.includes(siteOf(url)) ? url : undefined;
}
