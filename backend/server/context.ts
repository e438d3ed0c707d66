import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '@/database/database';
import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import type { Live } from '@/features/going/live';
import type { Board } from '@/features/today/board';
import type { Settings } from './settings';

/** What the routes of every feature are built from. */
export interface Context {
  db: Db;
  settings: Settings;
  log: FastifyBaseLogger;
  board: Board;
  live: Live;
  alerts: AlertDispatcher;
}
