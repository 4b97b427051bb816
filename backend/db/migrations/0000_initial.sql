CREATE TABLE "albums" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"orderId" uuid NOT NULL,
	"title" text NOT NULL,
	"status" text NOT NULL,
	"pageCount" integer,
	"sizeBytes" bigint NOT NULL,
	"error" text,
	"pages" jsonb,
	"renderClaim" text,
	"renderLeaseUntil" timestamp (3) with time zone,
	CONSTRAINT "albums_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "catalogItems" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"kind" text,
	"name" text NOT NULL,
	"price" bigint NOT NULL,
	"cost" bigint NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "catalogItems_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text,
	"notes" text NOT NULL,
	"deletedAt" timestamp (3) with time zone,
	CONSTRAINT "customers_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"status" text NOT NULL,
	"customerId" uuid NOT NULL,
	"orderId" uuid,
	"orderTitle" text NOT NULL,
	"sourceQuotationId" uuid,
	"issueDate" date NOT NULL,
	"dueDate" date NOT NULL,
	"lines" jsonb NOT NULL,
	"discount" bigint NOT NULL,
	"taxRate" integer NOT NULL,
	"total" bigint NOT NULL,
	"notes" text NOT NULL,
	"sentAt" timestamp (3) with time zone,
	"billTo" jsonb NOT NULL,
	"billToFixed" boolean NOT NULL,
	CONSTRAINT "documents_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"orderId" uuid,
	"amount" bigint NOT NULL,
	"category" text NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "expenses_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "issuedStamps" (
	"ownerId" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"tag" integer NOT NULL,
	CONSTRAINT "issuedStamps_ownerId_stamp_pk" PRIMARY KEY("ownerId","stamp")
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"ownerId" uuid NOT NULL,
	"resource" text NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"removed" boolean NOT NULL,
	"bytes" integer NOT NULL,
	"fieldEdits" jsonb NOT NULL,
	CONSTRAINT "ledger_id_resource_ownerId_pk" PRIMARY KEY("id","resource","ownerId")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"customerId" uuid NOT NULL,
	"orderId" uuid,
	"date" date NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "notes_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "numberCounters" (
	"ownerId" uuid NOT NULL,
	"kind" text NOT NULL,
	"year" integer NOT NULL,
	"serial" integer NOT NULL,
	CONSTRAINT "numberCounters_ownerId_kind_year_pk" PRIMARY KEY("ownerId","kind","year")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"customerId" uuid NOT NULL,
	"title" text NOT NULL,
	"status" text NOT NULL,
	"date" date NOT NULL,
	"discount" bigint NOT NULL,
	"notes" text NOT NULL,
	"lines" jsonb NOT NULL,
	"events" jsonb NOT NULL,
	CONSTRAINT "orders_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"price" bigint NOT NULL,
	"items" jsonb NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "packages_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"documentId" uuid NOT NULL,
	"customerId" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"method" text NOT NULL,
	"reference" text,
	"credited" boolean NOT NULL,
	CONSTRAINT "payments_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"ownerId" uuid NOT NULL,
	"tokenHash" text PRIMARY KEY NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shareLinks" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"albumId" uuid NOT NULL,
	"token" text NOT NULL,
	"expiresAt" timestamp (3) with time zone NOT NULL,
	"revokedAt" timestamp (3) with time zone,
	"views" integer NOT NULL,
	"lastViewedAt" timestamp (3) with time zone,
	CONSTRAINT "shareLinks_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "signInCodes" (
	"email" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"expiresAt" timestamp (3) with time zone NOT NULL,
	"triesLeft" integer NOT NULL,
	"requests" integer NOT NULL,
	"requestsResetAt" timestamp (3) with time zone NOT NULL,
	"failures" integer NOT NULL,
	"failuresResetAt" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"businessName" text NOT NULL,
	"businessAddress" text NOT NULL,
	"businessPhone" text NOT NULL,
	"businessEmail" text NOT NULL,
	"taxId" text NOT NULL,
	"paymentInstructions" text NOT NULL,
	"currency" text NOT NULL,
	"currencyConfirmed" boolean NOT NULL,
	"defaultTaxRate" integer NOT NULL,
	"reminderLeads" jsonb NOT NULL,
	"dueReminderLeads" jsonb NOT NULL,
	"theme" text NOT NULL,
	"createdAt" timestamp (3) with time zone NOT NULL,
	"updatedAt" timestamp (3) with time zone NOT NULL,
	"fieldEdits" jsonb NOT NULL,
	"stamp" bigint NOT NULL,
	"stampTag" integer NOT NULL,
	"lastWriteAt" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "albums" ADD CONSTRAINT "albums_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalogItems" ADD CONSTRAINT "catalogItems_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issuedStamps" ADD CONSTRAINT "issuedStamps_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "numberCounters" ADD CONSTRAINT "numberCounters_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shareLinks" ADD CONSTRAINT "shareLinks_ownerId_users_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "albums_orderId_ownerId_index" ON "albums" USING btree ("orderId","ownerId");--> statement-breakpoint
CREATE INDEX "documents_customerId_ownerId_index" ON "documents" USING btree ("customerId","ownerId");--> statement-breakpoint
CREATE INDEX "documents_orderId_ownerId_index" ON "documents" USING btree ("orderId","ownerId");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_number_ownerId_index" ON "documents" USING btree ("number","ownerId");--> statement-breakpoint
CREATE INDEX "expenses_orderId_ownerId_index" ON "expenses" USING btree ("orderId","ownerId");--> statement-breakpoint
CREATE INDEX "ledger_ownerId_stamp_index" ON "ledger" USING btree ("ownerId","stamp");--> statement-breakpoint
CREATE INDEX "notes_customerId_ownerId_index" ON "notes" USING btree ("customerId","ownerId");--> statement-breakpoint
CREATE INDEX "notes_orderId_ownerId_index" ON "notes" USING btree ("orderId","ownerId");--> statement-breakpoint
CREATE INDEX "orders_customerId_ownerId_index" ON "orders" USING btree ("customerId","ownerId");--> statement-breakpoint
CREATE INDEX "payments_customerId_ownerId_index" ON "payments" USING btree ("customerId","ownerId");--> statement-breakpoint
CREATE INDEX "payments_documentId_ownerId_index" ON "payments" USING btree ("documentId","ownerId");--> statement-breakpoint
CREATE INDEX "sessions_ownerId_index" ON "sessions" USING btree ("ownerId");--> statement-breakpoint
CREATE INDEX "shareLinks_albumId_ownerId_index" ON "shareLinks" USING btree ("albumId","ownerId");--> statement-breakpoint
CREATE UNIQUE INDEX "shareLinks_token_index" ON "shareLinks" USING btree ("token");