import { expect, test } from 'vitest';
import { useFaultKit } from '@/testing/fault-kit';

const KILLS = 20;
const kit = useFaultKit();

/** Sends writes until the server is gone. Any answer but a success fails the test. */
async function untilKilled(write) {
  try {
    for (;;) await write();
  } catch (error) {
    if (!(error instanceof TypeError && error.cause)) throw error;
  }
}

async function everyNightOf(organizer, cursor = '') {
  const { items, nextCursor } = await organizer.get(`/me/nights?limit=100${cursor}`);
  return nextCursor ? [...items, ...(await everyNightOf(organizer, `&cursor=${nextCursor}`))] : items;
}

test(`${KILLS} kills during writes lose nothing that was acknowledged`, { timeout: 400_000 }, async () => {
  const env = { DATA_DIR: kit.folder(), RATE_LIMIT_SCALE: '1000' };
  let server = await kit.serve(env);
  const organizer = await server.site.organizer();
  const body = await organizer.nightBody();
  const students = await server.site.members(3);
  const published = [];
  const marked = [];

  for (let round = 0; round < KILLS; round++) {
    const { as, stop } = server;
    let acknowledged = 0;
    // A different point in each round, and a few milliseconds into the other writers' transactions.
    const count = () => ++acknowledged === 3 + round && setTimeout(() => stop('SIGKILL'), round % 7);
    await Promise.all(
      students.map((student) =>
        untilKilled(async () => {
          const night = await as(organizer).post('/nights', body);
          published.push(night.id);
          count();
          await as(student).go(night);
          marked.push(night.id);
          count();
        }),
      ),
    );
    expect(await server.exited).toBe('SIGKILL');

    server = await kit.serve(env);
    const kept = await everyNightOf(server.as(organizer));
    const counts = new Map(kept.map(({ id, goingCount }) => [id, goingCount]));
    expect(published.filter((id) => !counts.has(id))).toEqual([]);
    expect(marked.filter((id) => counts.get(id) !== 1)).toEqual([]);
  }

  // A mark that was cut short is there whole or not at all.
  for (const { id, goingCount } of await everyNightOf(server.as(organizer))) {
    const seen = await Promise.all(students.map((student) => server.as(student).get(`/nights/${id}`)));
    expect(seen.filter(({ going }) => going)).toHaveLength(goingCount);
  }
});
