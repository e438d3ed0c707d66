// A phone's releases come from its store; the web twin of this file does the work.

export function watchReleases(): () => void {
  return () => {};
}

export function keepAppOffline() {}

export function takeNewRelease() {}

export async function reloadIfOutdated() {}
