CREATE TABLE "event_reminders" (
	"event_id" text NOT NULL,
	"member_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "event_reminders_event_id_member_id_pk" PRIMARY KEY("event_id","member_id")
);
--> statement-breakpoint
ALTER TABLE "vouchers" DROP CONSTRAINT "vouchers_used_somewhere";--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "used_at_desk_mall_id" text;--> statement-breakpoint
ALTER TABLE "event_reminders" ADD CONSTRAINT "event_reminders_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reminders" ADD CONSTRAINT "event_reminders_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_reminders_member_id_index" ON "event_reminders" USING btree ("member_id");--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_used_at_desk_mall_id_malls_id_fk" FOREIGN KEY ("used_at_desk_mall_id") REFERENCES "public"."malls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vouchers_used_at_desk" ON "vouchers" USING btree ("used_at_desk_mall_id","used_at") WHERE "vouchers"."used_at_desk_mall_id" is not null;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_used_somewhere" CHECK (num_nonnulls("vouchers"."used_at") = num_nonnulls("vouchers"."used_at_tenant_id", "vouchers"."used_at_desk_mall_id"));