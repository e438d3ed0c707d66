import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openDatabase } from '@/database/open';
import { PASSWORD } from '@/testing/client';
import { errorsOf, useFaultKit } from '@/testing/fault-kit';
import { POSTGRES_URL } from '@/testing/scratch-database';

const kit = useFaultKit();
const POSITION = 'lat=40.123456&lng=-8.654321';

test('the output holds no position, token or password, even of requests that fail', async () => {
  const place = POSTGRES_URL ? { databaseUrl: await kit.postgresUrl() } : { dataDir: kit.folder() };
  // Makes real queries fail, with errors whose details quote the row.
  const database = await openDatabase(place);
  await database.db.execute(sql`alter table accounts add check (username <> 'doomed-account')`);
  await database.db.execute(sql`alter table night_facts add check (title <> 'Doomed night')`);
  await database.close();

  const { site, ...server } = await kit.serve({ DATABASE_URL: place.databaseUrl, DATA_DIR: place.dataDir });
  const organizer = await site.organizer();
  const { grant } = await site.submit('sign-in', { username: organizer.username });
  const doomedNight = await organizer.nightBody({ title: 'Doomed night', lat: 40.123456, lng: -8.654321 });
  const answers = [
    await organizer.send('GET', `/today?${POSITION}`),
    await organizer.send('GET', `/nights?${POSITION}&scope=never`),
    await organizer.send('GET', `/nowhere?${POSITION}`),
    await organizer.send('GET', `/nights/%zz?${POSITION}`),
    await organizer.send('POST', '/auth/session', `{"code":"${grant.code}"`),
    await organizer.send('POST', `/nights?${POSITION}`, doomedNight),
    await site.submit('sign-up', { username: 'doomed-account' }),
  ];
  await fetch(`${server.url}/assets/missing?${POSITION}`);
  await (await organizer.connect()).emitWithAck('going:watch', { nightIds: [organizer.token] });
  await server.stop();

  expect(answers.map(({ status }) => status)).toEqual([200, 400, 404, 400, 400, 500, 500]);
  expect(errorsOf(server).map(({ during }) => during)).toEqual(['POST /api/v1/nights', 'POST /api/v1/auth/sign-up']);
  const { token, recoveryCode } = organizer;
  for (const secret of ['40.123456', '8.654321', PASSWORD, '$argon2', token, recoveryCode, grant.code])
    expect(server.output()).not.toContain(secret);
});
