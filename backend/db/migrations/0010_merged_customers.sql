ALTER TABLE "customers" ADD COLUMN "mergedInto" uuid;--> statement-breakpoint
CREATE INDEX "customers_mergedInto_ownerId_index" ON "customers" USING btree ("mergedInto","ownerId");