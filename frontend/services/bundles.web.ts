// What the first screen can do without, in the order in which it is fetched afterwards. A library that two of these
// share moves into the first load, which is why most screens come in one.
export const bundles = {
  english: () => import('@/locales/en'),
  socket: () => import('./socket-client'),
  screens: () => import('@/screens/deferred'),
  map: () => import('@/screens/deferred-map'),
  sheet: () => import('@/components/ui/list-sheet'),
};
