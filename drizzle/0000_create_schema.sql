CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_backup_at` text,
	`reminder_dismissed_at` text
);
--> statement-breakpoint
CREATE TABLE `branding` (
	`id` integer PRIMARY KEY NOT NULL,
	`logo_path` text,
	`signature_path` text,
	`seal_path` text,
	`sign_on_estimate` integer NOT NULL,
	`sign_on_invoice` integer NOT NULL,
	`seal_on_estimate` integer NOT NULL,
	`seal_on_invoice` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`company` text,
	`email` text,
	`phone` text,
	`address` text,
	`tax_number` text,
	`notes` text,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`search_text`,`id`);--> statement-breakpoint
CREATE TABLE `counters` (
	`kind` text PRIMARY KEY NOT NULL,
	`prefix` text NOT NULL,
	`next_number` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`kind` text NOT NULL,
	`document_number` text NOT NULL,
	`revision` integer NOT NULL,
	`format_id` text,
	`language` text,
	`asked_at` text,
	`sent_at` text,
	`voided_at` text,
	`pdf_path` text,
	`created_at` text NOT NULL,
	`snapshot` text NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_by_job` ON `documents` (`job_id`,`kind`,`revision`);--> statement-breakpoint
CREATE INDEX `documents_by_question` ON `documents` (`asked_at`);--> statement-breakpoint
CREATE TABLE `editor_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text,
	`form_values` text NOT NULL,
	`open_line_item` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`product_id` text,
	`active` integer NOT NULL,
	`expires_at` text,
	`last_checked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `estimate_register` (
	`estimate_number` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoice_register` (
	`invoice_number` text NOT NULL,
	`duplicate_index` integer DEFAULT 0 NOT NULL,
	`status` text NOT NULL,
	`title` text NOT NULL,
	`issue_date` text NOT NULL,
	`supply_date` text NOT NULL,
	`due_date` text NOT NULL,
	`paid_date` text,
	`client_name` text NOT NULL,
	`client_company` text,
	`client_tax_number` text,
	`currency` text NOT NULL,
	`tax_groups` text NOT NULL,
	`subtotal` text NOT NULL,
	`tax` text NOT NULL,
	`total` text NOT NULL,
	`deposit_amount` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`invoice_number`, `duplicate_index`)
);
--> statement-breakpoint
CREATE INDEX `invoice_register_by_issue_date` ON `invoice_register` (`issue_date`,`invoice_number`);--> statement-breakpoint
CREATE INDEX `invoice_register_by_creation` ON `invoice_register` (`created_at`);--> statement-breakpoint
CREATE TABLE `job_counts` (
	`status` text PRIMARY KEY NOT NULL,
	`job_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`status` text NOT NULL,
	`status_date` text NOT NULL,
	`client_id` text,
	`client_name` text NOT NULL,
	`client_company` text,
	`client_email` text,
	`client_phone` text,
	`client_address` text,
	`client_tax_number` text,
	`site_address` text,
	`notes` text,
	`tax_note` text,
	`currency` text NOT NULL,
	`deposit_amount` text,
	`payment_terms_days` integer,
	`total_minor_units` integer NOT NULL,
	`balance_minor_units` integer NOT NULL,
	`format_id` text NOT NULL,
	`language` text,
	`estimate_number` text,
	`estimate_shared_at` text,
	`started_at` text,
	`completion_date` text,
	`invoice_number` text,
	`invoice_issue_date` text,
	`due_date` text,
	`invoice_shared_at` text,
	`paid_date` text,
	`cancelled_at` text,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `jobs_by_status` ON `jobs` (`status`,`status_date`,`created_at`,`search_text`);--> statement-breakpoint
CREATE INDEX `jobs_by_client` ON `jobs` (`client_id`,`status`,`currency`,`balance_minor_units`);--> statement-breakpoint
CREATE INDEX `jobs_by_issue_date` ON `jobs` (`invoice_issue_date`,`currency`,`status`,`total_minor_units`,`balance_minor_units`);--> statement-breakpoint
CREATE INDEX `jobs_by_paid_date` ON `jobs` (`paid_date`,`currency`,`total_minor_units`,`invoice_issue_date`);--> statement-breakpoint
CREATE INDEX `jobs_by_completion_date` ON `jobs` (`completion_date`);--> statement-breakpoint
CREATE TABLE `line_items` (
	`id` integer PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`position` integer NOT NULL,
	`description` text NOT NULL,
	`quantity` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price` text NOT NULL,
	`discount_type` text NOT NULL,
	`discount_value` text NOT NULL,
	`tax_rate` text NOT NULL,
	`currency` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `line_items_by_job` ON `line_items` (`job_id`,`position`);--> statement-breakpoint
CREATE INDEX `line_items_by_description` ON `line_items` (`currency`,`search_text`);--> statement-breakpoint
CREATE TABLE `pending_receipts` (
	`receipt` text PRIMARY KEY NOT NULL,
	`store` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address_lines` text NOT NULL,
	`country` text NOT NULL,
	`phone` text,
	`email` text,
	`tax_number` text,
	`tax_label` text,
	`currency` text NOT NULL,
	`default_tax_rate` text NOT NULL,
	`default_tax_note` text,
	`language` text,
	`default_format` text NOT NULL,
	`payment_instructions` text,
	`legal_footer` text,
	`payment_terms_days` integer NOT NULL,
	`estimate_validity_days` integer NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TRIGGER `jobs_count_insert` AFTER INSERT ON `jobs` BEGIN
	INSERT INTO `job_counts` VALUES (NEW.`status`, 1) ON CONFLICT (`status`) DO UPDATE SET `job_count` = `job_count` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `jobs_count_update` AFTER UPDATE OF `status` ON `jobs` BEGIN
	UPDATE `job_counts` SET `job_count` = `job_count` - 1 WHERE `status` = OLD.`status`;
	INSERT INTO `job_counts` VALUES (NEW.`status`, 1) ON CONFLICT (`status`) DO UPDATE SET `job_count` = `job_count` + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `jobs_count_delete` AFTER DELETE ON `jobs` BEGIN
	UPDATE `job_counts` SET `job_count` = `job_count` - 1 WHERE `status` = OLD.`status`;
END;
