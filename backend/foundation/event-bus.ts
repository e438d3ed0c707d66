import type { ClientEvents, ServerEvents } from '@nightlife/contract';
import { chunk } from 'es-toolkit';
import type { Server, Socket } from 'socket.io';

interface PeerEvents {
  'counts:changed': (nightIds: string[]) => void;
}

interface Session {
  id: string;
  sessionHash: string;
}

export type Sockets = Server<ClientEvents, ServerEvents, PeerEvents, Session>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, PeerEvents, Session>;

// Keeps a message to the other servers within the 8,000 bytes of a PostgreSQL notification.
const IDS_PER_MESSAGE = 100;

const userRoom = (userId: string) => `user:${userId}`;
const sessionRoom = (sessionHash: string) => `session:${sessionHash}`;

export type EventBus = ReturnType<typeof createEventBus>;

/** What the routes tell open apps and the other servers. Call it after the change is committed. */
export function createEventBus(io: Sockets, hasPeers: boolean) {
  const countListeners: PeerEvents['counts:changed'][] = [];
  const notifyCountListeners = (nightIds: string[]) => countListeners.forEach((listener) => listener(nightIds));
  io.on('counts:changed', notifyCountListeners);
  io.on('connection', (socket) => void socket.join([userRoom(socket.data.id), sessionRoom(socket.data.sessionHash)]));

  return {
    onCountsChanged: (listener: PeerEvents['counts:changed']) => void countListeners.push(listener),
    countsChanged(nightIds: string[]) {
      notifyCountListeners(nightIds);
      if (hasPeers) for (const ids of chunk(nightIds, IDS_PER_MESSAGE)) io.serverSideEmit('counts:changed', ids);
    },
    tell<Event extends keyof ServerEvents>(
      userIds: string[],
      event: Event,
      ...payload: Parameters<ServerEvents[Event]>
    ) {
      for (const ids of chunk(userIds, IDS_PER_MESSAGE))
        io.to(ids.map(userRoom)).emit<keyof ServerEvents>(event, ...payload);
    },
    disconnectUser: (userId: string) => io.in(userRoom(userId)).disconnectSockets(true),
    disconnectSession: (sessionHash: string) => io.in(sessionRoom(sessionHash)).disconnectSockets(true),
  };
}
