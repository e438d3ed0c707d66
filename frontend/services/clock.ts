// A phone's clock can be wrong, so the app goes by the server's, as Today last gave it.

let serverAheadMs = 0;

export function setServerTime(now: number) {
  serverAheadMs = now - Date.now();
}

/** A time of the device's clock, on the server's. */
export const serverTime = (deviceTime = Date.now()) => deviceTime + serverAheadMs;
