ALTER TABLE "artists" ADD COLUMN "search_line" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "universities" ADD COLUMN "aliases" text[] DEFAULT '{}' NOT NULL;