import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

export const openOutside = (url: string): Promise<unknown> => openURL(url);

/** A page of our server. The browser opens over the app, or failing that beside it. */
export const openOwnPage = (url: string): Promise<unknown> => openBrowserAsync(url).catch(() => openURL(url));

// Phones have no address bar; the web twin of this file does the work.

export const currentPath = () => '/';

export function showPath(_path: string) {}

export function dropInAppPrefix() {}

export function leaveFor(_url: string): undefined {
  throw new Error('No browser could open the sign-in page');
}

export const handOverToOpener = () => false;

export function setPageLanguage(_language: string) {}

export function warnBeforeClosing(): () => void {
  return () => {};
}
