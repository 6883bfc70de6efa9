CREATE TABLE "clock_record" (
	"is_the_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"is_doubted" boolean DEFAULT false NOT NULL,
	"leapt_from" timestamp (3) with time zone,
	"leapt_to" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "carried_jobs" (
	"name" text NOT NULL,
	"data" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "discarded_images" (
	"key" text PRIMARY KEY NOT NULL
);
