CREATE TABLE "calendarFeeds" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "calendarFeeds_ownerId_pk" PRIMARY KEY("ownerId"),
	CONSTRAINT "calendarFeeds_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"image" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "logos_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "cameFrom" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "invoiceHeading" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "invoiceTerms" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "quotationTerms" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "payLink" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "iban" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "bic" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "upiId" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "calendarFeeds" ADD CONSTRAINT "calendarFeeds_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;