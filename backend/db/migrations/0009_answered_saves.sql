ALTER TABLE "acceptedSaves" ADD COLUMN "error" jsonb;--> statement-breakpoint
ALTER TABLE "acceptedSaves" RENAME TO "answeredSaves";--> statement-breakpoint
ALTER TABLE "answeredSaves" RENAME COLUMN "acceptedAt" TO "answeredAt";--> statement-breakpoint
ALTER TABLE "answeredSaves" RENAME CONSTRAINT "acceptedSaves_key_ownerId_pk" TO "answeredSaves_key_ownerId_pk";--> statement-breakpoint
ALTER TABLE "answeredSaves" RENAME CONSTRAINT "acceptedSaves_ownerId_users_id_fk" TO "answeredSaves_ownerId_users_id_fk";--> statement-breakpoint
ALTER INDEX "acceptedSaves_ownerId_acceptedAt_index" RENAME TO "answeredSaves_ownerId_answeredAt_index";
