CREATE TABLE `health_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`value` real NOT NULL,
	`workout_type` text,
	`kcal` real
);
--> statement-breakpoint
CREATE INDEX `health_samples_date` ON `health_samples` (`type`,`date`);--> statement-breakpoint
CREATE INDEX `health_samples_start` ON `health_samples` (`type`,`start`);--> statement-breakpoint
CREATE TABLE `health_reads` (
	`type` text PRIMARY KEY NOT NULL,
	`read_at` integer NOT NULL,
	`has_history` integer DEFAULT false NOT NULL
);
