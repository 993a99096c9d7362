PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_invoice_register` (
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
INSERT INTO `__new_invoice_register`("invoice_number", "duplicate_index", "status", "title", "issue_date", "supply_date", "due_date", "paid_date", "client_name", "client_company", "client_tax_number", "currency", "tax_groups", "subtotal", "tax", "total", "deposit_amount", "created_at", "updated_at") SELECT "invoice_number", 0, "status", "title", "issue_date", "supply_date", "due_date", "paid_date", "client_name", "client_company", "client_tax_number", "currency", "tax_groups", "subtotal", "tax", "total", "deposit_amount", "created_at", "updated_at" FROM `invoice_register`;--> statement-breakpoint
DROP TABLE `invoice_register`;--> statement-breakpoint
ALTER TABLE `__new_invoice_register` RENAME TO `invoice_register`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `invoice_register_by_issue_date` ON `invoice_register` (`issue_date`,`invoice_number`);--> statement-breakpoint
CREATE INDEX `invoice_register_by_creation` ON `invoice_register` (`created_at`);