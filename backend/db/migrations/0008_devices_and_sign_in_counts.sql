CREATE TABLE "signInCounts" (
	"email" text NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"resetAt" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "signInCounts_email_name_pk" PRIMARY KEY("email","name")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "name" text DEFAULT 'Unnamed device' NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "lastSeenAt" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "lastSeenAt" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "provedAt" timestamp (3) with time zone;--> statement-breakpoint
DELETE FROM "signInCodes";--> statement-breakpoint
ALTER TABLE "signInCodes" ADD COLUMN "seed" text NOT NULL;--> statement-breakpoint
ALTER TABLE "signInCodes" DROP COLUMN "codeHash";--> statement-breakpoint
ALTER TABLE "signInCodes" DROP COLUMN "triesLeft";--> statement-breakpoint
ALTER TABLE "signInCodes" DROP COLUMN "requests";--> statement-breakpoint
ALTER TABLE "signInCodes" DROP COLUMN "requestsResetAt";--> statement-breakpoint
ALTER TABLE "signInCodes" DROP COLUMN "failures";--> statement-breakpoint
ALTER TABLE "signInCodes" DROP COLUMN "failuresResetAt";