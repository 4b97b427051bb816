CREATE TABLE "acceptedSaves" (
	"ownerId" uuid NOT NULL,
	"key" text NOT NULL,
	"acceptedAt" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "acceptedSaves_key_ownerId_pk" PRIMARY KEY("key","ownerId")
);
--> statement-breakpoint
CREATE TABLE "clashes" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"resource" text NOT NULL,
	"recordId" uuid NOT NULL,
	"field" text,
	"itemId" uuid,
	"part" text,
	"values" jsonb,
	"otherId" uuid,
	CONSTRAINT "clashes_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
ALTER TABLE "acceptedSaves" ADD CONSTRAINT "acceptedSaves_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clashes" ADD CONSTRAINT "clashes_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "acceptedSaves_ownerId_acceptedAt_index" ON "acceptedSaves" USING btree ("ownerId","acceptedAt");--> statement-breakpoint
ALTER TABLE "ledger" RENAME TO "changeLog";--> statement-breakpoint
ALTER TABLE "changeLog" RENAME COLUMN "stamp" TO "sequence";--> statement-breakpoint
ALTER TABLE "changeLog" RENAME COLUMN "fieldEdits" TO "editTimes";--> statement-breakpoint
ALTER TABLE "changeLog" RENAME CONSTRAINT "ledger_id_resource_ownerId_pk" TO "changeLog_id_resource_ownerId_pk";--> statement-breakpoint
ALTER TABLE "changeLog" RENAME CONSTRAINT "ledger_ownerId_users_id_fk" TO "changeLog_ownerId_users_id_fk";--> statement-breakpoint
ALTER INDEX "ledger_ownerId_stamp_index" RENAME TO "changeLog_ownerId_sequence_index";--> statement-breakpoint
ALTER TABLE "issuedStamps" RENAME TO "sequenceRuns";--> statement-breakpoint
ALTER TABLE "sequenceRuns" RENAME COLUMN "stamp" TO "sequence";--> statement-breakpoint
ALTER TABLE "sequenceRuns" RENAME CONSTRAINT "issuedStamps_ownerId_stamp_pk" TO "sequenceRuns_ownerId_sequence_pk";--> statement-breakpoint
ALTER TABLE "sequenceRuns" RENAME CONSTRAINT "issuedStamps_ownerId_users_id_fk" TO "sequenceRuns_ownerId_users_id_fk";--> statement-breakpoint
ALTER TABLE "users" RENAME COLUMN "stamp" TO "sequence";--> statement-breakpoint
ALTER TABLE "users" RENAME COLUMN "stampTag" TO "runTag";--> statement-breakpoint
ALTER TABLE "users" RENAME COLUMN "fieldEdits" TO "editTimes";
