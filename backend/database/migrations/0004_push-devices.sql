ALTER TABLE "sessions" ADD COLUMN "push_platform" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_language" text;