-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Removes case, accents and apostrophes, so that "jose obrien" finds "José O’Brien".
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f''’]', '', 'g'));

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  title text NOT NULL,
  species text[] NOT NULL,
  duration_hours numeric(4, 2) NOT NULL CHECK (duration_hours BETWEEN 0.5 AND 24),
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 100),
  base_price bigint NOT NULL CHECK (base_price >= 0),
  extra_guest_price bigint NOT NULL CHECK (extra_guest_price >= 0),
  deposit_pct integer NOT NULL CHECK (deposit_pct BETWEEN 0 AND 100),
  description text NOT NULL,
  active boolean NOT NULL,
  -- Local times as HH:MM, in ascending order.
  departure_times text[] NOT NULL DEFAULT '{}',
  meeting_point text,
  guest_instructions text,
  cover_scene text NOT NULL DEFAULT 'sunrise',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON trips (business_id);

CREATE TABLE guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  phone text,
  email text,
  notes text,
  search_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  phone_digits text GENERATED ALWAYS AS (regexp_replace(phone, '\D', '', 'g')) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT guests_email_unique UNIQUE (business_id, email)
);
CREATE INDEX ON guests (business_id, search_name, id) INCLUDE (email, phone_digits);

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  trip_id uuid NOT NULL REFERENCES trips DEFERRABLE,
  guest_id uuid NOT NULL REFERENCES guests DEFERRABLE,
  assigned_user_id uuid NOT NULL REFERENCES users,
  mate_user_id uuid REFERENCES users CHECK (mate_user_id <> assigned_user_id),
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  party_size integer NOT NULL CHECK (party_size >= 1),
  -- The trip's prices at the time of booking.
  base_price bigint NOT NULL,
  extra_guest_price bigint NOT NULL,
  deposit_pct integer NOT NULL,
  total_price bigint NOT NULL,
  deposit_due bigint NOT NULL,
  amount_paid bigint NOT NULL DEFAULT 0 CHECK (amount_paid >= 0),
  source text NOT NULL CHECK (source IN ('app_quick', 'public_site', 'external')),
  status text NOT NULL
    CHECK (status IN ('pending', 'confirmed', 'completed', 'cancelled', 'no_show')),
  -- Submitted contact details. When set, they are shown instead of the guest's stored details.
  contact_name text,
  contact_phone text,
  notes text,
  created_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Range reads derive their lower bound on start_at from this maximum duration.
  CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours'),
  CONSTRAINT bookings_no_overlap
    EXCLUDE USING gist (assigned_user_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status IN ('pending', 'confirmed'))
);
CREATE INDEX ON bookings (business_id, start_at, id);
CREATE INDEX ON bookings (business_id, status, start_at, id);
CREATE INDEX ON bookings (assigned_user_id, start_at) WHERE status IN ('pending', 'confirmed');
CREATE INDEX ON bookings (mate_user_id, start_at) WHERE mate_user_id IS NOT NULL;
CREATE INDEX ON bookings (guest_id, start_at);
CREATE INDEX ON bookings (trip_id);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  amount bigint NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('card_link', 'cash', 'other')),
  status text NOT NULL CHECK (status IN ('open', 'paid', 'failed', 'refunded', 'expired')),
  provider_ref text,
  paid_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON payments (booking_id);
CREATE INDEX ON payments (business_id, paid_at) INCLUDE (amount, booking_id) WHERE status = 'paid';
