import { z } from 'zod';
import { TIME_ZONES } from '../vocabulary';
import { id, latitude, line, longitude } from './common';

export const city = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.enum(TIME_ZONES),
});
export type City = z.infer<typeof city>;

export const university = z.object({
  id: z.string(),
  name: z.string(),
  shortName: z.string(),
  cityId: z.string(),
  /** Its schools, their initials, and its English and former names. */
  aliases: z.array(z.string()),
});
export type University = z.infer<typeof university>;

export const artist = z.object({ id: z.string(), name: z.string(), following: z.boolean() });
export type Artist = z.infer<typeof artist>;

const pointInCity = z.object({ lat: z.number(), lng: z.number(), cityId: z.string() });

export const addressMatch = pointInCity.extend({
  label: z.string(),
  /** The two parts of the label of a venue. Null for a street or a town. */
  venue: z.object({ name: z.string(), address: z.string() }).nullable(),
});
export type AddressMatch = z.infer<typeof addressMatch>;

export const pointDescription = pointInCity.extend({
  municipality: z.string(),
  /** The nearest street, landmark or village. */
  nearby: z.object({ name: z.string(), meters: z.number() }),
});
export type PointDescription = z.infer<typeof pointDescription>;

// A city's time zone follows from where it is.
export const cityInput = z.object({ name: line({ min: 2, max: 60 }), lat: latitude, lng: longitude });
export type CityInput = z.infer<typeof cityInput>;

export const universityInput = z.object({
  name: line({ min: 2, max: 120 }),
  shortName: line({ min: 1, max: 20 }),
  cityId: id,
  aliases: z
    .array(line({ min: 1, max: 200 }))
    .max(200)
    .optional(),
});
export type UniversityInput = z.infer<typeof universityInput>;

export const artistInput = z.object({ name: line({ min: 1, max: 80 }) });
export type ArtistInput = z.infer<typeof artistInput>;

/** An edit of a catalog row. `was` is the row as its editor showed it: if that has changed since, nothing is saved. */
export const editOf = <Shape extends z.ZodRawShape>(input: z.ZodObject<Shape>) =>
  input.partial().extend({ was: z.record(z.string(), z.unknown()).optional() });
