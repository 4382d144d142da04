-- Up Migration

-- A copy of the booking's trip_id, so that revenue by trip needs no join. Triggers keep it current;
-- both kinds of write hold the booking's row lock.
ALTER TABLE payments ADD COLUMN trip_id uuid;
UPDATE payments SET trip_id = booking.trip_id FROM bookings booking WHERE booking.id = booking_id;
ALTER TABLE payments ALTER COLUMN trip_id SET NOT NULL;

DROP INDEX payments_business_id_paid_at_amount_booking_id_idx;
CREATE INDEX payments_revenue ON payments (business_id, paid_at) INCLUDE (amount, trip_id)
  WHERE status = 'paid';

CREATE FUNCTION copy_trip_id_from_booking() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.trip_id := (SELECT trip_id FROM bookings WHERE id = NEW.booking_id);
  RETURN NEW;
END
$$;
CREATE TRIGGER copy_trip_id BEFORE INSERT ON payments
  FOR EACH ROW EXECUTE FUNCTION copy_trip_id_from_booking();

CREATE FUNCTION copy_trip_id_to_payments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE payments SET trip_id = NEW.trip_id WHERE booking_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER copy_trip_id AFTER UPDATE ON bookings
  FOR EACH ROW WHEN (NEW.trip_id <> OLD.trip_id) EXECUTE FUNCTION copy_trip_id_to_payments();
