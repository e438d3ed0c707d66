import { IN_APP_PREFIX } from '@nightlife/contract/vocabulary';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// In a new tab: expo-linking would replace the app.
export const openOutside = async (url: string) => window.open(url, '_blank', 'noopener');

export const openOwnPage = openOutside;

export const currentPath = () => (location.pathname === '/auth' ? '/' : location.pathname + location.search);

export const showPath = (path: string) => history.replaceState(null, '', path);

/** A night's public page opens the app at the night's link behind a prefix. This puts the link itself in the address bar. */
export function dropInAppPrefix() {
  if (location.pathname.startsWith(`${IN_APP_PREFIX}/nights/`)) showPath(currentPath().slice(IN_APP_PREFIX.length));
}

export const leaveFor = (url: string): undefined => void location.assign(url);

/** In the sign-in pop-up, passes the result to the window that opened it. Returns whether that is where we are. */
export const handOverToOpener = () => Boolean(window.opener) && maybeCompleteAuthSession().type === 'success';

export function setPageLanguage(language: string) {
  document.documentElement.lang = language;
}

/** Has the browser ask before the tab closes, until the returned function is called. */
export function warnBeforeClosing(): () => void {
  const warn = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}
