import { createHmac } from 'node:crypto';
import { only, type Db } from '@/database/database';
import { siteState } from '@/database/schema';
import type { Services } from '@/features/routing';
import { networkOf } from '@/foundation/network';

/** The key is in the database, so that every server gives an address the same hash. */
export async function loadAddressHasher(db: Db): Promise<Services['addressOf']> {
  const { addressKey } = only(await db.select().from(siteState));
  return ({ ip }) => createHmac('sha256', addressKey).update(networkOf(ip)).digest('base64url');
}
