ALTER TABLE "activity" ADD COLUMN "transfer" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "terms" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "reference" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "importId" uuid;--> statement-breakpoint
-- A paper's shoots and its order's figures are now today's, so it keeps only the studio's details.
UPDATE "documents" SET
  "billTo" = "billTo" || '{"taxId": null, "party": null}',
  "issued" = ("issued" - 'shoots' - 'part') || '{"invoiceHeading": ""}';--> statement-breakpoint
-- What was sent before its order moved leads to invoices for the new customer.
UPDATE "documents" SET "billTo" = "billTo" || '{"party": "customer"}'
FROM "activity"
WHERE "activity"."kind" = 'moved'
  AND "activity"."ownerId" = "documents"."ownerId"
  AND "activity"."orderId" = "documents"."orderId"
  AND "activity"."createdAt" > "documents"."sentAt";
