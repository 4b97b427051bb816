CREATE TABLE "imports" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"fileName" text NOT NULL,
	"summary" jsonb NOT NULL,
	"memory" jsonb NOT NULL,
	"replaced" jsonb NOT NULL,
	CONSTRAINT "imports_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "pendingPieces" (
	"ownerId" uuid NOT NULL,
	"place" integer NOT NULL,
	"pieceCount" integer NOT NULL,
	"changes" text NOT NULL,
	CONSTRAINT "pendingPieces_ownerId_place_pk" PRIMARY KEY("ownerId","place")
);
--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "importId" uuid;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "broughtForward" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "importId" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "undated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "importId" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "piecesLeft" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pendingPieces" ADD CONSTRAINT "pendingPieces_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;