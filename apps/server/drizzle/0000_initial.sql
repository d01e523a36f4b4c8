CREATE TYPE "public"."length_unit" AS ENUM('mm', 'cm', 'in');--> statement-breakpoint
CREATE TYPE "public"."api_job_status" AS ENUM('queued', 'running', 'completed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."product_id" AS ENUM('pro_weekly', 'pro_monthly', 'pro_yearly', 'pro_api_monthly', 'pass_7_day');--> statement-breakpoint
CREATE TYPE "public"."grain" AS ENUM('none', 'length', 'width');--> statement-breakpoint
CREATE TYPE "public"."oauth_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."cut_type" AS ENUM('guillotine', 'multistage', 'nested');--> statement-breakpoint
CREATE TYPE "public"."first_cut" AS ENUM('any', 'along', 'across');--> statement-breakpoint
CREATE TYPE "public"."labour_basis" AS ENUM('hour', 'cut', 'metre');--> statement-breakpoint
CREATE TYPE "public"."material_basis" AS ENUM('sheets', 'area');--> statement-breakpoint
CREATE TYPE "public"."run_kind" AS ENUM('computed', 'edited', 'recut', 'continuation');--> statement-breakpoint
CREATE TYPE "public"."run_plan" AS ENUM('free', 'pro', 'pro_api');--> statement-breakpoint
CREATE TYPE "public"."stop_reason" AS ENUM('optimal', 'converged', 'timeout', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."paper_size" AS ENUM('a4', 'letter');--> statement-breakpoint
CREATE TYPE "public"."conflict_kind" AS ENUM('field', 'deletion');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('admin', 'member');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"default_unit" "length_unit" DEFAULT 'mm' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_check" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "api_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "api_jobs_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"status" "api_job_status" DEFAULT 'queued' NOT NULL,
	"queue_round" integer NOT NULL,
	"idempotency_key" text,
	"request" json NOT NULL,
	"content" json,
	"summary" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "api_jobs_idempotency_key_unique" UNIQUE("workspace_id","user_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"label" text NOT NULL,
	"suffix" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"original_transaction_id" text NOT NULL,
	"user_id" uuid,
	"product_id" "product_id" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "purchases_store_transaction_id_pk" PRIMARY KEY("store","transaction_id"),
	CONSTRAINT "purchases_period_check" CHECK ("purchases"."starts_at" < "purchases"."expires_at")
);
--> statement-breakpoint
CREATE TABLE "cut_marks" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"run_id" uuid NOT NULL,
	"sheet_index" integer NOT NULL,
	"cut_order" integer NOT NULL,
	CONSTRAINT "cut_marks_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "run_progress" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"project_id" uuid NOT NULL,
	"cut_count" integer NOT NULL,
	"done_cut_count" integer NOT NULL,
	CONSTRAINT "run_progress_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "member_role" NOT NULL,
	"token_hash" text NOT NULL,
	"invited_by" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "bands" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"name" text NOT NULL,
	"thickness_mm" numeric NOT NULL,
	"overhang_mm" numeric NOT NULL,
	"price_per_m" numeric,
	CONSTRAINT "bands_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"material" text NOT NULL,
	"thickness_mm" numeric,
	"length_mm" numeric NOT NULL,
	"width_mm" numeric NOT NULL,
	"kerf_mm" numeric NOT NULL,
	"trim_mm" numeric NOT NULL,
	"edge_trims_mm" jsonb,
	"min_break_off_mm" numeric NOT NULL,
	"allowance_mm" numeric NOT NULL,
	"grain" "grain" NOT NULL,
	"price_per_sheet" numeric,
	CONSTRAINT "materials_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "materials_size_check" CHECK ("materials"."length_mm" between 0 and 10000 and "materials"."width_mm" between 0 and 10000)
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "oauth_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "pending_identities" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"provider" "oauth_provider" NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calculations" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"guest_session_id" uuid,
	"is_trial" boolean DEFAULT false NOT NULL,
	"month" char(7) NOT NULL,
	"calculated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "calculations_guest_session_id_unique" UNIQUE("guest_session_id")
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"project_id" uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"group_name" text NOT NULL,
	"material" text NOT NULL,
	"thickness_mm" numeric,
	"length_mm" numeric NOT NULL,
	"width_mm" numeric NOT NULL,
	"is_cut_size" boolean NOT NULL,
	"qty" integer NOT NULL,
	"shape_id" smallint NOT NULL,
	"shape_params" jsonb NOT NULL,
	"grain_locked" boolean NOT NULL,
	"rotation_allowed" boolean NOT NULL,
	"grain_set" jsonb,
	"band_edges" jsonb NOT NULL,
	"sort_index" double precision NOT NULL,
	CONSTRAINT "parts_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "parts_size_check" CHECK ("parts"."length_mm" between 0 and 10000 and "parts"."width_mm" between 0 and 10000),
	CONSTRAINT "parts_qty_check" CHECK ("parts"."qty" between 1 and 9999)
);
--> statement-breakpoint
CREATE TABLE "project_tombstones" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "project_tombstones_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"name" text NOT NULL,
	"unit" "length_unit" NOT NULL,
	"cut_type" "cut_type" NOT NULL,
	"first_cut" "first_cut" NOT NULL,
	"use_remnants" boolean NOT NULL,
	"band_price_per_m" numeric,
	"labour_rate" numeric,
	"labour_basis" "labour_basis" NOT NULL,
	"margin_pct" numeric NOT NULL,
	"is_sample" boolean NOT NULL,
	CONSTRAINT "projects_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_sheets" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"project_id" uuid NOT NULL,
	"material" text NOT NULL,
	"thickness_mm" numeric,
	"length_mm" numeric NOT NULL,
	"width_mm" numeric NOT NULL,
	"kerf_mm" numeric NOT NULL,
	"trim_mm" numeric NOT NULL,
	"edge_trims_mm" jsonb,
	"min_break_off_mm" numeric NOT NULL,
	"allowance_mm" numeric NOT NULL,
	"grain" "grain" NOT NULL,
	"price_per_sheet" numeric,
	"qty" integer,
	"sort_index" double precision NOT NULL,
	CONSTRAINT "stock_sheets_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "stock_sheets_size_check" CHECK ("stock_sheets"."length_mm" between 0 and 10000 and "stock_sheets"."width_mm" between 0 and 10000),
	CONSTRAINT "stock_sheets_qty_check" CHECK ("stock_sheets"."qty" between 1 and 9999)
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"project_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"number" text NOT NULL,
	"customer" text NOT NULL,
	"issued_on" char(10) NOT NULL,
	"validity_day_count" integer,
	"notes" text NOT NULL,
	"currency" char(3) NOT NULL,
	"material_basis" "material_basis" NOT NULL,
	"lines" jsonb NOT NULL,
	"margin_pct" numeric NOT NULL,
	"tax_name" text NOT NULL,
	"tax_pct" numeric,
	CONSTRAINT "quotes_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "remnants" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"material" text NOT NULL,
	"thickness_mm" numeric,
	"length_mm" numeric NOT NULL,
	"width_mm" numeric NOT NULL,
	"grain" "grain" NOT NULL,
	"location" text NOT NULL,
	"source_project_id" uuid,
	"source_run_id" uuid,
	"reserved_project_id" uuid,
	"used_by_project_id" uuid,
	"used_by_run_id" uuid,
	"used_sheet_index" integer,
	CONSTRAINT "remnants_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "remnants_size_check" CHECK ("remnants"."length_mm" between 0 and 10000 and "remnants"."width_mm" between 0 and 10000)
);
--> statement-breakpoint
CREATE TABLE "run_contents" (
	"workspace_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "run_contents_workspace_id_run_id_pk" PRIMARY KEY("workspace_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"kind" "run_kind" NOT NULL,
	"parent_run_id" uuid,
	"plan" "run_plan" NOT NULL,
	"inputs_hash" text NOT NULL,
	"cut_type" "cut_type" NOT NULL,
	"stop_reason" "stop_reason" NOT NULL,
	"is_sheet_count_minimal" boolean NOT NULL,
	"sheets_used" integer NOT NULL,
	"unplaced_count" integer NOT NULL,
	"yield_pct" numeric NOT NULL,
	"waste_area_mm2" numeric NOT NULL,
	"cut_length_mm" numeric NOT NULL,
	"band_length_mm" numeric NOT NULL,
	"total_cost" numeric,
	"currency" char(3) NOT NULL,
	"unit_prices" jsonb NOT NULL,
	CONSTRAINT "runs_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "workspace_settings" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"currency" char(3) NOT NULL,
	"paper_size" "paper_size" NOT NULL,
	"business_name" text NOT NULL,
	"contact_details" text NOT NULL,
	"tax_name" text NOT NULL,
	"tax_pct" numeric,
	CONSTRAINT "workspace_settings_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "share_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "operation_results" (
	"workspace_id" uuid NOT NULL,
	"operation_id" uuid NOT NULL,
	"error" json,
	CONSTRAINT "operation_results_workspace_id_operation_id_pk" PRIMARY KEY("workspace_id","operation_id")
);
--> statement-breakpoint
CREATE TABLE "sync_conflicts" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_by" uuid,
	"field_authors" jsonb NOT NULL,
	"kind" "conflict_kind" NOT NULL,
	"project_id" uuid,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"kept_values" jsonb NOT NULL,
	"kept_by" uuid,
	"replaced_values" jsonb NOT NULL,
	"replaced_by" uuid,
	CONSTRAINT "sync_conflicts_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"url" text NOT NULL,
	"events" text[] NOT NULL,
	"secret_ciphertext" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_attempt_at" timestamp (3) with time zone,
	"last_status" integer,
	"is_disabled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_workspace_id_user_id_pk" PRIMARY KEY("workspace_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "workspaces_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
ALTER TABLE "api_jobs" ADD CONSTRAINT "api_jobs_membership_fk" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."memberships"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_membership_fk" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."memberships"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cut_marks" ADD CONSTRAINT "cut_marks_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cut_marks" ADD CONSTRAINT "cut_marks_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cut_marks" ADD CONSTRAINT "cut_marks_run_fk" FOREIGN KEY ("workspace_id","run_id") REFERENCES "public"."runs"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_progress" ADD CONSTRAINT "run_progress_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_progress" ADD CONSTRAINT "run_progress_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_progress" ADD CONSTRAINT "run_progress_project_fk" FOREIGN KEY ("workspace_id","project_id") REFERENCES "public"."projects"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bands" ADD CONSTRAINT "bands_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bands" ADD CONSTRAINT "bands_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calculations" ADD CONSTRAINT "calculations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calculations" ADD CONSTRAINT "calculations_guest_session_id_sessions_id_fk" FOREIGN KEY ("guest_session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_project_fk" FOREIGN KEY ("workspace_id","project_id") REFERENCES "public"."projects"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_tombstones" ADD CONSTRAINT "project_tombstones_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_sheets" ADD CONSTRAINT "stock_sheets_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_sheets" ADD CONSTRAINT "stock_sheets_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_sheets" ADD CONSTRAINT "stock_sheets_project_fk" FOREIGN KEY ("workspace_id","project_id") REFERENCES "public"."projects"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_project_fk" FOREIGN KEY ("workspace_id","project_id") REFERENCES "public"."projects"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remnants" ADD CONSTRAINT "remnants_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remnants" ADD CONSTRAINT "remnants_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_contents" ADD CONSTRAINT "run_contents_run_fk" FOREIGN KEY ("workspace_id","run_id") REFERENCES "public"."runs"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_project_fk" FOREIGN KEY ("workspace_id","project_id") REFERENCES "public"."projects"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_settings" ADD CONSTRAINT "workspace_settings_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_settings" ADD CONSTRAINT "workspace_settings_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_run_fk" FOREIGN KEY ("workspace_id","run_id") REFERENCES "public"."runs"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operation_results" ADD CONSTRAINT "operation_results_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_conflicts" ADD CONSTRAINT "sync_conflicts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_conflicts" ADD CONSTRAINT "sync_conflicts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_conflicts" ADD CONSTRAINT "sync_conflicts_kept_by_users_id_fk" FOREIGN KEY ("kept_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_conflicts" ADD CONSTRAINT "sync_conflicts_replaced_by_users_id_fk" FOREIGN KEY ("replaced_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_conflicts" ADD CONSTRAINT "sync_conflicts_project_fk" FOREIGN KEY ("workspace_id","project_id") REFERENCES "public"."projects"("workspace_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_membership_fk" FOREIGN KEY ("workspace_id","user_id") REFERENCES "public"."memberships"("workspace_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "api_jobs_workspace_id_user_id_sequence_number_index" ON "api_jobs" USING btree ("workspace_id","user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "api_jobs_queue_round_index" ON "api_jobs" USING btree ("queue_round") WHERE "api_jobs"."status" = 'queued';--> statement-breakpoint
CREATE INDEX "api_keys_workspace_id_user_id_index" ON "api_keys" USING btree ("workspace_id","user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "purchases_store_original_transaction_id_index" ON "purchases" USING btree ("store","original_transaction_id");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cut_marks_workspace_id_revision_index" ON "cut_marks" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "cut_marks_created_by_index" ON "cut_marks" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "cut_marks_workspace_id_run_id_sheet_index_cut_order_index" ON "cut_marks" USING btree ("workspace_id","run_id","sheet_index","cut_order");--> statement-breakpoint
CREATE UNIQUE INDEX "run_progress_workspace_id_revision_index" ON "run_progress" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "run_progress_created_by_index" ON "run_progress" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "run_progress_workspace_id_project_id_index" ON "run_progress" USING btree ("workspace_id","project_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_workspace_id_email_index" ON "invitations" USING btree ("workspace_id","email");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_index" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE UNIQUE INDEX "bands_workspace_id_revision_index" ON "bands" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "bands_created_by_index" ON "bands" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "materials_workspace_id_revision_index" ON "materials" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "materials_created_by_index" ON "materials" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calculations_user_id_is_trial_month_index" ON "calculations" USING btree ("user_id","is_trial","month");--> statement-breakpoint
CREATE UNIQUE INDEX "parts_workspace_id_revision_index" ON "parts" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "parts_created_by_index" ON "parts" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "parts_workspace_id_project_id_index" ON "parts" USING btree ("workspace_id","project_id");--> statement-breakpoint
CREATE UNIQUE INDEX "project_tombstones_workspace_id_revision_index" ON "project_tombstones" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "projects_workspace_id_revision_index" ON "projects" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "projects_created_by_index" ON "projects" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "projects_deleted_at_index" ON "projects" USING btree ("deleted_at") WHERE "projects"."deleted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stock_sheets_workspace_id_revision_index" ON "stock_sheets" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "stock_sheets_created_by_index" ON "stock_sheets" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "stock_sheets_workspace_id_project_id_index" ON "stock_sheets" USING btree ("workspace_id","project_id");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_workspace_id_revision_index" ON "quotes" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "quotes_created_by_index" ON "quotes" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "quotes_workspace_id_project_id_index" ON "quotes" USING btree ("workspace_id","project_id");--> statement-breakpoint
CREATE UNIQUE INDEX "remnants_workspace_id_revision_index" ON "remnants" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "remnants_created_by_index" ON "remnants" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "runs_workspace_id_revision_index" ON "runs" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "runs_created_by_index" ON "runs" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "runs_workspace_id_project_id_number_index" ON "runs" USING btree ("workspace_id","project_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "workspace_settings_workspace_id_revision_index" ON "workspace_settings" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "workspace_settings_created_by_index" ON "workspace_settings" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "share_links_workspace_id_run_id_index" ON "share_links" USING btree ("workspace_id","run_id");--> statement-breakpoint
CREATE UNIQUE INDEX "share_links_active_index" ON "share_links" USING btree ("workspace_id","run_id") WHERE "share_links"."revoked_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "sync_conflicts_workspace_id_revision_index" ON "sync_conflicts" USING btree ("workspace_id","revision");--> statement-breakpoint
CREATE INDEX "sync_conflicts_created_by_index" ON "sync_conflicts" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "sync_conflicts_kept_by_index" ON "sync_conflicts" USING btree ("kept_by");--> statement-breakpoint
CREATE INDEX "sync_conflicts_replaced_by_index" ON "sync_conflicts" USING btree ("replaced_by");--> statement-breakpoint
CREATE INDEX "webhooks_workspace_id_user_id_index" ON "webhooks" USING btree ("workspace_id","user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");