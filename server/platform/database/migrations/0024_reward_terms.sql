ALTER TABLE "rewards" ADD COLUMN "image_key" text;--> statement-breakpoint
ALTER TABLE "rewards" ADD COLUMN "per_member_limit" integer;--> statement-breakpoint
ALTER TABLE "rewards" ADD COLUMN "min_tier" text;--> statement-breakpoint
ALTER TABLE "voucher_templates" ADD COLUMN "reward_id" text;--> statement-breakpoint
-- A template that was made for a reward has the highest limits there are. Unless staff have changed it or offer it elsewhere, it now follows that reward.
UPDATE voucher_templates t SET reward_id = r.id, title = r.title, terms = r.description
FROM rewards r
WHERE r.voucher_template_id = t.id AND (t.per_member_limit, t.total_limit, t.valid_days) = (10000, 10000000, 30)
  AND NOT EXISTS (SELECT FROM rewards other WHERE other.voucher_template_id = t.id AND other.id <> r.id)
  AND NOT EXISTS (SELECT FROM promos WHERE voucher_template_id = t.id)
  AND t.id NOT IN (SELECT target_id FROM audit_log WHERE action = 'voucher_template.update');
