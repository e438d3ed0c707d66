// Keeps a small database as this release stores it, for later releases to open. Run it once for each release.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants } from 'node:zlib';
import { Site } from './client';
import { answersOf, liveIn } from './lived-in-site';
import { removeFolder, runCommand, startServer, temporaryFolder } from './server-process';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const fixture = fileURLToPath(new URL(`../faults/fixtures/${version}`, import.meta.url));
const env = { DATA_DIR: temporaryFolder() };

const server = await startServer({ env });
const life = await liveIn(await Site.at(server.url));
const answers = await answersOf(server.url, life);
const madeAt = new Date();
await server.stop();

removeFolder(fixture);
mkdirSync(fixture, { recursive: true });
const { status, stderr } = runCommand(['backup', join(fixture, 'nightlife.backup')], env);
if (status !== 0) throw new Error(stderr);

const archive = execFileSync('tar', ['-cf', '-', '--numeric-owner', 'postgres'], {
  cwd: env.DATA_DIR,
  maxBuffer: Infinity,
});
// A wide window, since a cluster holds several copies of the same system tables.
const params = { [constants.BROTLI_PARAM_QUALITY]: 10, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(join(fixture, 'data-dir.tar.br'), brotliCompressSync(archive, { params }));
writeFileSync(join(fixture, 'answers.json.br'), brotliCompressSync(JSON.stringify({ madeAt, life, answers })));
removeFolder(env.DATA_DIR);
console.log(`Made ${fixture}`);
