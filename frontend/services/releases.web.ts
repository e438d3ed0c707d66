import { onReturnToApp } from './connection';

// A tab or an installed app can stay open across a release, after which the server no longer has its bundles.

const CHECK_EVERY_MS = 60 * 60_000;
const ENTRY_SCRIPT = /\/_expo\/static\/js\/web\/index-\w+\.js/;

const ownScript = ENTRY_SCRIPT.exec(document.documentElement.innerHTML)?.[0];
let outdated = false;

async function checkRelease() {
  const page = await fetch('/', { cache: 'no-cache' }).then(
    (response) => response.text(),
    () => '',
  );
  // A network's sign-in portal, or a proxy's error page, names no script of ours.
  outdated = ownScript !== (ENTRY_SCRIPT.exec(page)?.[0] ?? ownScript);
  if (outdated) keepAppOffline();
}

export function watchReleases(): () => void {
  const timer = setInterval(checkRelease, CHECK_EVERY_MS);
  const stop = onReturnToApp(checkRelease);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Has the browser keep the newest release's files. Only a page on HTTPS or localhost can. */
export function keepAppOffline() {
  if (__DEV__) return;
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .then((registration) => registration.update())
    .catch(() => {});
}

/** For the moment after a move to another screen, when nothing typed can be lost. The address follows the move. */
export function takeNewRelease() {
  if (outdated) setTimeout(() => location.reload(), 100);
}

export const reloadIfOutdated = () => checkRelease().then(takeNewRelease);
