CREATE TABLE "shown_versions" (
	"receipt_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"version" integer NOT NULL,
	CONSTRAINT "shown_versions_receipt_id_staff_id_pk" PRIMARY KEY("receipt_id","staff_id")
);
--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "offer" jsonb;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "earlier_versions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "rechecked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "duplicate_tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shown_versions" ADD CONSTRAINT "shown_versions_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_versions" ADD CONSTRAINT "shown_versions_staff_id_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;