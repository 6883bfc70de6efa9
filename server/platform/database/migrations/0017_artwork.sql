CREATE TABLE "artwork" (
	"key" text PRIMARY KEY NOT NULL,
	"needed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
INSERT INTO "artwork" SELECT "target_id", max("at") FROM "audit_log" WHERE "action" = 'media.upload' GROUP BY "target_id";
