import { z } from 'zod';
import { LIMITS } from '../vocabulary';

// Also refuses lone surrogates, which PostgreSQL cannot store, and the marks that reverse the text around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/u;
const printable = z.string().refine((text) => !UNPRINTABLE.test(text), 'control_characters');
const tidy = (text: string) => text.normalize().replace(/\s+/g, ' ').trim();

/** One line of a person's text, stored without extra spaces. */
export const line = ({ min, max }: { min: number; max: number }) => printable.overwrite(tidy).min(min).max(max);

/** Text that may hold line breaks. */
export const paragraph = ({ min, max }: { min: number; max: number }) =>
  z
    .string()
    .refine((text) => !UNPRINTABLE.test(text.replace(/[\t\r\n]/g, '')), 'control_characters')
    .overwrite((text) => text.normalize().replace(/\r\n?/g, '\n').trim())
    .min(min)
    .max(max);

export const searchText = z
  .string()
  .overwrite(tidy)
  .max(200)
  .refine((text) => !UNPRINTABLE.test(text), 'control_characters');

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
