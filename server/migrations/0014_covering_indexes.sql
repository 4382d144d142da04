-- Up Migration

ALTER TABLE bookings ADD COLUMN contact_search_name text
  GENERATED ALWAYS AS (normalize_search_text(contact_name)) STORED;

-- These cover the filters of the booking list and of Home, so that a filter with few matches reads
-- no table rows.
DROP INDEX bookings_business_id_start_at_id_idx, bookings_business_id_status_start_at_id_idx;
CREATE INDEX bookings_by_start ON bookings (business_id, start_at, id)
  INCLUDE (guest_id, trip_id, assigned_user_id, mate_user_id, contact_search_name);
CREATE INDEX bookings_by_status ON bookings (business_id, status, start_at, id)
  INCLUDE (end_at, assigned_user_id, mate_user_id);

-- Dropping phone_digits also drops the index that guests_by_name replaces.
ALTER TABLE guests
  DROP COLUMN phone_digits,
  -- One line each for the name, the email and the digits of the phone number.
  ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(name || E'\n' || coalesce(email, ''))
      || E'\n' || regexp_replace(coalesce(phone, ''), '\D', '', 'g')
  ) STORED;
CREATE INDEX guests_by_name ON guests (business_id, search_name, id) INCLUDE (search_text);

-- These cover a person's occupied time and open hours.
DROP INDEX bookings_assigned_user_id_start_at_idx, bookings_mate_user_id_start_at_idx,
  blocks_user_id_end_at_idx, availability_rules_business_id_user_id_idx;
CREATE INDEX bookings_by_guide ON bookings (assigned_user_id, start_at)
  INCLUDE (end_at, id, business_id, guest_id, status);
CREATE INDEX bookings_by_mate ON bookings (mate_user_id, start_at)
  INCLUDE (end_at, id, business_id, guest_id, status) WHERE mate_user_id IS NOT NULL;
CREATE INDEX blocks_by_user ON blocks (user_id, end_at, start_at) WHERE user_id IS NOT NULL;
CREATE INDEX blocks_for_everyone ON blocks (business_id, end_at, start_at) WHERE user_id IS NULL;
CREATE INDEX availability_rules_by_user ON availability_rules (business_id, user_id)
  INCLUDE (weekday, start_time, end_time);

-- The few rows that Home flags.
CREATE INDEX bookings_unpaid_deposits ON bookings (business_id, start_at)
  WHERE status IN ('pending', 'confirmed') AND amount_paid < deposit_due;
CREATE INDEX payments_late ON payments (business_id, paid_at) WHERE status = 'paid' AND is_late;
