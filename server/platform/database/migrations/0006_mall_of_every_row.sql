ALTER TABLE "audit_log" ADD COLUMN "mall_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "member_id" uuid;--> statement-breakpoint
ALTER TABLE "point_lots" ADD COLUMN "mall_id" text;--> statement-breakpoint

-- An entry takes the malls and the member of the record that it names.
UPDATE audit_log SET mall_ids = target.mall_ids, member_id = target.member_id
FROM (
  SELECT 'receipt' AS kind, id::text, ARRAY[mall_id] AS mall_ids, member_id FROM receipts
  UNION ALL SELECT 'voucher', v.id::text, ARRAY[t.mall_id], v.member_id FROM vouchers v JOIN tenants t ON t.id = v.used_at_tenant_id
  UNION ALL SELECT 'ticket', id::text, array_remove(ARRAY[mall_id], NULL), member_id FROM tickets
  UNION ALL SELECT 'voucher_template', id, mall_ids, NULL FROM voucher_templates
  UNION ALL SELECT 'promo', id, mall_ids, NULL FROM promos
  UNION ALL SELECT 'reward', id, mall_ids, NULL FROM rewards
  UNION ALL SELECT 'event', id, ARRAY[mall_id], NULL FROM events
  UNION ALL SELECT 'tenant', id, ARRAY[mall_id], NULL FROM tenants
  UNION ALL SELECT unnest(ARRAY['mall', 'tenants']), id, ARRAY[id], NULL FROM malls
) target
WHERE target.kind = split_part(action, '.', 1)
  AND target.id = CASE WHEN split_part(action, '.', 1) IN ('receipt', 'ticket') THEN lower(target_id) ELSE target_id END;--> statement-breakpoint
UPDATE audit_log SET member_id = target_id::uuid WHERE split_part(action, '.', 1) IN ('points', 'member', 'staff');--> statement-breakpoint
UPDATE audit_log SET mall_ids = ARRAY(SELECT jsonb_array_elements_text(coalesce(details -> 'mallIds', details -> 'staffMallIds')))
WHERE action IN ('news.send', 'staff.grant');--> statement-breakpoint
-- The others take the malls that their staff member had last been granted.
WITH grants_made AS MATERIALIZED (SELECT member_id, mall_ids, at FROM audit_log WHERE action = 'staff.grant')
UPDATE audit_log entry SET mall_ids = coalesce(
  (SELECT granted.mall_ids FROM grants_made granted
    WHERE granted.member_id = coalesce(entry.staff_id, entry.member_id) AND granted.at <= entry.at ORDER BY granted.at DESC LIMIT 1),
  (SELECT staff_mall_ids FROM members WHERE id = entry.staff_id),
  '{}')
WHERE mall_ids = '{}';--> statement-breakpoint
UPDATE audit_log SET mall_ids = mall_ids[1:1] WHERE action = 'points.adjust';--> statement-breakpoint

-- The trigger is lifted only to fill in missing malls. No row's points, date or order changes.
ALTER TABLE point_txns DISABLE TRIGGER point_txns_append_only;--> statement-breakpoint
UPDATE point_txns t SET mall_id = r.mall_id FROM receipts r
WHERE t.mall_id IS NULL AND t.ref_type = 'receipt' AND t.ref_id = r.id::text;--> statement-breakpoint
UPDATE point_txns t SET mall_id = CASE WHEN m.mall_id = ANY(r.mall_ids) THEN m.mall_id ELSE r.mall_ids[1] END
FROM redemptions d JOIN rewards r ON r.id = d.reward_id, members m
WHERE t.mall_id IS NULL AND t.type = 'redeem' AND t.ref_id = d.id::text AND m.id = t.member_id;--> statement-breakpoint
UPDATE point_txns t SET mall_id = a.mall_ids[1] FROM audit_log a
WHERE t.mall_id IS NULL AND a.action = 'points.adjust' AND a.details ->> 'txnId' = t.id::text;--> statement-breakpoint
UPDATE point_txns t SET mall_id = coalesce(m.mall_id, (SELECT min(id) FROM malls)) FROM members m
WHERE t.mall_id IS NULL AND t.type <> 'expire' AND t.debt_change >= 0 AND m.id = t.member_id;--> statement-breakpoint
UPDATE point_txns t SET mall_id = (
  SELECT mall_id FROM point_txns credit WHERE credit.member_id = t.member_id AND credit.seq < t.seq AND credit.points > 0
  ORDER BY credit.seq DESC LIMIT 1)
WHERE t.mall_id IS NULL AND t.debt_change < 0;--> statement-breakpoint
UPDATE point_lots SET mall_id = t.mall_id FROM point_txns t WHERE t.id = txn_id;--> statement-breakpoint
-- One row took all of a day's lapsed points. It goes to the mall that most of them came from.
UPDATE point_txns t SET mall_id = most.mall_id
FROM (
  SELECT DISTINCT ON (member_id, expires_at) member_id, expires_at, mall_id FROM point_lots WHERE lapsed > 0
  GROUP BY member_id, expires_at, mall_id ORDER BY member_id, expires_at, sum(lapsed) DESC, mall_id
) most
WHERE t.type = 'expire' AND t.member_id = most.member_id AND t.expires_at = most.expires_at;--> statement-breakpoint
ALTER TABLE point_txns ENABLE TRIGGER point_txns_append_only;--> statement-breakpoint

ALTER TABLE "point_txns" ALTER COLUMN "mall_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "point_lots" ALTER COLUMN "mall_id" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "point_txns_created_at_index" ON "point_txns" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "audit_log_at_id_index" ON "audit_log" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_log_staff_id_at_index" ON "audit_log" USING btree ("staff_id","at");--> statement-breakpoint
CREATE INDEX "audit_log_member_id_at_index" ON "audit_log" USING btree ("member_id","at") WHERE "audit_log"."member_id" is not null;
