import { sql, type SQLWrapper } from 'drizzle-orm';
import { artists } from '@/database/schema';

export const isFollowedBy = (userId: string | SQLWrapper) =>
  sql<boolean>`exists (select from artist_follows follow where follow.artist_id = artists.id and follow.user_id = ${userId})`;

export const artistFields = (viewerId: string) => ({
  id: artists.id,
  name: artists.name,
  following: isFollowedBy(viewerId),
});
