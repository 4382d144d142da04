-- Up Migration

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  booking_id uuid UNIQUE REFERENCES bookings ON DELETE SET NULL,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL,
  author_name text NOT NULL,
  reply text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON reviews (business_id, created_at, id) INCLUDE (rating);
CREATE INDEX ON reviews (business_id, rating, created_at, id);
