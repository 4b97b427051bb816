CREATE TABLE "startingPoints" (
	"ownerId" uuid NOT NULL,
	"source" text NOT NULL,
	"resource" text NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"record" jsonb,
	CONSTRAINT "startingPoints_ownerId_source_resource_id_pk" PRIMARY KEY("ownerId","source","resource","id")
);
--> statement-breakpoint
DROP INDEX "documents_number_ownerId_index";--> statement-breakpoint
ALTER TABLE "shareLinks" ADD COLUMN "paused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "restores" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "startingPoints" ADD CONSTRAINT "startingPoints_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_number_ownerId_index" ON "documents" USING btree ("number","ownerId");