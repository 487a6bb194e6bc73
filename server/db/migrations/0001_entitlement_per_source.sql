CREATE TABLE "customers" (
	"external_athlete_id" text PRIMARY KEY NOT NULL,
	"customer_reference" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "customers_customer_reference_unique" UNIQUE("customer_reference")
);
--> statement-breakpoint
INSERT INTO "customers" SELECT "external_athlete_id", "customer_reference" FROM "entitlements";--> statement-breakpoint
DELETE FROM "entitlements" WHERE "source" IS NULL;--> statement-breakpoint
ALTER TABLE "entitlements" DROP CONSTRAINT "entitlements_customer_reference_unique";--> statement-breakpoint
ALTER TABLE "entitlements" DROP CONSTRAINT "entitlements_pkey";--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "active" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "plan" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "expires_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "source" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ALTER COLUMN "occurred_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_external_athlete_id_source_pk" PRIMARY KEY("external_athlete_id","source");--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_external_athlete_id_customers_external_athlete_id_fk" FOREIGN KEY ("external_athlete_id") REFERENCES "public"."customers"("external_athlete_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" DROP COLUMN "customer_reference";