CREATE TABLE "member_imports" (
	"digest" text PRIMARY KEY NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX "point_txns_one_opening" ON "point_txns" USING btree ("member_id") WHERE "point_txns"."ref_part" = 'opening';