CREATE TABLE "analyses" (
	"ride_id" uuid PRIMARY KEY NOT NULL,
	"signals" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_exchanges" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_exchanges_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"local_date" date NOT NULL,
	"question" text NOT NULL,
	"reply" text NOT NULL,
	"is_urgent" boolean DEFAULT false NOT NULL,
	"links" json DEFAULT '[]'::json NOT NULL,
	"suggestions" json DEFAULT '[]'::json NOT NULL,
	"proposal" json,
	"is_applied" boolean DEFAULT false NOT NULL,
	"topic" json NOT NULL,
	CONSTRAINT "chat_exchanges_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"code_challenge" text NOT NULL,
	"encrypted_grant" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_states" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"client" text NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"athlete_id" text NOT NULL,
	"scopes" text[] NOT NULL,
	"encrypted_tokens" text NOT NULL,
	CONSTRAINT "connections_user_id_provider_pk" PRIMARY KEY("user_id","provider")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"external_athlete_id" text PRIMARY KEY NOT NULL,
	"customer_reference" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "customers_customer_reference_unique" UNIQUE("customer_reference")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"external_athlete_id" text NOT NULL,
	"source" text NOT NULL,
	"active" boolean NOT NULL,
	"plan" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	CONSTRAINT "entitlements_external_athlete_id_source_pk" PRIMARY KEY("external_athlete_id","source")
);
--> statement-breakpoint
CREATE TABLE "exported_entries" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"athlete_id" text NOT NULL,
	"entry_key" text NOT NULL,
	"is_planned" boolean NOT NULL,
	"date" date NOT NULL,
	"remote_id" text,
	CONSTRAINT "exported_entries_user_id_provider_athlete_id_entry_key_pk" PRIMARY KEY("user_id","provider","athlete_id","entry_key")
);
--> statement-breakpoint
CREATE TABLE "plan_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"availability" json,
	"overrides" json DEFAULT '[]'::json NOT NULL,
	"fitness_estimate" json
);
--> statement-breakpoint
CREATE TABLE "plan_weeks" (
	"user_id" uuid NOT NULL,
	"week_start_date" date NOT NULL,
	"refreshed_date" date NOT NULL,
	"plan" json NOT NULL,
	CONSTRAINT "plan_weeks_user_id_week_start_date_pk" PRIMARY KEY("user_id","week_start_date")
);
--> statement-breakpoint
CREATE TABLE "ride_samples" (
	"ride_id" uuid PRIMARY KEY NOT NULL,
	"samples" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"workout_id" text,
	"workout_name" text NOT NULL,
	"workout_category" text,
	"planned_duration_sec" integer,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"local_date" date NOT NULL,
	"duration_sec" integer NOT NULL,
	"distance_m" double precision NOT NULL,
	"ftp_w" smallint NOT NULL,
	"difficulty_pct" smallint NOT NULL,
	"effort_rating" text,
	"avg_speed_ms" double precision NOT NULL,
	"avg_power_w" double precision,
	"np_w" double precision,
	"intensity_factor" double precision,
	"tss" double precision,
	"is_tss_estimated" boolean NOT NULL,
	"work_kj" double precision,
	"avg_hr" double precision,
	"avg_cadence" double precision,
	"high_intensity_sec" integer NOT NULL,
	"time_in_zone_sec" integer[] NOT NULL,
	"best_powers_w" integer[] NOT NULL,
	"pauses" json NOT NULL,
	"laps" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"ride_id" uuid PRIMARY KEY NOT NULL,
	"upload_state" text NOT NULL,
	"external_upload_id" text,
	"external_activity_id" text,
	"failure" json,
	"attempt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_athlete_id" text NOT NULL,
	"ftp_w" smallint NOT NULL,
	"max_hr" smallint,
	"weight_kg" double precision,
	"units" text NOT NULL,
	"theme" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_external_athlete_id_unique" UNIQUE("external_athlete_id")
);
--> statement-breakpoint
ALTER TABLE "analyses" ADD CONSTRAINT "analyses_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_exchanges" ADD CONSTRAINT "chat_exchanges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_external_athlete_id_customers_external_athlete_id_fk" FOREIGN KEY ("external_athlete_id") REFERENCES "public"."customers"("external_athlete_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exported_entries" ADD CONSTRAINT "exported_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_settings" ADD CONSTRAINT "plan_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_weeks" ADD CONSTRAINT "plan_weeks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_samples" ADD CONSTRAINT "ride_samples_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_exchanges_user_id_sequence_index" ON "chat_exchanges" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "connections_provider_athlete_id_index" ON "connections" USING btree ("provider","athlete_id");--> statement-breakpoint
CREATE INDEX "rides_user_id_local_date_index" ON "rides" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "rides_user_id_started_at_id_index" ON "rides" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");