-- Up Migration

-- The request that created a public booking. A replay is compared with it rather than with the
-- booking, which the guide may have moved since.
CREATE TABLE public_booking_requests (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  local_start timestamp NOT NULL,
  PRIMARY KEY (business_id, idempotency_key)
);
