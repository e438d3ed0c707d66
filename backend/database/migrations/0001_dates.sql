CREATE TABLE "night_facts" (
	"night_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"alone" boolean NOT NULL,
	"own_fields" text[] DEFAULT '{}' NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"title" text,
	"type" text,
	"description" text,
	"poster_id" uuid,
	"venue_name" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"city_id" uuid,
	"time_zone" text DEFAULT 'Europe/Lisbon' NOT NULL,
	"start" text,
	"length_ms" integer,
	CONSTRAINT "night_facts_night_id_sequence_alone_pk" PRIMARY KEY("night_id","sequence","alone")
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "night_artists" DROP CONSTRAINT "night_artists_night_id_nights_id_fk";
--> statement-breakpoint
ALTER TABLE "nights" DROP CONSTRAINT "nights_poster_id_posters_id_fk";
--> statement-breakpoint
ALTER TABLE "nights" DROP CONSTRAINT "nights_city_id_cities_id_fk";
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_occurrence_id_occurrences_id_fk";
--> statement-breakpoint
DROP INDEX "nights_revision_index";--> statement-breakpoint
DROP INDEX "nights_poster_id_index";--> statement-breakpoint
DROP INDEX "notifications_occurrence_id_index";--> statement-breakpoint
DROP INDEX "one_friend_going_alert";--> statement-breakpoint
ALTER TABLE "night_artists" DROP CONSTRAINT "night_artists_night_id_artist_id_pk";--> statement-breakpoint
ALTER TABLE "artist_announcements" ADD COLUMN "reached" jsonb;--> statement-breakpoint
ALTER TABLE "artists" ADD COLUMN "listed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "told" jsonb;--> statement-breakpoint
ALTER TABLE "night_artists" ADD COLUMN "sequence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "night_artists" ADD COLUMN "alone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "nights" ADD COLUMN "date_count" integer;--> statement-breakpoint
ALTER TABLE "nights" ADD COLUMN "draft_end" text;--> statement-breakpoint
ALTER TABLE "nights" ADD COLUMN "version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "sequence" integer;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "artist_id" uuid;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "changes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "later_dates" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "cancelled" jsonb;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "read" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "pushed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "site_state" ADD COLUMN "conversions" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Each run of times takes the night's facts, which all its dates shared until now.
INSERT INTO night_facts (night_id, sequence, alone, title, type, poster_id, venue_name, address, lat, lng, city_id, time_zone, start, length_ms)
	SELECT nights.id, coalesce((run ->> 'from')::int, 0), false, title, type, poster_id, venue_name, address, nights.lat, nights.lng, city_id,
		coalesce(run ->> 'timeZone', cities.time_zone, 'Europe/Lisbon'), run ->> 'start', (run ->> 'lengthMs')::int
	FROM nights LEFT JOIN cities ON cities.id = city_id LEFT JOIN jsonb_array_elements(schedule -> 'runs') run ON true
	WHERE status <> 'deleted';--> statement-breakpoint
INSERT INTO night_artists (night_id, sequence, artist_id, position)
	SELECT night_id, night_facts.sequence, artist_id, position FROM night_artists JOIN night_facts USING (night_id)
	WHERE night_facts.sequence > 0;--> statement-breakpoint
UPDATE nights SET date_count = coalesce((schedule ->> 'count')::int, 1) WHERE NOT weekly;--> statement-breakpoint
UPDATE artists SET listed = false
	WHERE id IN (SELECT artist_id FROM night_artists JOIN nights ON nights.id = night_id GROUP BY 1 HAVING bool_and(status = 'draft'))
		AND NOT EXISTS (SELECT FROM users WHERE users.id = created_by AND role = 'moderator');--> statement-breakpoint
UPDATE notifications SET sequence = occurrences.sequence FROM occurrences WHERE occurrences.id = occurrence_id;--> statement-breakpoint
UPDATE notifications SET changes = '{time}' WHERE kind = 'night_changed';--> statement-breakpoint
UPDATE notifications SET cancelled = jsonb_build_object('title', title) FROM nights WHERE kind = 'night_cancelled' AND nights.id = night_id;--> statement-breakpoint
UPDATE notifications SET artist_id = (
		SELECT billed.artist_id FROM night_artists billed
		LEFT JOIN artist_follows follow ON (follow.artist_id, follow.user_id) = (billed.artist_id, notifications.user_id)
		WHERE billed.night_id = notifications.night_id ORDER BY follow.user_id NULLS LAST, position LIMIT 1)
	WHERE kind = 'artist_nearby';--> statement-breakpoint
ALTER TABLE "night_artists" ADD CONSTRAINT "night_artists_night_id_sequence_alone_artist_id_pk" PRIMARY KEY("night_id","sequence","alone","artist_id");--> statement-breakpoint
ALTER TABLE "night_facts" ADD CONSTRAINT "night_facts_night_id_nights_id_fk" FOREIGN KEY ("night_id") REFERENCES "public"."nights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "night_facts" ADD CONSTRAINT "night_facts_poster_id_posters_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."posters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "night_facts" ADD CONSTRAINT "night_facts_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "night_facts_poster_id_index" ON "night_facts" USING btree ("poster_id");--> statement-breakpoint
CREATE INDEX "revisions_revision_index" ON "revisions" USING btree ("revision");--> statement-breakpoint
ALTER TABLE "night_artists" ADD CONSTRAINT "night_artists_facts" FOREIGN KEY ("night_id","sequence","alone") REFERENCES "public"."night_facts"("night_id","sequence","alone") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_artist_id_index" ON "notifications" USING btree ("artist_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_friend_going_alert" ON "notifications" USING btree ("user_id","actor_id","night_id","sequence") WHERE kind = 'friend_going';--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "title";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "type";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "poster_id";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "venue_name";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "address";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "lat";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "lng";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "city_id";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "schedule";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "weekly";--> statement-breakpoint
ALTER TABLE "nights" DROP COLUMN "revision";--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "occurrence_id";--> statement-breakpoint
-- Raises the site's revision once a transaction, and notes what changed at it. The triggers wait for the commit, so the
-- site's row is the last lock that a transaction takes, and revisions become visible in order.
CREATE OR REPLACE FUNCTION note_revision(changed_kind text, changed_id uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE raised int := nullif(current_setting('nightlife.revision', true), '');
BEGIN
	IF raised IS NULL THEN
		UPDATE site_state SET revision = revision + 1 RETURNING revision INTO raised;
		PERFORM set_config('nightlife.revision', raised::text, true);
	END IF;
	INSERT INTO revisions (id, kind, revision) VALUES (changed_id, changed_kind, raised)
		ON CONFLICT (id) DO UPDATE SET revision = raised WHERE revisions.revision <> raised;
END $$;--> statement-breakpoint
-- Its arguments are the kind of thing that the row belongs to, and the column that holds that thing's id.
CREATE OR REPLACE FUNCTION revise_board() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM note_revision(TG_ARGV[0], (coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[1])::uuid);
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE OR REPLACE FUNCTION revise_nights_of_artist() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM note_revision('night', night_id) FROM night_artists WHERE artist_id = NEW.id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_board AFTER INSERT OR UPDATE OR DELETE ON nights
	DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_board('night', 'id');--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_board AFTER INSERT OR UPDATE OR DELETE ON night_facts
	DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_board('night', 'night_id');--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_board AFTER INSERT OR UPDATE OR DELETE ON night_artists
	DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_board('night', 'night_id');--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_board AFTER INSERT OR UPDATE OR DELETE ON cities
	DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_board('city', 'id');--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_board AFTER UPDATE OF university_id ON users
	DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.role <> 'student' AND NEW.university_id IS DISTINCT FROM OLD.university_id)
	EXECUTE FUNCTION revise_board('organizer', 'id');--> statement-breakpoint
CREATE CONSTRAINT TRIGGER revise_board AFTER UPDATE OF name ON artists
	DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_nights_of_artist();
