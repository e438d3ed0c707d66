export const occurrenceKey = ({ id, occurrenceDate }: { id: string; occurrenceDate: string | null }) =>
  `${id} ${occurrenceDate}`;
