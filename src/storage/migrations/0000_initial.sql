CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`category_id` text NOT NULL,
	`month` text,
	`limit_cents` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text,
	`kind` text NOT NULL,
	`icon` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recurring_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`amount_cents` integer NOT NULL,
	`kind` text NOT NULL,
	`category_id` text NOT NULL,
	`note` text,
	`interval` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`next_due` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`origin` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`kind` text NOT NULL,
	`category_id` text NOT NULL,
	`note` text,
	`recurring_id` text
);
--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `transactions_recurring` ON `transactions` (`recurring_id`);--> statement-breakpoint
CREATE TABLE `goal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`goal_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`value` real NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `goal_entries_goal` ON `goal_entries` (`goal_id`,`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`unit` text NOT NULL,
	`start_value` real NOT NULL,
	`target_value` real NOT NULL,
	`start_date` text NOT NULL,
	`deadline` text,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habit_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`done` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `habit_checks_habit` ON `habit_checks` (`habit_id`,`date`,`done`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`schedules` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `manual_health_samples` (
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
CREATE INDEX `manual_health_samples_type` ON `manual_health_samples` (`type`,`date`);--> statement-breakpoint
CREATE TABLE `food_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`origin` text NOT NULL,
	`meal` text NOT NULL,
	`food_id` text NOT NULL,
	`food_name` text NOT NULL,
	`kcal_per100` real NOT NULL,
	`protein_per100` real NOT NULL,
	`amount_g` real NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `food_entries_date` ON `food_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `food_entries_food` ON `food_entries` (`food_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`brand` text,
	`barcode` text,
	`kcal_per100` real NOT NULL,
	`protein_per100` real NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `foods_barcode` ON `foods` (`barcode`);--> statement-breakpoint
CREATE TABLE `water_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`date` text NOT NULL,
	`created_at` integer NOT NULL,
	`origin` text NOT NULL,
	`amount_ml` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `water_entries_date` ON `water_entries` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `plan_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`start_time` text,
	`duration_min` integer,
	`done` integer NOT NULL,
	`sort_index` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `plan_items_date` ON `plan_items` (`date`,`sort_index`);--> statement-breakpoint
CREATE TABLE `daily_targets` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`effective_date` text NOT NULL,
	`kcal_target` integer NOT NULL,
	`protein_target_g` integer NOT NULL,
	`water_target_ml` integer NOT NULL,
	`step_target` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`unit_weight` text NOT NULL,
	`unit_volume` text NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`op` text NOT NULL,
	`updated_at` integer NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection` text,
	PRIMARY KEY(`table_name`, `row_id`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`table_name`, `row_id`)
);
--> statement-breakpoint
CREATE TABLE `watch_receipts` (
	`arrival_index` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `watch_receipts_id_unique` ON `watch_receipts` (`id`);