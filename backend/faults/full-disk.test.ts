import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { useFaultKit } from '@/testing/fault-kit';
import { launch, patching } from '@/testing/server-process';

const kit = useFaultKit();

test('a full disk ends the server with a line that says so, and it starts whole once there is room', async () => {
  const env = { DATA_DIR: kit.folder() };
  const full = join(kit.folder(), 'full');
  // As on a full disk, a file can still be created, and stays empty.
  const nodeArgs = patching(`
    const { writeSync } = fs;
    fs.writeSync = (file, ...rest) => {
      if (file > 2 && fs.existsSync(${JSON.stringify(full)})) throw Object.assign(new Error('no space'), { code: 'ENOSPC' });
      return writeSync(file, ...rest);
    }`);
  const server = await kit.serve(env, { nodeArgs });
  const student = await server.site.member({ name: 'Test Saved' });

  writeFileSync(full, '');
  await expect(student.patch('/me', { displayName: 'Test Unsaved' })).rejects.toThrow();
  expect(await server.exited).toBe(1);
  const tooSoon = launch(['serve'], { env, nodeArgs });
  expect(await tooSoon.exited).toBe(1);
  for (const run of [server, tooSoon]) expect(run.output()).toContain('The disk of DATA_DIR is full.');

  rmSync(full);
  expect((await (await kit.serve(env)).as(student).get('/me')).displayName).toBe('Test Saved');
});
