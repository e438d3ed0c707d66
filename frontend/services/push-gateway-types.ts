export interface OpenedPush {
  kind?: unknown;
  nightId?: unknown;
  occurrenceDate?: unknown;
}

export interface PushGateway {
  /** The device's push token, or null when push is denied or not to be had. */
  register: () => Promise<string | null>;
  /** Stops pushes to this device, even if the server never hears of the sign-out. */
  unregister: () => Promise<void>;
  /** Calls `handler` once for each tapped push, including one that started the app. Returns the function that stops it. */
  onOpen: (handler: (push: OpenedPush) => void) => () => void;
}
