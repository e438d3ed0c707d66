// A library that two of these share would move into the first load, so the screens all come in one.
export const bundles = {
  screens: () => import('@/screens/deferred'),
  map: () => import('@/screens/deferred-map'),
};
