CREATE TABLE "receipt_transcripts" (
	"receipt_id" uuid PRIMARY KEY NOT NULL,
	"transcript" jsonb
);
--> statement-breakpoint
CREATE TABLE "tenant_tills" (
	"tenant_id" text PRIMARY KEY NOT NULL,
	"example_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"profiles" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "till_examples" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tenant_id" text NOT NULL,
	"is_specimen" boolean NOT NULL,
	"member_id" uuid,
	"image_key" text,
	"receipt_no" text,
	"number_key" text,
	"purchase_date" date NOT NULL,
	"vouched_at" timestamp (3) with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"example" jsonb,
	"problem" text,
	"queued_at" timestamp (3) with time zone,
	CONSTRAINT "till_examples_imageKey_unique" UNIQUE("image_key")
);
--> statement-breakpoint
ALTER TABLE "receipt_transcripts" ADD CONSTRAINT "receipt_transcripts_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenant_tills" ADD CONSTRAINT "tenant_tills_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "till_examples" ADD CONSTRAINT "till_examples_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "till_examples" ADD CONSTRAINT "till_examples_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "till_examples_one_a_paper" ON "till_examples" USING btree ("tenant_id","purchase_date","number_key");--> statement-breakpoint
CREATE INDEX "till_examples_of_member" ON "till_examples" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "till_examples_unread" ON "till_examples" USING btree ("position") WHERE "till_examples"."example" is null;--> statement-breakpoint
-- The photos of each tenant's ten latest staff approvals wait to be read again. The last row is read first.
INSERT INTO "till_examples" ("id", "tenant_id", "is_specimen", "member_id", "image_key", "receipt_no", "number_key", "purchase_date", "vouched_at")
SELECT "id", "tenant_id", false, "member_id", "image_key", "receipt_no", "number_key", "purchase_date", coalesce("decided_at", "created_at")
FROM (
	SELECT *, row_number() OVER (PARTITION BY "tenant_id" ORDER BY "decided_at" DESC NULLS LAST, "id") AS "recency"
	FROM "receipts" WHERE "status" = 'approved' AND "image_key" IS NOT NULL
) AS "approvals"
WHERE "recency" <= 10
ORDER BY "tenant_id", "recency" DESC;
