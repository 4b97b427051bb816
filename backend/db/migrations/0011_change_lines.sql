CREATE TABLE "activity" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"recordId" uuid NOT NULL,
	"customerId" uuid,
	"orderId" uuid,
	"documentId" uuid,
	"formerDocumentId" uuid,
	"number" text,
	"name" text,
	"date" date,
	"amount" text,
	"currency" text NOT NULL,
	"differences" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "activity_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activity_customerId_ownerId_index" ON "activity" USING btree ("customerId","ownerId");