import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

// Runs the built command as an operator would, for the fault tests and the browser tests alike.

/** The package check sets INSTALLED_COMMAND to try an installed copy instead. */
export const BUILT_COMMAND =
  process.env.INSTALLED_COMMAND ?? fileURLToPath(new URL('../dist/nightlife.js', import.meta.url));

/** A new empty folder. Whoever asks for it removes it. */
export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'nightlife-'));
export const removeFolder = (folder) => rmSync(folder, { recursive: true, force: true });

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// A working folder and an environment of its own, so that a developer's .env or DATABASE_URL never reaches a test.
const isolated = (folder, env) => ({
  cwd: folder,
  env: { PATH: process.env.PATH, DATA_DIR: join(folder, 'data'), ...env },
});

/** Starts the command without waiting for it. `exited` gives its exit status, or the signal that ended it. */
export function launch(args, { env = {}, nodeArgs = [], program = BUILT_COMMAND } = {}) {
  const folder = temporaryFolder();
  const child = spawn(process.execPath, [...nodeArgs, program, ...args], isolated(folder, env));
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (printed += text));

  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([status, signal]) => {
    process.off('exit', kill);
    removeFolder(folder);
    return status ?? signal;
  });
  return {
    child,
    exited,
    output: () => printed,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Starts a server on a free port, or on `env.PORT`, and waits until it is healthy. */
export async function startServer({ command = 'serve', env = {}, ...options } = {}) {
  const PORT = String(env.PORT ?? (await freePort()));
  const server = launch([command], { env: { ...env, PORT }, ...options });
  const url = `http://localhost:${PORT}`;

  let ended = false;
  void server.exited.then(() => (ended = true));
  while (!ended && !server.output().includes('Nightlife is at')) await sleep(20);
  if (ended) throw new Error(`nightlife ${command} ended before it served:\n${server.output()}`);

  const health = await fetch(`${url}/api/v1/health`);
  const report = await health.text();
  if (health.ok) return { ...server, url };
  await server.stop();
  throw new Error(`nightlife ${command} is not healthy: ${report}`);
}

/** Runs a command to its end. */
export function runCommand(args, env = {}, program = BUILT_COMMAND) {
  const folder = temporaryFolder();
  const { status, stdout, stderr } = spawnSync(process.execPath, [program, ...args], {
    ...isolated(folder, env),
    encoding: 'utf8',
    timeout: 120_000,
  });
  removeFolder(folder);
  return { status, stdout, stderr };
}

/** Node's arguments to run `code` in the server before it starts, with `fs` to patch. */
export const patching = (code) => [
  '--import',
  `data:text/javascript,${encodeURIComponent(
    `import fs from 'node:fs'; import module from 'node:module'; ${code}; module.syncBuiltinESMExports();`,
  )}`,
];
