-- Up Migration

-- Returns 244 random bits as 43 URL-safe characters.
CREATE FUNCTION generate_token() RETURNS text
LANGUAGE sql VOLATILE
RETURN translate(
  encode(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_'
);

-- Identifies the guest's private booking page. It is stored as is, because every email links to it.
ALTER TABLE bookings ADD COLUMN access_token text NOT NULL UNIQUE DEFAULT generate_token();

ALTER TABLE businesses
  ADD COLUMN contact_phone text,
  ADD COLUMN contact_email text,
  ADD COLUMN cancellation_policy text;
