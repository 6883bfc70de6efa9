-- Triggers, which the table definitions cannot express.
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'a posted ledger row cannot be changed' USING ERRCODE = 'restrict_violation';
END
$$;
--> statement-breakpoint
CREATE TRIGGER point_txns_append_only BEFORE UPDATE OR DELETE ON point_txns
FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
