CREATE TABLE "change_log" (
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"keys" text[] NOT NULL,
	"at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "change_log_xid_index" ON "change_log" USING btree ("xid");--> statement-breakpoint
-- The triggers that fill it. `TABLE:MEMBER` is a member's row, `TABLE@MALL` a mall's, and `access:MEMBER` their sessions and rights.
CREATE FUNCTION log_member_and_mall() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_log (keys) VALUES (ARRAY[TG_TABLE_NAME || ':' || NEW.member_id, TG_TABLE_NAME || '@' || coalesce(NEW.mall_id, '')]);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER receipts_log AFTER INSERT OR UPDATE OF status, refunded_idr, confirmed_at ON receipts
FOR EACH ROW EXECUTE FUNCTION log_member_and_mall();
--> statement-breakpoint
CREATE TRIGGER tickets_log AFTER INSERT OR UPDATE ON tickets FOR EACH ROW EXECUTE FUNCTION log_member_and_mall();
--> statement-breakpoint
CREATE TRIGGER confirmations_log AFTER INSERT OR UPDATE ON confirmations FOR EACH ROW EXECUTE FUNCTION log_member_and_mall();
--> statement-breakpoint
CREATE FUNCTION log_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_log (keys) VALUES (ARRAY[TG_TABLE_NAME || ':' || NEW.member_id]);
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- Not on insert, which would slow a redemption. The app learns of a new voucher from its own request, or from the inbox.
CREATE TRIGGER vouchers_log AFTER UPDATE OF used_at, valid_until ON vouchers FOR EACH ROW EXECUTE FUNCTION log_member();
--> statement-breakpoint
CREATE FUNCTION log_promo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_log (keys) SELECT ARRAY(SELECT 'promos@' || unnest(mall_ids)) FROM promos WHERE id = NEW.promo_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER vouchers_log_promo AFTER INSERT OR UPDATE OF used_at, voided_at ON vouchers
FOR EACH ROW WHEN (NEW.promo_id IS NOT NULL) EXECUTE FUNCTION log_promo();
--> statement-breakpoint
CREATE TRIGGER promo_openings_log AFTER INSERT ON promo_openings FOR EACH ROW EXECUTE FUNCTION log_promo();
--> statement-breakpoint
-- One row for a statement, which may reach thousands.
CREATE FUNCTION log_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO change_log (keys)
  SELECT array_agg('notifications:' || member_id)
    || ARRAY(SELECT 'promos@' || unnest(mall_ids) FROM promos WHERE id = (SELECT target_id FROM sent WHERE kind = 'promo' LIMIT 1))
  FROM sent HAVING count(*) > 0;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER notifications_log AFTER INSERT ON notifications REFERENCING NEW TABLE AS sent
FOR EACH STATEMENT EXECUTE FUNCTION log_notifications();
--> statement-breakpoint
-- Compressing such a row would slow an announcement.
ALTER TABLE change_log ALTER COLUMN keys SET STORAGE EXTERNAL;
--> statement-breakpoint
-- For all of a person's accounts, since a suspension takes the rights of each.
CREATE FUNCTION log_access() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  account uuid := coalesce(NEW.member_id, OLD.member_id);
BEGIN
  INSERT INTO change_log (keys) VALUES (ARRAY(
    SELECT 'access:' || account
    UNION SELECT 'access:' || other.member_id FROM person_links own JOIN person_links other USING (hash)
    WHERE own.member_id = account AND TG_TABLE_NAME = 'suspensions'));
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER sessions_log AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION log_access();
--> statement-breakpoint
CREATE TRIGGER grants_log AFTER INSERT OR UPDATE OR DELETE ON grants FOR EACH ROW EXECUTE FUNCTION log_access();
--> statement-breakpoint
CREATE TRIGGER suspensions_log AFTER INSERT OR DELETE ON suspensions FOR EACH ROW EXECUTE FUNCTION log_access();
