import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { basename, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { clusterFolderIn } from '@/database/data-folder';
import type { Database } from '@/database/database';
import { appointModerator } from '@/features/moderation/appoint';
import { rootCause } from '@/foundation/failures';
import { OperatorError } from '@/foundation/operator-error';

// How a command reaches the server that has a data folder open: a line of JSON each way, on a socket in that folder.

export type Order = { appoint: string } | { snapshot: true };
interface Reply {
  appointed?: boolean;
  /** A data folder of its own, which lasts as long as the connection. */
  snapshot?: string;
  error?: string;
}

const SOCKET = 'nightlife.sock';
const controlFolderIn = (dataDir: string) => resolve(dataDir, 'control');

// A socket's path may have only about 100 bytes, so it is named from inside its folder.
function inFolder<Result>(folder: string, work: () => Result): Result {
  const before = process.cwd();
  process.chdir(folder);
  try {
    return work();
  } finally {
    process.chdir(before);
  }
}

async function readLine<Value>(connection: Socket): Promise<Value> {
  for await (const line of createInterface(connection)) return JSON.parse(line) as Value;
  throw new OperatorError('The server stopped before it answered.');
}

export async function listenForCommands(dataDir: string, { db, copyTo }: Database): Promise<Server> {
  const folder = controlFolderIn(dataDir);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { mode: 0o700 });

  async function obey(connection: Socket): Promise<Reply> {
    const closed = new Promise((done) => connection.once('close', done));
    const order = await readLine<Order>(connection);
    connection.resume();
    if ('appoint' in order) return { appointed: await appointModerator(db, order.appoint) };
    const snapshot = mkdtempSync(join(folder, 'snapshot-'));
    const copying = copyTo!(clusterFolderIn(snapshot));
    // One that cannot be removed now goes at the next start.
    void Promise.allSettled([copying, closed]).then(() => rm(snapshot, { recursive: true }).catch(() => {}));
    await copying;
    return { snapshot: basename(snapshot) };
  }

  const server = createServer(async (connection) => {
    connection.on('error', () => {});
    const reply = await obey(connection).catch((error): Reply => ({ error: rootCause(error).message }));
    connection.write(`${JSON.stringify(reply)}\n`);
  });
  await once(
    inFolder(folder, () => server.listen(SOCKET)),
    'listening',
  );
  chmodSync(join(folder, SOCKET), 0o600);
  return server;
}

/** Gives an order to the server that has this folder open, and stays connected until the process ends. Nothing if none does. */
export async function askServer(dataDir: string, order: Order): Promise<Reply | undefined> {
  const folder = controlFolderIn(dataDir);
  let connection: Socket;
  try {
    connection = inFolder(folder, () => connect(SOCKET));
    await once(connection, 'connect');
  } catch {
    return undefined;
  }
  connection.on('error', () => {}).write(`${JSON.stringify(order)}\n`);
  const reply = await readLine<Reply>(connection);
  if (reply.error) throw new OperatorError(`The running server could not do that: ${reply.error}`);
  return { ...reply, snapshot: reply.snapshot && join(folder, reply.snapshot) };
}
