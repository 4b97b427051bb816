ALTER TABLE "albums" ALTER COLUMN "status" SET DEFAULT 'uploading';--> statement-breakpoint
ALTER TABLE "albums" ALTER COLUMN "sizeBytes" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "catalogItems" ALTER COLUMN "cost" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "catalogItems" ALTER COLUMN "archived" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "customers" ALTER COLUMN "notes" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "documents" ALTER COLUMN "status" SET DEFAULT 'draft';--> statement-breakpoint
ALTER TABLE "documents" ALTER COLUMN "discount" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "documents" ALTER COLUMN "notes" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "expenses" ALTER COLUMN "note" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "status" SET DEFAULT 'enquiry';--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "discount" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "notes" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "lines" SET DEFAULT '[]'::jsonb;--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "events" SET DEFAULT '[]'::jsonb;--> statement-breakpoint
ALTER TABLE "packages" ALTER COLUMN "archived" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "kind" SET DEFAULT 'payment';--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "credited" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "shareLinks" ALTER COLUMN "views" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "businessName" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "businessAddress" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "businessPhone" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "businessEmail" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "taxId" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "paymentInstructions" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "currency" SET DEFAULT 'USD';--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "currencyConfirmed" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "defaultTaxRate" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "reminderLeads" SET DEFAULT '[1440,120]'::jsonb;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "dueReminderLeads" SET DEFAULT '[4320]'::jsonb;--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "theme" SET DEFAULT 'system';--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "contacts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pricesIncludeTax" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "taxName" text DEFAULT 'Tax' NOT NULL;--> statement-breakpoint
-- A document's lines get ids from their places, as `completeRecord` gives them on a phone.
UPDATE "documents" SET "lines" = (
  SELECT jsonb_agg(line || jsonb_build_object('id', '00000000-0000-4000-8000-' || lpad(place::text, 12, '0')) ORDER BY place)
  FROM jsonb_array_elements("lines") WITH ORDINALITY AS placed(line, place)
);
