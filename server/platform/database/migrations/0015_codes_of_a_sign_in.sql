ALTER TABLE "one_time_codes" ADD COLUMN "code_challenge" text;--> statement-breakpoint
CREATE INDEX "one_time_codes_code_challenge_index" ON "one_time_codes" USING btree ("code_challenge");