import { TIME_ZONES } from '@nightlife/contract';
import { doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { generatedId } from './columns';

export const cities = pgTable('cities', {
  id: generatedId(),
  name: text().notNull(),
  searchName: text().notNull().unique(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text({ enum: TIME_ZONES }).notNull(),
  municipalityCode: text().notNull(),
});

export const universities = pgTable('universities', {
  id: generatedId(),
  name: text().notNull(),
  searchName: text().notNull().unique(),
  shortName: text().notNull(),
  aliases: text().array().notNull().default([]),
  cityId: uuid()
    .notNull()
    .references(() => cities.id),
});

export type CityRow = typeof cities.$inferSelect;
