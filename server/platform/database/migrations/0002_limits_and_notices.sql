-- Stored rows take the limits that were fixed until now.
CREATE TABLE "tier_thresholds" (
	"gold" integer NOT NULL,
	"platinum" integer NOT NULL,
	CONSTRAINT "tier_thresholds_gold_platinum_pk" PRIMARY KEY("gold","platinum")
);
--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "title" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "body" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "point_notes" ALTER COLUMN "reason" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "notice" jsonb;--> statement-breakpoint
ALTER TABLE "point_lots" ADD COLUMN "qualifies_until" date;--> statement-breakpoint
UPDATE "point_lots" SET "qualifies_until" = "expires_at" WHERE "is_open" AND "qualifying" > 0;--> statement-breakpoint
ALTER TABLE "point_notes" ADD COLUMN "preset" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "rupiah_per_point" integer DEFAULT 10000 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ALTER COLUMN "rupiah_per_point" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "min_total_idr" integer DEFAULT 50000 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ALTER COLUMN "min_total_idr" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "claim_window_days" integer DEFAULT 7 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ALTER COLUMN "claim_window_days" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "review_days" integer DEFAULT 3 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ALTER COLUMN "review_days" DROP DEFAULT;--> statement-breakpoint
CREATE INDEX "point_lots_qualifying_by_member" ON "point_lots" USING btree ("member_id","qualifies_until") WHERE "point_lots"."qualifies_until" is not null;--> statement-breakpoint
CREATE INDEX "point_lots_qualifying_by_date" ON "point_lots" USING btree ("qualifies_until","member_id") WHERE "point_lots"."qualifies_until" is not null;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_have_words" CHECK ("notifications"."notice" is not null or ("notifications"."title", "notifications"."body") is not null);--> statement-breakpoint
INSERT INTO "tier_thresholds" ("gold", "platinum") SELECT 1000, 5000 WHERE EXISTS (SELECT FROM "members");
