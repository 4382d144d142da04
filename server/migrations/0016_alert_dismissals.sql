-- Up Migration

-- Each member dismisses an alert for themselves.
ALTER TABLE conflict_alerts ADD COLUMN dismissed_by uuid[] NOT NULL DEFAULT '{}';

UPDATE conflict_alerts alert
SET dismissed_by = ARRAY(SELECT user_id FROM memberships WHERE business_id = alert.business_id)
WHERE dismissed;

ALTER TABLE conflict_alerts DROP COLUMN dismissed;
