CREATE SEQUENCE "public"."command_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint DEFAULT nextval('command_sequence') NOT NULL,
	"device_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_pct" double precision,
	"status" text NOT NULL,
	"failure_reason" text,
	"trigger_type" text NOT NULL,
	"trigger_snapshot" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deadline" timestamp (3) with time zone,
	"acked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text,
	"owner_id" uuid,
	"name" text NOT NULL,
	"stroke_time_s" integer NOT NULL,
	"invert" boolean NOT NULL,
	"max_run_s" integer NOT NULL,
	"temp_offset_c" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"first_config_version" integer NOT NULL,
	"last_stop_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_serial_unique" UNIQUE("serial")
);
--> statement-breakpoint
CREATE TABLE "instances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"device_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"temp_c" double precision NOT NULL,
	CONSTRAINT "readings_pkey" PRIMARY KEY("device_id","at") INCLUDE ("temp_c")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thermo_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_pct" double precision,
	"enabled" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"first_config_version" integer NOT NULL,
	"direction" text NOT NULL,
	"threshold_c" double precision NOT NULL,
	"threshold_hundredths" integer GENERATED ALWAYS AS (floor(threshold_c * 100 + 0.5)) STORED,
	"hysteresis_c" double precision NOT NULL,
	"starts_armed" boolean NOT NULL,
	"last_fired_at" timestamp (3) with time zone,
	CONSTRAINT "thermo_events_threshold" UNIQUE("device_id","direction","threshold_hundredths")
);
--> statement-breakpoint
CREATE TABLE "timers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_pct" double precision,
	"enabled" boolean NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"first_config_version" integer NOT NULL,
	"time" text NOT NULL,
	"days" integer NOT NULL,
	"mode" text NOT NULL,
	"duration_s" integer,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tokens_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_id" uuid NOT NULL,
	"access_hash" text NOT NULL,
	"access_expires_at" timestamp (3) with time zone NOT NULL,
	"refresh_hash" text NOT NULL,
	"refresh_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tokens_access_hash_unique" UNIQUE("access_hash"),
	CONSTRAINT "tokens_refresh_hash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"serial" text PRIMARY KEY NOT NULL,
	"claim_code_hash" text NOT NULL,
	"secret_hash" text NOT NULL,
	"firmware" text,
	"connection_id" text,
	"last_seen" timestamp (3) with time zone,
	"state" jsonb DEFAULT '{"configVersion":0,"motorState":"stopped","positionPct":0,"targetPct":null,"tempC":null,"warnings":[],"armedEventIds":[]}'::jsonb NOT NULL,
	"reported_at" timestamp (3) with time zone,
	"config_version" integer DEFAULT 0 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"reset_token_hash" text,
	"reset_expires_at" timestamp (3) with time zone,
	"temp_unit" text DEFAULT 'C' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_reset_token_hash_unique" UNIQUE("reset_token_hash")
);
--> statement-breakpoint
ALTER TABLE "commands" ADD CONSTRAINT "commands_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_serial_units_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."units"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thermo_events" ADD CONSTRAINT "thermo_events_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timers" ADD CONSTRAINT "timers_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "commands_activity" ON "commands" USING btree ("device_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "commands_sent" ON "commands" USING btree ("deadline") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "devices_owner" ON "devices" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "timers_device" ON "timers" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "tokens_session" ON "tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "tokens_refresh_expiry" ON "tokens" USING btree ("refresh_expires_at");