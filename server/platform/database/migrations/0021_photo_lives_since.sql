CREATE TABLE "photo_lives_since" (
	"at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO "photo_lives_since" SELECT now() WHERE EXISTS (SELECT FROM "receipts");
