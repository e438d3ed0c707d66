// Free of zod, so that the app's first screen can import it without loading the schemas.

export const NIGHT_TYPES = [
  'party',
  'academic_night',
  'clubbing',
  'dj_set',
  'concert',
  'disco_bar',
  'course_dinner',
  'academic_week',
  'festival',
  'street_festival',
  'village_festival',
  'barbecue',
  'bonfire',
  'samba',
] as const;
export type NightType = (typeof NIGHT_TYPES)[number];

export const SECTIONS = ['now', 'later', 'tonight', 'weekend', 'upcoming'] as const;
export type Section = (typeof SECTIONS)[number];

export const NIGHT_STATUSES = ['draft', 'published', 'hidden', 'deleted'] as const;
export type NightStatus = (typeof NIGHT_STATUSES)[number];

export const ROLES = ['student', 'organizer', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const TIME_ZONES = ['Europe/Lisbon', 'Atlantic/Madeira', 'Atlantic/Azores'] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

export const OPTIONAL_ALERT_KINDS = ['artist_nearby', 'friend_request', 'friend_going'] as const;
export const ALERT_KINDS = [
  ...OPTIONAL_ALERT_KINDS,
  'night_changed',
  'night_cancelled',
  'night_hidden',
  'night_restored',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** What an alert says has changed. `audience` is why a mark was cancelled although its night goes on. */
export const ALERT_CHANGES = ['time', 'venue', 'audience'] as const;
export type AlertChange = (typeof ALERT_CHANGES)[number];

/** What each date of a night has of its own. The start goes with the end, and a venue's name with its point. */
export const DATE_FIELDS = ['title', 'type', 'description', 'posterId', 'lineup', 'venue', 'times'] as const;
export type DateField = (typeof DATE_FIELDS)[number];

export const NIGHT_GROUPS = ['drafts', 'upcoming', 'past'] as const;
export type NightGroup = (typeof NIGHT_GROUPS)[number];

/** Why a night is hidden. It is listed again once none of them holds. */
export const HIDING_CAUSES = ['reports', 'moderator', 'suspension'] as const;
export type HidingCause = (typeof HIDING_CAUSES)[number];

export const DECISIONS = ['hide', 'restore', 'dismiss', 'suspend', 'lift', 'merge_artist', 'remove_artist'] as const;
export type DecisionKind = (typeof DECISIONS)[number];

export const LANGUAGE_TAGS = ['pt-PT', 'en'] as const;
export type Language = (typeof LANGUAGE_TAGS)[number];
export const LANGUAGE_NAMES: Record<Language, string> = { 'pt-PT': 'Português', en: 'English' };

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const APP_NAME = 'Nightlife Guide';
export const API_PREFIX = '/api/v1';
export const APP_REDIRECT_URI = 'nightlife://auth';
/** Before a night's link, it opens the web app in place of the night's public page. */
export const IN_APP_PREFIX = '/app';
/** Where a device keeps its session token. A night's public page looks for it too. */
export const SESSION_KEY = 'session-token';

export const LEGAL_PAGES = ['privacy', 'terms', 'delete-account', 'credits'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const LIMITS = {
  minimumAge: 16,
  displayName: { min: 2, max: 40 },
  title: { min: 3, max: 80 },
  password: { min: 10, max: 200 },
  description: 500,
  reportReason: 300,
  reportsOnCase: 200,
  lineup: 30,
  nightHours: 24,
  posterEdge: 1600,
  posterBytes: 10 * 1024 * 1024,
  page: { usual: 30, max: 100 },
  peopleQuery: 2,
  friendsOnCard: 3,
  watchedNights: 200,
  nearbyKm: 50,
} as const;
