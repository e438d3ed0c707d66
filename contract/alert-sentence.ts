import type { Alert } from './schemas/accounts';
import type { Language } from './vocabulary';

const english = (name: string, venue: string) => ({
  artist_nearby: `${name} plays near you`,
  friend_request: `${name} sent you a friend request`,
  friend_going: `${name} is going`,
  night_cancelled: 'Cancelled',
  night_hidden: 'Hidden while moderators look at it',
  night_restored: 'It is listed again',
  time: 'It has a new time',
  venue: `It moved to ${venue}`,
  both: `It has a new time, and moved to ${venue}`,
  audience: 'It is now only for other universities, so you are no longer going',
});

const portuguese: typeof english = (name, venue) => ({
  artist_nearby: `${name} toca perto de ti`,
  friend_request: `${name} enviou-te um pedido de amizade`,
  friend_going: `${name} vai`,
  night_cancelled: 'Foi cancelada',
  night_hidden: 'Está oculta enquanto os moderadores a analisam',
  night_restored: 'Voltou a estar visível',
  time: 'Mudou de hora',
  venue: `Mudou de local: ${venue}`,
  both: `Mudou de hora e de local: ${venue}`,
  audience: 'Passou a ser só para outras universidades, por isso já não vais',
});

/** Who did what, for the list of alerts and for a push alike. */
export function alertSentence(language: Language, { kind, changes, person, artistName, venueName }: Alert): string {
  const sentences = (language === 'en' ? english : portuguese)(
    person?.displayName ?? artistName ?? '',
    venueName ?? '',
  );
  if (kind === 'night_changed') return sentences[changes.length > 1 ? 'both' : (changes[0] ?? 'time')];
  return sentences[changes.includes('audience') ? 'audience' : kind];
}
