ALTER TABLE "numberCounters" ADD COLUMN "skippedTo" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "number" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "tax" bigint;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "issued" jsonb;--> statement-breakpoint
-- A stored credit keeps the tax that it has shown: its share of the invoice's, rounded half up to the currency's minor unit.
-- It takes its invoice's business details, or today's where that was never sent.
UPDATE "payments" SET
  "tax" = minor.unit * coalesce(div(2.0 * "amount" * "documents"."tax" + "total" * minor.unit, 2.0 * nullif("total", 0) * minor.unit), 0),
  "issued" = (
    SELECT jsonb_object_agg(key, value) FROM jsonb_each(coalesce(nullif("documents"."issued", 'null'), to_jsonb("users")))
    WHERE key IN ('businessName', 'businessAddress', 'taxId', 'taxName')
  )
FROM "documents"
  JOIN "users" ON "users"."id" = "documents"."ownerId",
  LATERAL (SELECT CASE
    WHEN "currency" IN ('BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND') THEN 1
    WHEN "currency" IN (
      'BIF', 'CLP', 'DJF', 'GNF', 'ISK', 'JPY', 'KMF', 'KRW', 'PYG', 'RWF', 'UGX', 'UYI', 'VND', 'VUV', 'XAF', 'XOF', 'XPF'
    ) THEN 1000
    ELSE 10
  END) AS minor(unit)
WHERE "documents"."ownerId" = "payments"."ownerId" AND "documents"."id" = "payments"."documentId"
  AND ("payments"."kind" = 'credit' OR "credited") AND "payments"."importId" IS NULL;--> statement-breakpoint
-- Each account's credits are numbered by date, from 1 in each year.
WITH credits AS (
  SELECT "ownerId", "id", extract(year FROM "date")::integer AS "year",
    row_number() OVER (PARTITION BY "ownerId", extract(year FROM "date") ORDER BY "date", "createdAt", "id") AS "serial"
  FROM "payments" WHERE "tax" IS NOT NULL
), numbered AS (
  UPDATE "payments" SET "number" = 'CN-' || "year" || '-' || to_char("serial", 'FM999990000')
  FROM credits WHERE credits."ownerId" = "payments"."ownerId" AND credits."id" = "payments"."id"
)
INSERT INTO "numberCounters" ("ownerId", "kind", "year", "serial")
SELECT "ownerId", 'creditNote', "year", max("serial") FROM credits GROUP BY "ownerId", "year";
