-- Up Migration

CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- NULL blocks every member of the business.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  reason text
);
CREATE INDEX ON blocks (business_id, end_at);
CREATE INDEX ON blocks (user_id, end_at) WHERE user_id IS NOT NULL;

CREATE TABLE calendar_sources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('provider', 'ical')),
  external_calendar_id text,
  url text,
  name text NOT NULL,
  enabled boolean NOT NULL DEFAULT true,
  time_zone text NOT NULL,
  last_sync_at timestamptz(3),
  last_error text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON calendar_sources (user_id);

CREATE TABLE busy_times (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source_id uuid NOT NULL REFERENCES calendar_sources ON DELETE CASCADE,
  external_id text NOT NULL,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at),
  all_day boolean NOT NULL
);
CREATE INDEX ON busy_times USING gist (source_id, tstzrange(start_at, end_at));

-- A block or busy time that landed on a booking. It is identified by its time range, because
-- busy times get new ids on every sync.
CREATE TABLE conflict_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  dismissed boolean NOT NULL DEFAULT false,
  UNIQUE (booking_id, start_at, end_at)
);
CREATE INDEX ON conflict_alerts (business_id, end_at);
