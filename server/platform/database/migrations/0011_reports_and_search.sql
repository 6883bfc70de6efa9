CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "report_days" (
	"day" date NOT NULL,
	"time_zone" text NOT NULL,
	"mall_id" text NOT NULL,
	"type" text NOT NULL,
	"points" bigint NOT NULL,
	CONSTRAINT "report_days_day_time_zone_mall_id_type_pk" PRIMARY KEY("day","time_zone","mall_id","type")
);
--> statement-breakpoint
ALTER TABLE "voucher_templates" ADD COLUMN "value_idr" integer;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "value_idr" integer;--> statement-breakpoint
CREATE INDEX "members_by_name" ON "members" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "members_by_trigram" ON "members" USING gin (("name" || ' ' || coalesce("email", '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "point_lots_unspent" ON "point_lots" USING btree ("expires_at","mall_id","remaining") WHERE "point_lots"."remaining" > 0;--> statement-breakpoint
CREATE INDEX "vouchers_issued_at_index" ON "vouchers" USING btree ("issued_at");--> statement-breakpoint
CREATE INDEX "vouchers_used_at_index" ON "vouchers" USING btree ("used_at") WHERE "vouchers"."used_at" is not null;--> statement-breakpoint
CREATE INDEX "vouchers_valid_until_index" ON "vouchers" USING btree ("valid_until") WHERE "vouchers"."used_at" is null;--> statement-breakpoint
-- A row can be dated into a finished day when a clock is set back. An expiry is dated back too, but was counted when its lot lapsed.
-- No zone of ours is behind UTC, so the date in UTC is early enough for each.
CREATE FUNCTION reopen_report_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM report_days WHERE day >= (SELECT (min(created_at) AT TIME ZONE 'UTC')::date FROM posted WHERE type <> 'expire');
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER point_txns_reopen_report_days AFTER INSERT ON point_txns REFERENCING NEW TABLE AS posted
FOR EACH STATEMENT EXECUTE FUNCTION reopen_report_days();
