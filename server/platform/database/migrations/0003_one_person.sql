CREATE TABLE "person_key" (
	"is_the_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"key" text NOT NULL,
	"has_linked_all" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "person_links" (
	"member_id" uuid NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "person_links_member_id_hash_pk" PRIMARY KEY("member_id","hash")
);
--> statement-breakpoint
ALTER TABLE "person_links" ADD CONSTRAINT "person_links_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "person_links_hash_member_id_index" ON "person_links" USING btree ("hash","member_id");