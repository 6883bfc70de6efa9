CREATE TABLE "birthday_treats" (
	"member_id" uuid NOT NULL,
	"month" text NOT NULL,
	CONSTRAINT "birthday_treats_member_id_month_pk" PRIMARY KEY("member_id","month")
);
--> statement-breakpoint
CREATE TABLE "promo_awards" (
	"receipt_id" uuid NOT NULL,
	"promo_id" text NOT NULL,
	"member_id" uuid NOT NULL,
	"title" text NOT NULL,
	"rule" jsonb NOT NULL,
	"points" integer NOT NULL,
	"spend_idr" integer NOT NULL,
	"vouchers" integer NOT NULL,
	CONSTRAINT "promo_awards_receipt_id_promo_id_pk" PRIMARY KEY("receipt_id","promo_id")
);
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "is_imported" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "promos" ADD COLUMN "earning" jsonb;--> statement-breakpoint
ALTER TABLE "promos" ADD COLUMN "scope" jsonb;--> statement-breakpoint
ALTER TABLE "promos" ADD COLUMN "audience" jsonb;--> statement-breakpoint
ALTER TABLE "promos" ADD COLUMN "binds_voucher" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "promos" ADD COLUMN "points_given" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "purchase_time" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "facts_when_claimed" jsonb;--> statement-breakpoint
ALTER TABLE "voucher_templates" ADD COLUMN "tenant_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "voucher_templates" ADD COLUMN "min_spend_idr" integer;--> statement-breakpoint
ALTER TABLE "voucher_templates" ADD COLUMN "last_day" date;--> statement-breakpoint
ALTER TABLE "voucher_templates" ADD COLUMN "valid_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "tenant_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "min_spend_idr" integer;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "birthday_treats" ADD CONSTRAINT "birthday_treats_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promo_awards" ADD CONSTRAINT "promo_awards_promo_id_promos_id_fk" FOREIGN KEY ("promo_id") REFERENCES "public"."promos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promo_awards" ADD CONSTRAINT "promo_awards_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "promo_awards_promo_id_member_id_index" ON "promo_awards" USING btree ("promo_id","member_id");--> statement-breakpoint
ALTER TABLE "promos" ADD CONSTRAINT "promos_within_budget" CHECK ("promos"."points_given" between 0 and ("promos"."earning" ->> 'budgetPoints')::int);--> statement-breakpoint
UPDATE "receipts" SET "purchase_time" = left("reading" ->> 'purchaseTime', 5) WHERE "reading" ->> 'purchaseTime' IS NOT NULL;
--> statement-breakpoint
UPDATE "promos" SET "binds_voucher" = false FROM "tenants", "voucher_templates" WHERE "tenants"."id" = "promos"."tenant_id" AND "voucher_templates"."id" = "promos"."voucher_template_id" AND "tenants"."mall_id" <> ALL("voucher_templates"."mall_ids");
