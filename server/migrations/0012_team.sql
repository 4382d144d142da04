-- Up Migration

-- A deleted account keeps an anonymous row, because its bookings and reports refer to it.
ALTER TABLE users ADD COLUMN deleted_at timestamptz(3);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('guide', 'mate')),
  can_edit_website boolean NOT NULL,
  -- The status `expired` is derived from expires_at.
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'declined', 'revoked')),
  expires_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX invites_one_open ON invites (business_id, email)
  WHERE status IN ('pending', 'declined');
CREATE INDEX ON invites (business_id);
CREATE INDEX ON invites (email) WHERE status = 'pending';
