CREATE TABLE `ride_details` (
	`ride_id` text PRIMARY KEY NOT NULL,
	`laps_json` text NOT NULL,
	`pauses_json` text NOT NULL,
	`sample_columns_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rides` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`owner_user_id` text,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`upload_state` text DEFAULT 'none' NOT NULL,
	`external_activity_id` text,
	`overview_json` text,
	`checkpoint_json` text
);
--> statement-breakpoint
CREATE TABLE `sample_blocks` (
	`ride_id` text NOT NULL,
	`start_t` integer NOT NULL,
	`distance_m` real NOT NULL,
	`sample_columns_json` text NOT NULL,
	PRIMARY KEY(`ride_id`, `start_t`)
);
