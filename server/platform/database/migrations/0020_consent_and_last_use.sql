CREATE TABLE "last_uses" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	"birth_date_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviewer_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviewer_codes_memberId_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "consents" (
	"member_id" uuid NOT NULL,
	"policy" text NOT NULL,
	"version" text NOT NULL,
	"language" text NOT NULL,
	"via" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consents_member_id_policy_version_pk" PRIMARY KEY("member_id","policy","version")
);
--> statement-breakpoint
CREATE TABLE "policy_texts" (
	"policy" text NOT NULL,
	"version" text NOT NULL,
	"html" jsonb NOT NULL,
	CONSTRAINT "policy_texts_policy_version_pk" PRIMARY KEY("policy","version")
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD COLUMN "reviewer_code_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "reviewer_code_id" uuid;--> statement-breakpoint
ALTER TABLE "last_uses" ADD CONSTRAINT "last_uses_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviewer_codes" ADD CONSTRAINT "reviewer_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_reviewer_code_id_reviewer_codes_id_fk" FOREIGN KEY ("reviewer_code_id") REFERENCES "public"."reviewer_codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_reviewer_code_id_reviewer_codes_id_fk" FOREIGN KEY ("reviewer_code_id") REFERENCES "public"."reviewer_codes"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
-- Until now, only a session or a claim showed when an account was used.
INSERT INTO "last_uses" ("member_id", "used_at")
SELECT "member_id", max("at") FROM (
	SELECT "member_id", "last_used_at" AS "at" FROM "sessions"
	UNION ALL SELECT "member_id", "created_at" FROM "receipts"
) AS "uses" JOIN "members" ON "members"."id" = "member_id"
WHERE "erased_at" IS NULL GROUP BY "member_id";
