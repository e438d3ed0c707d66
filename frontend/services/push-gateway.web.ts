import type { OpenedPush, PushGateway } from './push-gateway-types';

/** Browsers get no pushes. A `nightlife:push` event on the window stands in for a tap on one. */
export const pushGateway: PushGateway = {
  register: async () => null,
  unregister: async () => {},
  onOpen(handler) {
    const open = (event: Event) => handler((event as CustomEvent<OpenedPush>).detail);
    addEventListener('nightlife:push', open);
    return () => removeEventListener('nightlife:push', open);
  },
};
