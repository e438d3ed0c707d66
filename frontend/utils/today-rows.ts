import type { Section } from '@nightlife/contract';
import { SECTIONS } from '@nightlife/contract/vocabulary';
import type { ListedCard } from '@/services/api/today';
import { occurrenceKey } from './occurrence-key';
import type { PlacedCard, Sections } from './today-sections';

const NOW_FOLDS_AFTER = 3;

export type Fold = `${Section}-${'far' | 'rest'}`;

export type TodayRow = { key: string; section: Section } & (
  | { kind: 'heading' | 'quiet' | 'more' }
  | { kind: 'day'; date: string; isTomorrow: boolean }
  | { kind: 'card'; card: ListedCard; far: boolean }
  | { kind: 'far' | 'rest'; fold: Fold; open: boolean; count: number; partial: boolean }
);

export const hasNear = (sections: Sections) => SECTIONS.some((section) => sections[section].some(({ far }) => !far));

interface Layout {
  hasMore: (section: Section) => boolean;
  isOpen: (fold: Fold) => boolean;
  /** Whether the list is the server's own and whole, and so may say that nothing else starts tonight. */
  complete: boolean;
}

/** Lays the sections out as one list, with far nights and the tail of a long Now folded away. */
export function todayRows(sections: Sections, { hasMore, isOpen, complete }: Layout): TodayRow[] {
  return SECTIONS.flatMap((section) => {
    const near = sections[section].filter(({ far }) => !far);
    const far = sections[section].filter(({ far }) => far);
    const partial = hasMore(section);
    const heading: TodayRow = { kind: 'heading', key: section, section };
    if (sections[section].length === 0 && !partial)
      return section === 'tonight' && complete && hasNear(sections)
        ? [heading, { kind: 'quiet', key: 'quiet', section }]
        : [];

    const cardRows = (some: PlacedCard[]) =>
      some.flatMap(({ card, far }, at): TodayRow[] => {
        const row: TodayRow = { kind: 'card', key: occurrenceKey(card), section, card, far };
        const date = card.occurrenceDate;
        if (section !== 'upcoming' || date === some[at - 1]?.card.occurrenceDate) return [row];
        return [{ kind: 'day', key: `day ${row.key}`, section, date, isTomorrow: date === sections.tomorrow }, row];
      });
    const more: TodayRow[] = partial ? [{ kind: 'more', key: `${section}-more`, section }] : [];
    const folded = (kind: 'far' | 'rest', some: PlacedCard[], tail: TodayRow[]): TodayRow[] => {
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
