import type { Card, Section, Today } from '@nightlife/contract';
import { LIMITS, SECTIONS } from '@nightlife/contract/vocabulary';
import { occurrenceKey } from './occurrence-key';

const NOW_FOLDS_AFTER = 3;

export type Fold = `${Section}-${'far' | 'rest'}`;

export type TodayRow = { key: string; section: Section } & (
  | { kind: 'heading' }
  | { kind: 'quiet' }
  | { kind: 'card'; card: Card }
  | { kind: 'far' | 'rest'; fold: Fold; open: boolean; count: number; partial: boolean }
  | { kind: 'more' }
);

export const isFar = (card: Pick<Card, 'distanceKm'>) => (card.distanceKm ?? 0) > LIMITS.nearbyKm;

const inListOrder = (a: Card, b: Card) =>
  (a.distanceKm ?? 0) - (b.distanceKm ?? 0) || Date.parse(a.startAt) - Date.parse(b.startAt);

/** The wanted cards at this moment: ended nights are gone, and those that started since loading are in Now. */
export function cardsAt(
  today: Today,
  now: number,
  wanted: (card: Card) => boolean = () => true,
): Record<Section, Card[]> {
  const cards: Record<Section, Card[]> = { now: [], later: [], tonight: [], weekend: [] };
  const seen = new Set<string>();
  for (const section of SECTIONS) {
    for (const card of today[section].items) {
      if (Date.parse(card.endAt) <= now || seen.has(occurrenceKey(card)) || !wanted(card)) continue;
      seen.add(occurrenceKey(card));
      cards[Date.parse(card.startAt) <= now ? 'now' : section].push(card);
    }
  }
  cards.now.sort(inListOrder);
  return cards;
}

/** Lays the sections out as one list, with far nights and the tail of a long Now folded away. */
export function todayRows(
  cards: Record<Section, Card[]>,
  hasMore: (section: Section) => boolean,
  isOpen: (fold: Fold) => boolean,
): TodayRow[] {
  const anyNear = SECTIONS.some((section) => cards[section].some((card) => !isFar(card)));

  return SECTIONS.flatMap((section) => {
    const near = cards[section].filter((card) => !isFar(card));
    const far = cards[section].filter(isFar);
    const partial = hasMore(section);
    const heading: TodayRow = { kind: 'heading', key: section, section };
    if (cards[section].length === 0 && !partial)
      return anyNear && section === 'tonight' ? [heading, { kind: 'quiet', key: 'quiet', section }] : [];

    const cardRows = (some: Card[]) =>
      some.map((card): TodayRow => ({ kind: 'card', key: occurrenceKey(card), section, card }));
    const more: TodayRow[] = partial ? [{ kind: 'more', key: `${section}-more`, section }] : [];
    const folded = (kind: 'far' | 'rest', some: Card[], tail: TodayRow[]): TodayRow[] => {
      const fold: Fold = `${section}-${kind}`;
      const row = { kind, key: fold, section, fold, open: isOpen(fold), count: some.length, partial: tail.length > 0 };
      return row.open ? [row, ...cardRows(some), ...tail] : [row];
    };

    // Pages come nearest first, so the next one continues the far nights if there are any.
    const nearTail = far.length === 0 ? more : [];
    const shown = section === 'now' ? NOW_FOLDS_AFTER : near.length;
    return [
      heading,
      ...cardRows(near.slice(0, shown)),
      ...(near.length > shown ? folded('rest', near.slice(shown), nearTail) : nearTail),
      ...(far.length > 0 ? folded('far', far, more) : []),
    ];
  });
}
