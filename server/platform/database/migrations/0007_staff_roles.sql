CREATE TABLE "grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" serial NOT NULL,
	"member_id" uuid NOT NULL,
	"mall_id" text NOT NULL,
	"role" text NOT NULL,
	"tenant_id" text,
	CONSTRAINT "grants_cashier_has_tenant" CHECK (("grants"."role" = 'cashier') = ("grants"."tenant_id" is not null))
);
--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_mall_id_malls_id_fk" FOREIGN KEY ("mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "grants_member_id_mall_id_index" ON "grants" USING btree ("member_id","mall_id");--> statement-breakpoint
CREATE INDEX "vouchers_used_at_tenant" ON "vouchers" USING btree ("used_at_tenant_id","used_at") WHERE "vouchers"."used_at_tenant_id" is not null;--> statement-breakpoint
INSERT INTO "grants" ("member_id", "mall_id", "role")
SELECT "id", "held"."mall_id", 'manager' FROM "members", unnest("staff_mall_ids") WITH ORDINALITY AS "held"("mall_id", "place") ORDER BY "id", "place";--> statement-breakpoint
-- A staff member's twelve idle hours start with the upgrade.
UPDATE "sessions" SET "last_used_at" = now() WHERE "member_id" IN (SELECT "member_id" FROM "grants");--> statement-breakpoint
ALTER TABLE "members" DROP COLUMN "staff_mall_ids";