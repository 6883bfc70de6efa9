ALTER TABLE "malls" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "malls" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "malls" ADD COLUMN "hours" jsonb DEFAULT '{}'::jsonb NOT NULL;