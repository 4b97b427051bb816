DROP TABLE "pendingPieces" CASCADE;--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "piecesLeft";--> statement-breakpoint
-- Release 0.2 closed an account first and removed its rows afterwards, which a crash could cut short.
DELETE FROM "users" WHERE "email" = 'closed ' || "id";
