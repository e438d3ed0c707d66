import { APP_NAME, type Alert, type AlertKind, type Language, type PushPlatform } from '@nightlife/contract';
import { alertSentence } from '@nightlife/contract/alert-sentence';

export interface PushPayload {
  /** The app opens the push by these three, so pass them on as its data. */
  kind: AlertKind;
  nightId: string | null;
  occurrenceDate: string | null;
  /** Null for a device that has not said, as no app of release 0.1.0 did. */
  platform: PushPlatform | null;
  title: string;
  body: string;
}

/** The way out to a push service. */
export interface PushSender {
  /** One that rejects, or outlasts `signal`, is tried again later. After `dead_token` the token is forgotten. */
  send: (token: string, payload: PushPayload, signal: AbortSignal) => Promise<'dead_token' | void>;
}

// The words are left out of the log, since they hold names.
export const loggingPushSender: PushSender = {
  async send(token, { kind, nightId, occurrenceDate }) {
    console.log(JSON.stringify({ push: { token, kind, nightId, occurrenceDate } }));
  },
};

// A wall clock is read and written as UTC, so that no zone shifts it.
const DATE_STYLE = { timeZone: 'UTC', day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit' } as const;
const DATES = {
  'pt-PT': new Intl.DateTimeFormat('pt-PT', DATE_STYLE),
  en: new Intl.DateTimeFormat('en-GB', DATE_STYLE),
};

export function payloadFor(alert: Alert, platform: PushPlatform | null, language: Language): PushPayload {
  const { kind, nightId, occurrenceDate, nightTitle, localStart } = alert;
  const when = localStart && DATES[language].format(new Date(`${localStart}Z`));
  const body = [alertSentence(language, alert), when].filter(Boolean).join(' · ');
  return { kind, nightId, occurrenceDate, platform, title: nightTitle ?? APP_NAME, body };
}
