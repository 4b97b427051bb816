CREATE TABLE "removedAccounts" (
	"id" uuid PRIMARY KEY NOT NULL
);
