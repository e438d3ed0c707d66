import { z } from 'zod';
import { LIMITS } from '../vocabulary';

// Also lone surrogates, which PostgreSQL cannot store.
const UNPRINTABLE = /[^\P{Cc}\n]|\p{Cs}/u;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Direction marks would reverse the text around a name. The others come along when text is copied.
const STRAY_MARKS = /[\p{Bidi_Control}\u200b\u2060\ufeff]/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

/** Text as it was meant. Without a visible character it is empty. */
function tidy(text: string): string {
  const clean = text.replace(STRAY_MARKS, '').replace(LINE_BREAK, '\n').replaceAll('\t', ' ').normalize().trim();
  return VISIBLE.test(clean) ? clean : '';
}

const typedText =
  (clean: (text: string) => string) =>
  ({ min, max }: { min: number; max: number }) =>
    z
      .string()
      .overwrite(clean)
      .refine((text) => !UNPRINTABLE.test(text), 'control_characters')
      .min(min)
      .max(max);

/** One line of a person's text, stored without extra spaces. A pasted line break is a space. */
export const line = typedText((text) => tidy(text).replace(/\s+/g, ' '));

/** Text that may hold line breaks. */
export const paragraph = typedText(tidy);

export const searchText = line({ min: 0, max: 200 });

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const calendarDate = z.iso.date().regex(/^(19|2\d)/);
export const dateParams = z.object({ id, date: calendarDate });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

// `z.coerce.number()` would read an empty `lat=` as 0.
const queryNumber = (range: z.ZodNumber) =>
  z
    .string()
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e-?\d+)?$/)
    .transform(Number)
    .pipe(range);
export const queryInteger = queryNumber(z.number().int().min(0).max(100_000));
export const queryList = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item));
export const queryFlag = z.stringbool({ truthy: ['true'], falsy: ['false'] });

export const pageFields = {
  limit: queryNumber(z.number().int().min(1).max(LIMITS.page.max)).default(LIMITS.page.usual),
  cursor: z.string().min(1).max(1000).optional(),
};
export const pageQuery = z.object(pageFields);

export const positionFields = { lat: queryNumber(latitude).optional(), lng: queryNumber(longitude).optional() };

export function bothCoordinates({ lat, lng }: { lat?: number | null; lng?: number | null }, context: z.RefinementCtx) {
  if (typeof lat === typeof lng) return;
  context.addIssue({ code: 'custom', path: [typeof lat === 'number' ? 'lng' : 'lat'], message: 'required' });
}

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const person = z.object({ id: z.string(), displayName: z.string(), tag: z.string() });
export type Person = z.infer<typeof person>;
