-- Up Migration

-- How guests pay when the server has no payment provider.
ALTER TABLE businesses
  ADD COLUMN payment_instructions text,
  ADD COLUMN payment_url text;

ALTER TABLE payments
  -- What a link asks for. NULL for a payment that a member recorded.
  ADD COLUMN purpose text CHECK (purpose IN ('deposit', 'balance')),
  ADD COLUMN checkout_url text,
  -- The provider reported it paid after its link had closed.
  ADD COLUMN is_late boolean NOT NULL DEFAULT false;
CREATE UNIQUE INDEX payments_one_open_link ON payments (booking_id) WHERE status = 'open';
CREATE UNIQUE INDEX ON payments (provider_ref) WHERE provider_ref IS NOT NULL;

CREATE INDEX bookings_public_requests ON bookings (created_at)
  WHERE status = 'pending' AND source = 'public_site';

-- The key includes the start, so a rescheduled booking is reminded again.
CREATE TABLE booking_reminders (
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  start_at timestamptz(3) NOT NULL,
  PRIMARY KEY (booking_id, start_at)
);
