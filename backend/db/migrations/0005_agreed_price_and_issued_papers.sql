ALTER TABLE "documents" ADD COLUMN "taxIncluded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "tax" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "instalments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "issued" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "refreshedAt" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "taxRate" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "taxIncluded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "priceConfirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- A document that was sent keeps the studio details that are held now.
UPDATE "documents" SET
  "tax" = "total" + "discount" - (
    SELECT sum((line->>'qty')::bigint * (line->>'unitPrice')::bigint) FROM jsonb_array_elements("lines") AS listed(line)
  ),
  "lines" = (
    SELECT jsonb_agg(line || '{"contents": ""}' ORDER BY place)
    FROM jsonb_array_elements("lines") WITH ORDINALITY AS placed(line, place)
  ),
  "issued" = (
    SELECT jsonb_build_object(
      'businessName', "businessName", 'businessAddress', "businessAddress", 'taxId', "taxId", 'taxName', "taxName",
      'shoots', '[]'::jsonb, 'part', NULL
    )
    FROM "users" WHERE "users"."id" = "documents"."ownerId" AND "documents"."sentAt" IS NOT NULL
  );--> statement-breakpoint
UPDATE "orders" SET "lines" = (
  SELECT jsonb_agg(line || '{"fromPackage": null}' ORDER BY place)
  FROM jsonb_array_elements("lines") WITH ORDINALITY AS placed(line, place)
) WHERE "lines" <> '[]';
