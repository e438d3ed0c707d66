import type { FastifyBaseLogger } from 'fastify';
import { Counter, Registry } from 'prom-client';

const WARN_EVERY_MS = 60_000;

export type Monitor = ReturnType<typeof createMonitor>;

/** Counts what an operator should hear of, and warns of each kind at most once a minute. It is told of nobody. */
export function createMonitor(log: FastifyBaseLogger) {
  const registry = new Registry();
  const registers = [registry];
  const refusals = new Counter({
    name: 'nightlife_refusals_total',
    help: 'Refusals by limit',
    labelNames: ['limit'],
    registers,
  });
  const hidings = new Counter({
    name: 'nightlife_nights_hidden_by_reports_total',
    help: 'Nights hidden by reports',
    registers,
  });
  const warnedAt = new Map<string, number>();

  function warn(message: string, limit?: string) {
    const kind = limit ?? message;
    if (performance.now() - (warnedAt.get(kind) ?? -Infinity) < WARN_EVERY_MS) return;
    warnedAt.set(kind, performance.now());
    log.warn({ limit }, message);
  }

  return {
    registry,
    limitHit(limit: string) {
      refusals.inc({ limit });
      warn('A limit was hit', limit);
    },
    hiddenByReports() {
      hidings.inc();
      warn('Reports hid a night');
    },
  };
}
