-- Up Migration

ALTER TABLE businesses
  ADD COLUMN buffer_minutes integer NOT NULL DEFAULT 0 CHECK (buffer_minutes >= 0),
  ADD COLUMN min_notice_hours integer NOT NULL DEFAULT 12 CHECK (min_notice_hours >= 0),
  ADD COLUMN max_advance_days integer NOT NULL DEFAULT 365
    CHECK (max_advance_days BETWEEN 1 AND 540);

CREATE TABLE availability_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- NULL means the business's hours, which its current owner works.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- 0 is Sunday.
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_time time NOT NULL,
  end_time time NOT NULL CHECK (end_time > start_time)
);
CREATE INDEX ON availability_rules (business_id, user_id);

-- Replaces the weekly rules on each date from start_date to end_date, inclusive.
CREATE TABLE date_overrides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- NULL means the business's hours, as in availability_rules.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  -- [{ "start": "06:00", "end": "12:00" }]. An empty array closes the dates.
  windows jsonb NOT NULL,
  CONSTRAINT date_overrides_range_unique
    UNIQUE NULLS NOT DISTINCT (business_id, end_date, start_date, user_id)
);

-- Covers every booking column that Insights read.
CREATE INDEX ON bookings (business_id, created_at) INCLUDE (id, trip_id, source, status);
