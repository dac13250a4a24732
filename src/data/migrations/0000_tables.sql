CREATE TABLE `draft_photos` (
	`draft_id` text NOT NULL,
	`photo_key` text NOT NULL,
	`photo_path` text NOT NULL,
	PRIMARY KEY(`draft_id`, `photo_key`),
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`form_values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `item_photos` (
	`item_id` text NOT NULL,
	`photo_path` text NOT NULL,
	PRIMARY KEY(`item_id`, `photo_path`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `item_photos_by_photo` ON `item_photos` (`photo_path`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`series_id` text NOT NULL,
	`name` text NOT NULL,
	`name_key` text,
	`search_key` text NOT NULL,
	`unnamed_number` integer,
	`rarity_id` text,
	`photo_path` text NOT NULL,
	`is_cutout` integer GENERATED ALWAYS AS (photo_path like '%.png') VIRTUAL NOT NULL,
	`kept_count` integer DEFAULT 0 NOT NULL,
	`traded_count` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`rarity_id`) REFERENCES `rarities`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "items_name" CHECK(length("items"."name") between 0 and 60),
	CONSTRAINT "items_unnamed_number" CHECK("items"."name" <> '' or "items"."unnamed_number" is not null),
	CONSTRAINT "items_spare_counts" CHECK("items"."kept_count" >= 0 and "items"."traded_count" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `items_by_name` ON `items` (`series_id`,`name_key`);--> statement-breakpoint
CREATE INDEX `items_by_creation` ON `items` (`series_id`,`created_at`,`search_key`);--> statement-breakpoint
CREATE INDEX `items_by_rarity` ON `items` (`rarity_id`);--> statement-breakpoint
CREATE INDEX `items_by_photo` ON `items` (`photo_path`);--> statement-breakpoint
CREATE TABLE `missing_kinds` (
	`id` text PRIMARY KEY NOT NULL,
	`series_id` text NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`search_key` text NOT NULL,
	`is_on_wishlist` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "missing_kinds_name" CHECK(length("missing_kinds"."name") between 1 and 60)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `missing_kinds_by_name` ON `missing_kinds` (`series_id`,`name_key`);--> statement-breakpoint
CREATE TABLE `monthly_totals` (
	`series_id` text NOT NULL,
	`period_key` text NOT NULL,
	`pull_count` integer NOT NULL,
	`new_count` integer NOT NULL,
	`spend` integer NOT NULL,
	PRIMARY KEY(`series_id`, `period_key`),
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `monthly_totals_by_month` ON `monthly_totals` (`period_key`,`pull_count`,`new_count`,`spend`,`series_id`);--> statement-breakpoint
CREATE TABLE `placements` (
	`id` text PRIMARY KEY NOT NULL,
	`shelf_id` text NOT NULL,
	`item_id` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`scale` real NOT NULL,
	`rotation` real NOT NULL,
	`z` integer NOT NULL,
	FOREIGN KEY (`shelf_id`) REFERENCES `shelves`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "placements_x" CHECK("placements"."x" between 0 and 1),
	CONSTRAINT "placements_y" CHECK("placements"."y" between 0 and 1),
	CONSTRAINT "placements_scale" CHECK("placements"."scale" between 0.2 and 3)
);
--> statement-breakpoint
CREATE INDEX `placements_by_shelf` ON `placements` (`shelf_id`,`z`);--> statement-breakpoint
CREATE INDEX `placements_by_item` ON `placements` (`item_id`);--> statement-breakpoint
CREATE TABLE `pulls` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`photo_path` text,
	`note` text DEFAULT '' NOT NULL,
	`note_search_key` text DEFAULT '' NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "pulls_date" CHECK("pulls"."date" is date("pulls"."date", '+0 days')),
	CONSTRAINT "pulls_amount" CHECK("pulls"."amount" = cast("pulls"."amount" as integer) and "pulls"."amount" between 0 and 100000),
	CONSTRAINT "pulls_note" CHECK(length("pulls"."note") between 0 and 200)
);
--> statement-breakpoint
CREATE INDEX `pulls_by_item` ON `pulls` (`item_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `pulls_by_date` ON `pulls` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `pulls_by_photo` ON `pulls` (`photo_path`);--> statement-breakpoint
CREATE INDEX `pulls_by_note` ON `pulls` (`note_search_key`,`item_id`) WHERE note_search_key <> '';--> statement-breakpoint
CREATE TABLE `rarities` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`color` text NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT "rarities_label" CHECK(length("rarities"."label") between 1 and 12),
	CONSTRAINT "rarities_color" CHECK("rarities"."color" glob '#[0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f]')
);
--> statement-breakpoint
CREATE TABLE `series` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`search_key` text NOT NULL,
	`default_price` integer NOT NULL,
	`total_kinds` integer,
	`cover_item_id` text,
	`created_at` text NOT NULL,
	`owned_kinds` integer DEFAULT 0 NOT NULL,
	`pull_count` integer DEFAULT 0 NOT NULL,
	`spend` integer DEFAULT 0 NOT NULL,
	`last_recorded_at` text NOT NULL,
	`completion_ratio` real GENERATED ALWAYS AS (coalesce(min(1.0, 1.0 * owned_kinds / total_kinds), -1)) VIRTUAL,
	FOREIGN KEY (`cover_item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "series_name" CHECK(length("series"."name") between 1 and 60),
	CONSTRAINT "series_default_price" CHECK("series"."default_price" = cast("series"."default_price" as integer) and "series"."default_price" between 0 and 100000),
	CONSTRAINT "series_total_kinds" CHECK("series"."total_kinds" = cast("series"."total_kinds" as integer) and "series"."total_kinds" between 1 and 200)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `series_name_key_unique` ON `series` (`name_key`);--> statement-breakpoint
CREATE INDEX `series_by_cover` ON `series` (`cover_item_id`);--> statement-breakpoint
CREATE INDEX `series_by_recency` ON `series` (`last_recorded_at`,`id`);--> statement-breakpoint
CREATE INDEX `series_by_completion` ON `series` (`completion_ratio`,`last_recorded_at`,`id`);--> statement-breakpoint
CREATE INDEX `series_by_spend` ON `series` (`spend`,`last_recorded_at`,`id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`default_price` integer NOT NULL,
	`currency_symbol` text NOT NULL,
	`monthly_budget` integer,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_default_price" CHECK("settings"."default_price" = cast("settings"."default_price" as integer) and "settings"."default_price" between 0 and 100000),
	CONSTRAINT "settings_symbol" CHECK(length("settings"."currency_symbol") between 1 and 4),
	CONSTRAINT "settings_budget" CHECK("settings"."monthly_budget" = cast("settings"."monthly_budget" as integer) and "settings"."monthly_budget" between 0 and 10000000)
);
--> statement-breakpoint
CREATE TABLE `shelves` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`background_kind` text NOT NULL,
	`background_ref` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "shelves_name" CHECK(length("shelves"."name") between 1 and 40),
	CONSTRAINT "shelves_background_kind" CHECK("shelves"."background_kind" in ('preset', 'photo'))
);
--> statement-breakpoint
CREATE INDEX `shelves_by_background` ON `shelves` (`background_ref`);--> statement-breakpoint
CREATE TABLE `stale_series` (
	`series_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sweep_candidates` (
	`photo_path` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unnamed_counters` (
	`series_id` text PRIMARY KEY NOT NULL,
	`last_number` integer NOT NULL,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade
);
