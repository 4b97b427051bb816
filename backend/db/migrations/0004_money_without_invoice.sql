ALTER TABLE "payments" ALTER COLUMN "documentId" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "fromHeld" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "transferId" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "paidBy" text;