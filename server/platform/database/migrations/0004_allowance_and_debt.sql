CREATE TABLE "suspensions" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"reason" text,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "looks" (
	"member_id" uuid NOT NULL,
	"mall_id" text NOT NULL,
	"looked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "looks_member_id_mall_id_pk" PRIMARY KEY("member_id","mall_id")
);
--> statement-breakpoint
CREATE TABLE "point_debts" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	CONSTRAINT "point_debts_not_negative" CHECK ("point_debts"."points" >= 0)
);
--> statement-breakpoint
DROP INDEX "point_txns_once_per_receipt";--> statement-breakpoint
DROP INDEX "receipts_number_held";--> statement-breakpoint
ALTER TABLE "malls" ADD COLUMN "allowance_first_idr" integer;--> statement-breakpoint
ALTER TABLE "point_txns" ADD COLUMN "ref_part" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "point_txns" ADD COLUMN "debt_change" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "point_txns" ADD COLUMN "debtor_id" uuid;--> statement-breakpoint
ALTER TABLE "point_txns" ADD COLUMN "repaid" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipt_fingerprints" ADD COLUMN "is_personal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "repaid" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "first_submitted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "device_hash" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "refunded_idr" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "refunded_points" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "is_spot_check" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "confirmed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "looks" ADD CONSTRAINT "looks_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "looks" ADD CONSTRAINT "looks_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_debts" ADD CONSTRAINT "point_debts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "receipts_refused_with_photo" ON "receipts" USING btree ("created_at") WHERE "receipts"."is_refused" and "receipts"."image_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "point_txns_once_per_receipt" ON "point_txns" USING btree ("ref_id","type","ref_part") WHERE "point_txns"."ref_type" = 'receipt';--> statement-breakpoint
CREATE UNIQUE INDEX "receipts_number_held" ON "receipts" USING btree ("tenant_id","purchase_date","number_key") WHERE ("receipts"."status" <> 'rejected' or ("receipts"."reversed_at" is not null and coalesce("receipts"."reject_code", '') not in ('not_genuine', 'someone_elses')));