import type { AlertKind } from '@nightlife/contract';

export interface PushPayload {
  kind: AlertKind;
  nightId: string | null;
}

/** The way out to a push service. A `send` that rejects is tried again later. */
export interface PushSender {
  send: (token: string, payload: PushPayload) => Promise<void>;
}

export const loggingPushSender: PushSender = {
  async send(token, { kind, nightId }) {
    console.log(JSON.stringify({ push: { token, kind, nightId } }));
  },
};
