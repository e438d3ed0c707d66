import { z } from 'zod';
import { OperatorError } from './operator-error';

const commaList = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const port = z.coerce.number().int().min(1).max(65535);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);
const origin = z.url({ protocol: /^https?$/, abort: true }).refine((url) => new URL(url).pathname === '/');
const mapboxToken = z.string().startsWith('pk.').optional();

const environment = z.object({
  PORT: port.default(8000).describe('a port from 1 to 65535'),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()]).default('127.0.0.1').describe('an address or host name'),
  DATA_DIR: z.string().default('./.nightlife').describe('a folder for the embedded database'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('a postgres:// address'),
  PUBLIC_URL: origin.optional().describe('an http:// or https:// address without a path'),
  TRUST_PROXY: commaList(proxy)
    .optional()
    .describe('a comma-separated list of proxy addresses or ranges, or "loopback"'),
  DEV_APP_URLS: commaList(z.url()).default([]).describe('a comma-separated list of addresses of development builds'),
  MAPBOX_TOKEN: mapboxToken.describe('a public Mapbox token, which starts with "pk."'),
  MAPBOX_PHONE_TOKEN: mapboxToken.describe('a public Mapbox token without URL restrictions, for the phone apps'),
  OPERATOR_NAME: z.string().max(200).optional().describe('the name of who runs the server, in at most 200 characters'),
  OPERATOR_CONTACT: z.string().max(200).optional().describe('how to reach them, in at most 200 characters'),
  METRICS_PORT: port.optional().describe('a port from 1 to 65535, for Prometheus metrics'),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1).describe('a number above 0'),
});

/** Each setting with what it takes, for `--help`. */
export const SETTING_DESCRIPTIONS = Object.entries(environment.shape).map(
  ([name, schema]) => [name, schema.description!] as const,
);

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const names = new Set(error.issues.map((issue) => issue.path[0] as keyof typeof environment.shape));
    throw new OperatorError(
      [...names].map((name) => `${name} must be ${environment.shape[name].description}.`).join('\n'),
    );
  }
  return {
    port: data.PORT,
    // For this one name Fastify opens a second listener, whose requests it does not wait for when it closes.
    host: data.HOST === 'localhost' ? '127.0.0.1' : data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    publicUrl: new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).origin,
    trustProxy: data.TRUST_PROXY,
    devAppUrls: data.DEV_APP_URLS,
    mapboxToken: data.MAPBOX_TOKEN ?? null,
    mapboxPhoneToken: data.MAPBOX_PHONE_TOKEN ?? data.MAPBOX_TOKEN ?? null,
    operator: { name: data.OPERATOR_NAME, contact: data.OPERATOR_CONTACT },
    metricsPort: data.METRICS_PORT,
    rateLimitScale: data.RATE_LIMIT_SCALE,
  };
}
