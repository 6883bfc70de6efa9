ALTER TABLE "person_links" ADD COLUMN "left_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "suspensions" ADD COLUMN "mall_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "is_near_allowance" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "receipts_near_allowance" ON "receipts" USING btree ("member_id") WHERE "receipts"."is_near_allowance";