import { openURL } from 'expo-linking';

export const openOutside = (url: string): Promise<unknown> => openURL(url);

// Phones have no address bar; the web twin of this file does the work.

export const currentPath = () => '/';

export function showPath(_path: string) {}

export function leaveFor(_url: string): undefined {
  throw new Error('No browser could open the sign-in page');
}

export const handOverToOpener = () => false;

export function setPageLanguage(_language: string) {}

export function warnBeforeClosing(): () => void {
  return () => {};
}
