CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid,
	"action" text NOT NULL,
	"target_id" text NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"channel" text NOT NULL,
	"address" text NOT NULL,
	"member_id" uuid,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"mall_id" text NOT NULL,
	"location_text" text NOT NULL,
	"map_node_id" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"major" boolean DEFAULT false NOT NULL,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "events_end_after_start" CHECK ("events"."ends_at" > "events"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"answer" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "nightly_runs" (
	"day" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "floor_plans" (
	"mall_id" text PRIMARY KEY NOT NULL,
	"plan" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "malls" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"format" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"floors" text[] DEFAULT '{}' NOT NULL,
	"plan_image_keys" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tenants" (
	"id" text PRIMARY KEY NOT NULL,
	"mall_id" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"floor" text NOT NULL,
	"unit" text NOT NULL,
	"map_node_id" text,
	"hours" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"logo_key" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"outlet_text" text,
	"archived_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"birth_date" date,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"staff_mall_ids" text[] DEFAULT '{}' NOT NULL,
	"tier" text DEFAULT 'silver' NOT NULL,
	"points_balance" integer DEFAULT 0 NOT NULL,
	"points_earned_12m" integer DEFAULT 0 NOT NULL,
	"notif_prefs" jsonb DEFAULT '{"promos":true,"events":true,"voucherExpiry":true,"news":true}'::jsonb NOT NULL,
	"push_tokens" text[] DEFAULT '{}' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"mall_id" text,
	"deletion_requested_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_phone_unique" UNIQUE("phone"),
	CONSTRAINT "members_email_unique" UNIQUE("email"),
	CONSTRAINT "members_balance_not_negative" CHECK ("members"."points_balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"occasion" text NOT NULL,
	"read_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "point_lots" (
	"txn_id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"expires_at" date NOT NULL,
	"remaining" integer NOT NULL,
	"lapsed" integer DEFAULT 0 NOT NULL,
	"qualifying" integer NOT NULL,
	"is_open" boolean DEFAULT true NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "point_lots_not_negative" CHECK (least("point_lots"."remaining", "point_lots"."lapsed", "point_lots"."qualifying") >= 0),
	CONSTRAINT "point_lots_closed_is_empty" CHECK ("point_lots"."is_open" or "point_lots"."remaining" = 0)
);
--> statement-breakpoint
CREATE TABLE "point_notes" (
	"txn_id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "point_txns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"type" text NOT NULL,
	"points" integer NOT NULL,
	"balance_after" integer NOT NULL,
	"ref_type" text,
	"ref_id" text,
	"title" text,
	"mall_id" text,
	"shortfall" integer DEFAULT 0 NOT NULL,
	"expires_at" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "point_txns_balance_not_negative" CHECK ("point_txns"."balance_after" >= 0 and "point_txns"."shortfall" >= 0),
	CONSTRAINT "point_txns_sign_fits_type" CHECK (case "point_txns"."type" when 'earn' then "point_txns"."points" > 0 when 'adjust' then true else "point_txns"."points" < 0 end),
	CONSTRAINT "point_txns_earn_has_receipt" CHECK ("point_txns"."type" <> 'earn' or ("point_txns"."ref_type" is not distinct from 'receipt' and "point_txns"."ref_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "promo_openings" (
	"promo_id" text NOT NULL,
	"member_id" uuid NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "promo_openings_promo_id_member_id_pk" PRIMARY KEY("promo_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "promos" (
	"id" text PRIMARY KEY NOT NULL,
	"mall_ids" text[] DEFAULT '{}' NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"image_key" text,
	"member_only" boolean NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"voucher_template_id" text,
	"category" text,
	"featured" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'published' NOT NULL,
	"tenant_id" text,
	"min_tier" text,
	"announced_at" timestamp (3) with time zone,
	"archived_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "promos_end_after_start" CHECK ("promos"."ends_at" > "promos"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "receipt_fingerprints" (
	"hash" text NOT NULL,
	"receipt_id" uuid NOT NULL,
	"seconds" integer,
	CONSTRAINT "receipt_fingerprints_hash_receipt_id_pk" PRIMARY KEY("hash","receipt_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"mall_id" text NOT NULL,
	"tenant_id" text NOT NULL,
	"receipt_no" text,
	"number_key" text,
	"purchase_date" date NOT NULL,
	"amount_idr" integer NOT NULL,
	"image_key" text,
	"status" text NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_refused" boolean DEFAULT false NOT NULL,
	"requeued_at" timestamp (3) with time zone,
	"reading" jsonb,
	"review_reasons" text[] DEFAULT '{}' NOT NULL,
	"sent_to_review_at" timestamp (3) with time zone,
	"corrected_from" jsonb,
	"decided_at" timestamp (3) with time zone,
	"decided_by" uuid,
	"reject_code" text,
	"reject_reason" text,
	"new_balance" integer,
	"tier_gained" text,
	"reversed_at" timestamp (3) with time zone,
	CONSTRAINT "receipts_imageKey_unique" UNIQUE("image_key"),
	CONSTRAINT "receipts_reversed_is_rejected" CHECK ("receipts"."reversed_at" is null or "receipts"."status" = 'rejected')
);
--> statement-breakpoint
CREATE TABLE "draw_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"draw_id" text NOT NULL,
	"serial" integer NOT NULL,
	"member_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "draws" (
	"id" text PRIMARY KEY NOT NULL,
	"mall_ids" text[] DEFAULT '{}' NOT NULL,
	"name" text NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"last_serial" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reward_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"mall_ids" text[] DEFAULT '{}' NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"cost_points" integer NOT NULL,
	"stock" integer NOT NULL,
	"supplied" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"draw_id" text,
	"voucher_template_id" text,
	"archived_at" timestamp (3) with time zone,
	CONSTRAINT "rewards_stock_within_supply" CHECK ("rewards"."stock" between 0 and "rewards"."supplied"),
	CONSTRAINT "rewards_cost_points" CHECK ("rewards"."cost_points" > 0),
	CONSTRAINT "rewards_end_after_start" CHECK ("rewards"."ends_at" > "rewards"."starts_at"),
	CONSTRAINT "rewards_voucher_has_template" CHECK (("rewards"."kind" = 'voucher') = ("rewards"."voucher_template_id" is not null)),
	CONSTRAINT "rewards_entry_has_draw" CHECK (("rewards"."kind" = 'draw_entry') = ("rewards"."draw_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"mall_id" text,
	"topic" text NOT NULL,
	"status" text NOT NULL,
	"ref_id" uuid,
	"ref_type" text,
	"ref_title" text,
	"messages" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_the_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"is_demo" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voucher_templates" (
	"id" text PRIMARY KEY NOT NULL,
	"mall_ids" text[] DEFAULT '{}' NOT NULL,
	"title" text NOT NULL,
	"terms" text NOT NULL,
	"per_member_limit" integer NOT NULL,
	"total_limit" integer NOT NULL,
	"issued" integer DEFAULT 0 NOT NULL,
	"valid_days" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "voucher_templates_within_limit" CHECK ("voucher_templates"."issued" between 0 and "voucher_templates"."total_limit")
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"template_id" text,
	"promo_id" text,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"terms" text NOT NULL,
	"mall_ids" text[] DEFAULT '{}' NOT NULL,
	"source" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"used_at" timestamp (3) with time zone,
	"used_at_tenant_id" text,
	CONSTRAINT "vouchers_code_unique" UNIQUE("code"),
	CONSTRAINT "vouchers_used_somewhere" CHECK (("vouchers"."used_at" is null) = ("vouchers"."used_at_tenant_id" is null))
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD CONSTRAINT "one_time_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "floor_plans" ADD CONSTRAINT "floor_plans_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenants" ADD CONSTRAINT "tenants_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_lots" ADD CONSTRAINT "point_lots_txn_id_point_txns_id_fk" FOREIGN KEY ("txn_id") REFERENCES "public"."point_txns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_lots" ADD CONSTRAINT "point_lots_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_notes" ADD CONSTRAINT "point_notes_txn_id_point_txns_id_fk" FOREIGN KEY ("txn_id") REFERENCES "public"."point_txns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_notes" ADD CONSTRAINT "point_notes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_txns" ADD CONSTRAINT "point_txns_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promo_openings" ADD CONSTRAINT "promo_openings_promo_id_promos_id_fk" FOREIGN KEY ("promo_id") REFERENCES "public"."promos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promo_openings" ADD CONSTRAINT "promo_openings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promos" ADD CONSTRAINT "promos_voucher_template_id_voucher_templates_id_fk" FOREIGN KEY ("voucher_template_id") REFERENCES "public"."voucher_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promos" ADD CONSTRAINT "promos_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_fingerprints" ADD CONSTRAINT "receipt_fingerprints_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_decided_by_members_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD CONSTRAINT "draw_entries_draw_id_draws_id_fk" FOREIGN KEY ("draw_id") REFERENCES "public"."draws"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "draw_entries" ADD CONSTRAINT "draw_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_draw_id_draws_id_fk" FOREIGN KEY ("draw_id") REFERENCES "public"."draws"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_voucher_template_id_voucher_templates_id_fk" FOREIGN KEY ("voucher_template_id") REFERENCES "public"."voucher_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_template_id_voucher_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."voucher_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_used_at_tenant_id_tenants_id_fk" FOREIGN KEY ("used_at_tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "one_time_codes_address_index" ON "one_time_codes" USING btree ("address");--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "events_mall_id_ends_at_index" ON "events" USING btree ("mall_id","ends_at");--> statement-breakpoint
CREATE INDEX "tenants_mall_id_index" ON "tenants" USING btree ("mall_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_occasion_member_id_index" ON "notifications" USING btree ("occasion","member_id");--> statement-breakpoint
CREATE INDEX "notifications_member_id_sent_at_id_index" ON "notifications" USING btree ("member_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "point_lots_open_by_member" ON "point_lots" USING btree ("member_id","expires_at","seq") WHERE "point_lots"."is_open";--> statement-breakpoint
CREATE INDEX "point_lots_open_by_date" ON "point_lots" USING btree ("expires_at","member_id") WHERE "point_lots"."is_open";--> statement-breakpoint
CREATE INDEX "point_lots_to_announce" ON "point_lots" USING btree ("expires_at","member_id") WHERE "point_lots"."is_open" and not "point_lots"."is_announced";--> statement-breakpoint
CREATE INDEX "point_notes_member_id_index" ON "point_notes" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "point_txns_member_id_seq_index" ON "point_txns" USING btree ("member_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "point_txns_once_per_receipt" ON "point_txns" USING btree ("ref_id","type") WHERE "point_txns"."ref_type" = 'receipt';--> statement-breakpoint
CREATE INDEX "promo_openings_member_id_index" ON "promo_openings" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "promos_ends_at_index" ON "promos" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "promos_image_key_index" ON "promos" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "promos_starts_at_index" ON "promos" USING btree ("starts_at") WHERE "promos"."announced_at" is null;--> statement-breakpoint
CREATE INDEX "receipt_fingerprints_receipt_id_index" ON "receipt_fingerprints" USING btree ("receipt_id");--> statement-breakpoint
CREATE UNIQUE INDEX "receipts_number_held" ON "receipts" USING btree ("tenant_id","purchase_date","number_key") WHERE "receipts"."status" <> 'rejected' or "receipts"."reversed_at" is not null;--> statement-breakpoint
CREATE INDEX "receipts_of_member" ON "receipts" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "receipts_of_mall" ON "receipts" USING btree ("mall_id","created_at","id");--> statement-breakpoint
CREATE INDEX "receipts_by_number" ON "receipts" USING btree ("number_key");--> statement-breakpoint
CREATE INDEX "receipts_pending" ON "receipts" USING btree ("created_at") WHERE "receipts"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "receipts_in_review" ON "receipts" USING btree ("created_at","id") WHERE "receipts"."status" = 'in_review';--> statement-breakpoint
CREATE UNIQUE INDEX "draw_entries_draw_id_serial_index" ON "draw_entries" USING btree ("draw_id","serial");--> statement-breakpoint
CREATE INDEX "draw_entries_member_id_created_at_index" ON "draw_entries" USING btree ("member_id","created_at");--> statement-breakpoint
CREATE INDEX "tickets_member_id_index" ON "tickets" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "tickets_status_updated_at_id_index" ON "tickets" USING btree ("status","updated_at","id");--> statement-breakpoint
CREATE INDEX "vouchers_member_id_template_id_index" ON "vouchers" USING btree ("member_id","template_id");--> statement-breakpoint
CREATE INDEX "vouchers_template_id_index" ON "vouchers" USING btree ("template_id");--> statement-breakpoint
CREATE INDEX "vouchers_promo_id_index" ON "vouchers" USING btree ("promo_id");--> statement-breakpoint
CREATE INDEX "vouchers_remind_at_index" ON "vouchers" USING btree ("remind_at") WHERE "vouchers"."remind_at" is not null;