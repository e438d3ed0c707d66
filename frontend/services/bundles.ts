// On phones everything is in the app already. Requiring it late still keeps it out of the start-up.
/* eslint-disable @typescript-eslint/no-require-imports */
export const bundles = {
  english: async () => require('@/locales/en') as typeof import('@/locales/en'),
  socket: async () => require('./socket-client') as typeof import('./socket-client'),
  screens: async () => require('@/screens/deferred') as typeof import('@/screens/deferred'),
  map: async () => require('@/screens/deferred-map') as typeof import('@/screens/deferred-map'),
  sheet: async () => require('@/components/ui/list-sheet') as typeof import('@/components/ui/list-sheet'),
};
