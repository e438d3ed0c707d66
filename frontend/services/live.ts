import type { ClientEvents, GoingUpdate, ServerEvents } from '@nightlife/contract';
import { LIMITS } from '@nightlife/contract/vocabulary';
import type { Socket } from 'socket.io-client';
import { countsHeard } from '@/store/counts';
import type { Thunk } from '@/store/store';
import { occurrenceKey } from '@/utils/occurrence-key';
import { api } from './api/base';
import { FRIENDSHIP_TOPICS } from './api/friends';
import { bundles } from './bundles';
import { checkServer, onReturnToApp, refreshEverything } from './connection';
import { SERVER_URL } from './server-address';

const LONGEST_WAIT_MS = 20_000;
const RETRY_MS = 3000;

let watched: string[] = [];
let sendWatch = () => {};

/** Sets the nights whose counts the screen in view wants. */
export function watchNights(nightIds: string[]) {
  watched = nightIds.slice(0, LIMITS.watchedNights);
  sendWatch();
}

/** Asks for the present counts of the watched nights. */
export const watchAgain = () => sendWatch();

/** Keeps a socket open for this session. Returns the function that closes it. */
export const connectLive =
  (token: string): Thunk<() => void> =>
  (dispatch) => {
    const options = {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnectionDelayMax: LONGEST_WAIT_MS,
    };
    let closed = false;
    let stop = () => {};
    const open = (): Promise<unknown> =>
      bundles.socket().then(
        ({ io }) => closed || (stop = dispatch(listen(io(SERVER_URL, options)))),
        () => dispatch(checkServer()).then(() => setTimeout(() => closed || open(), RETRY_MS)),
      );
    void open();
    return () => {
      closed = true;
      stop();
    };
  };

const listen =
  (socket: Socket<ServerEvents, ClientEvents>): Thunk<() => void> =>
  (dispatch, getState) => {
    let mayHaveMissed = false;
    let failedAttempts = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let rewatch: typeof retry;

    function apply(updates: GoingUpdate[]) {
      const { pendingMarks } = getState();
      // A count may or may not include a tap that is still on its way.
      const settled = updates.filter((update) => !(occurrenceKey({ id: update.nightId, ...update }) in pendingMarks));
      const heard = settled.map(({ count, ...update }) => ({ ...update, goingCount: count }));
      if (heard.length > 0) dispatch(countsHeard({ updates: heard, at: performance.now() }));
    }

    function lost() {
      mayHaveMissed = true;
      void dispatch(checkServer());
      if (socket.active) return;
      // Socket.IO retries only a broken connection, not one that the server refused or ended. /me tells if we are signed out.
      dispatch(api.util.invalidateTags(['Me']));
      clearTimeout(retry);
      retry = setTimeout(() => socket.connect(), Math.min(1000 * 2 ** failedAttempts++, LONGEST_WAIT_MS));
    }

    sendWatch = () => {
      clearTimeout(rewatch);
      if (!socket.connected) return;
      socket.emit('going:watch', { nightIds: watched }, (reply) => {
        if ('counts' in reply) apply(reply.counts);
        // The socket stays open while the server's database is away, so nothing else would ask again.
        else if (reply.error.code !== 'invalid') rewatch = setTimeout(sendWatch, RETRY_MS);
      });
    };
    socket.on('connect', () => {
      failedAttempts = 0;
      sendWatch();
      // The first connection comes after the first screen, and a request or alert may have come in between.
      dispatch(mayHaveMissed ? refreshEverything() : api.util.invalidateTags(['Friends', 'Alerts']));
    });
    socket.on('connect_error', lost);
    socket.on('disconnect', (reason) => reason === 'io client disconnect' || lost());
    socket.on('going:update', (update) => apply([update]));
    socket.on('going:friends', ({ nightId }) => {
      dispatch(api.util.invalidateTags(['Alerts']));
      if (watched.includes(nightId)) dispatch(api.util.invalidateTags(['Lists', { type: 'Night', id: nightId }]));
    });
    socket.on('friend:request', () => dispatch(api.util.invalidateTags(['Friends', 'Alerts'])));
    socket.on('friend:change', () => dispatch(api.util.invalidateTags([...FRIENDSHIP_TOPICS])));

    // After the phone slept, the socket may be dead without knowing it. Returning reloads everything anyway.
    const stopReturns = onReturnToApp(() => {
      mayHaveMissed = false;
      socket.disconnect().connect();
    });
    return () => {
      stopReturns();
      clearTimeout(retry);
      sendWatch = () => {};
      socket.disconnect();
    };
  };
