-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gin;

-- The secret part of a reply address. It is a UUID, because mail servers may change letter case.
ALTER TABLE bookings ADD COLUMN reply_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();
-- For messages that concern no booking.
ALTER TABLE guests ADD COLUMN reply_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
  booking_id uuid REFERENCES bookings ON DELETE CASCADE,
  direction text NOT NULL CHECK (direction IN ('out', 'in')),
  body text NOT NULL,
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  delivery_status text NOT NULL CHECK (delivery_status IN ('queued', 'sent', 'failed')),
  sender_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The Message-ID header.
  email_message_id text,
  -- The remaining columns describe an inbound email. full_text is set when body omits a part of it.
  sender_email text,
  subject text,
  full_text text,
  attachment_names text[] NOT NULL DEFAULT '{}',
  UNIQUE (guest_id, email_message_id)
);
CREATE INDEX ON messages (guest_id, sent_at, id);
CREATE INDEX ON messages (booking_id) INCLUDE (guest_id, sent_at);
CREATE INDEX ON messages
  USING gin (business_id, to_tsvector('simple', normalize_search_text(body)));

-- Orders the inbox without reading the messages.
CREATE TABLE conversations (
  guest_id uuid PRIMARY KEY REFERENCES guests ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  last_message_at timestamptz(3) NOT NULL
);
CREATE INDEX ON conversations (business_id, last_message_at, guest_id);

-- A row exists only while the message is unread, so counting does not depend on the history's size.
CREATE TABLE unread_messages (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  business_id uuid NOT NULL,
  guest_id uuid NOT NULL,
  booking_id uuid,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX ON unread_messages (business_id, user_id, guest_id);

CREATE INDEX ON users USING hash (push_token);

-- Required by the socket.io adapter, for payloads that exceed the limit of NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
