ALTER TABLE "artists" ADD COLUMN "search_line" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "archived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "universities" ADD COLUMN "aliases" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "attendances_current" ON "attendances" USING btree ("user_id","end_at","occurrence_id") WHERE not archived;