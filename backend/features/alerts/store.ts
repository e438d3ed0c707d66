import type { AlertKind } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { canSee, type Audience, type Onlooker } from '@/features/nights/visibility';

interface Recipient {
  id: string;
  alerts: Partial<Record<AlertKind, boolean>>;
}

interface NewAlert {
  kind: AlertKind;
  nightId?: string;
  occurrenceId?: number;
  actorId?: string;
}

/** Stores an alert, in the transaction of its cause, for those who want its kind and have not had it. */
export async function storeAlerts(tx: Db, recipients: Recipient[], { kind, nightId, occurrenceId, actorId }: NewAlert) {
  const userIds = recipients.filter(({ alerts }) => alerts[kind] !== false).map(({ id }) => id);
  if (userIds.length === 0) return;
  const now = sql`${new Date().toISOString()}::timestamptz`;
  await tx.execute(sql`
    insert into notifications (user_id, kind, night_id, occurrence_id, actor_id, sent_at, push_due_at)
    select recipient.id, ${kind}, ${nightId ?? null}::uuid, ${occurrenceId ?? null}::int, ${actorId ?? null}::uuid, ${now},
      (select ${now} from sessions where user_id = recipient.id and push_token is not null limit 1)
    from unnest(${sql.param(userIds)}::uuid[]) as recipient (id)
    on conflict do nothing`);
}

/** An alert about a night reaches only those who may see it, except that attendees hear of a cancellation. */
export function mayReach(recipient: Onlooker, kind: AlertKind, night: Audience | null): boolean {
  return kind === 'friend_request' || kind === 'night_cancelled' || (night !== null && canSee(recipient, night));
}
