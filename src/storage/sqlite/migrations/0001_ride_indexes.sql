ALTER TABLE `rides` ADD `start_epoch_sec` real GENERATED ALWAYS AS (iif(json_valid(overview_json), unixepoch(overview_json ->> 'startedAt', 'subsec'), null)) VIRTUAL;--> statement-breakpoint
ALTER TABLE `rides` ADD `best_powers_json` text GENERATED ALWAYS AS (iif(json_valid(overview_json), overview_json -> 'bestPowersW', null)) VIRTUAL;--> statement-breakpoint
CREATE INDEX `rides_by_start` ON `rides` (`start_epoch_sec`,`best_powers_json`);--> statement-breakpoint
CREATE INDEX `rides_by_owner` ON `rides` (`owner_user_id`,`state`,`sync_state`);