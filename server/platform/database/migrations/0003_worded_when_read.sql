ALTER TABLE "notifications" ALTER COLUMN "title" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "body" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "point_notes" ALTER COLUMN "reason" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "notice" jsonb;--> statement-breakpoint
ALTER TABLE "point_notes" ADD COLUMN "preset" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_have_words" CHECK ("notifications"."notice" is not null or ("notifications"."title", "notifications"."body") is not null);