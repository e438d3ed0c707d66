// Installs the last commit as an operator would, from `npm pack` and from a git URL, and tests each copy.
// Name one of the two, "pack" or "git", to check only that one.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const project = fileURLToPath(new URL('..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'nightlife-package-'));
const clone = join(scratch, 'clone');

function run(cwd: string, [program, ...args]: [string, ...string[]], env = {}) {
  console.log(`\n$ ${program} ${args.join(' ')}`);
  execFileSync(program, args, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });
}

/** Each gives what to pass to `npm install`. */
const SOURCES: Record<string, () => string> = {
  git: () => `git+${pathToFileURL(clone).href}`,
  pack() {
    run(clone, ['npm', 'pack', '--loglevel', 'warn', '--pack-destination', scratch]);
    const tarball = readdirSync(scratch).find((name) => name.endsWith('.tgz'))!;
    return join(scratch, tarball);
  },
};

function check(name: string, source: string) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  // Without it npm would look for a project in the folders above.
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, ['npm', 'install', '--no-audit', '--no-fund', source]);

  const command = join(folder, 'node_modules/.bin/nightlife');
  run(folder, [command, '--help']);
  const tests = ['backend/faults/installed.test.ts', 'backend/faults/demo.test.ts'];
  run(project, ['npx', 'vitest', 'run', ...tests], { INSTALLED_COMMAND: command });
}

try {
  const only = process.argv[2];
  if (only && !(only in SOURCES)) throw new Error(`Expected "pack" or "git", not "${only}".`);
  run(scratch, ['git', 'clone', '--quiet', project, clone]);
  for (const [name, source] of Object.entries(SOURCES)) if (!only || only === name) check(name, source());
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
