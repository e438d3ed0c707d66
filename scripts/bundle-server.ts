import { chmodSync, readFileSync } from 'node:fs';
import { build } from 'esbuild';

const outfile = 'backend/dist/nightlife.js';
// The root package depends only on what cannot be bundled: native code and packages that read their own files.
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };

await build({
  entryPoints: ['backend/server/command.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`,
  },
});
chmodSync(outfile, 0o755);
