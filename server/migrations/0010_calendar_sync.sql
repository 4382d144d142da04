-- Up Migration

ALTER TABLE calendar_sources
  ADD COLUMN ignore_free_all_day boolean NOT NULL DEFAULT false,
  -- When a sync was last queued or started.
  ADD COLUMN last_attempt_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The last_attempt_at of the newest sync that has ended. The two differ while one is under way.
  ADD COLUMN finished_attempt_at timestamptz(3),
  ADD COLUMN busy_time_count integer NOT NULL DEFAULT 0,
  ADD COLUMN failing_since timestamptz(3),
  ADD COLUMN has_failure_alert boolean NOT NULL DEFAULT false,
  ADD UNIQUE (user_id, external_calendar_id);
CREATE INDEX ON calendar_sources (last_attempt_at) WHERE enabled;

CREATE TABLE google_accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  encrypted_refresh_token text NOT NULL,
  needs_reconnect boolean NOT NULL DEFAULT false
);

-- A consent flow in progress. Starting another replaces it.
CREATE TABLE google_authorizations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  state_hash bytea NOT NULL UNIQUE,
  redirect_uri text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE calendar_exports (
  business_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Stored as is, because the member copies the URL again for each platform.
  token text NOT NULL UNIQUE DEFAULT generate_token(),
  PRIMARY KEY (business_id, user_id),
  FOREIGN KEY (business_id, user_id) REFERENCES memberships (business_id, user_id) ON DELETE CASCADE
);
