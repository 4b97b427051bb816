CREATE TABLE "committedRestores" (
	"folder" text PRIMARY KEY NOT NULL
);
