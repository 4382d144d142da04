-- Up Migration

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  date date NOT NULL,
  lat double precision,
  lng double precision,
  conditions text,
  species text[] NOT NULL DEFAULT '{}',
  -- Sanitized before it is stored.
  body_html text NOT NULL DEFAULT '',
  -- The text of body_html, for excerpts and search.
  body_text text NOT NULL DEFAULT '',
  -- In display order. No foreign key: a draft may name photos that are still being uploaded.
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published')),
  targets text[] NOT NULL DEFAULT '{}' CHECK (targets <@ '{feed,website,social}'),
  -- The sums of report_daily_counts.
  views integer NOT NULL DEFAULT 0,
  shares integer NOT NULL DEFAULT 0,
  search_text text NOT NULL DEFAULT '',
  -- The first publication. Publishing again does not move a report up the feed.
  published_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (status = 'draft' OR published_at IS NOT NULL)
);
CREATE INDEX ON reports (business_id, updated_at, id);
CREATE INDEX ON reports (business_id, published_at, id) WHERE status = 'published';
CREATE INDEX reports_feed ON reports (published_at, id)
  WHERE status = 'published' AND 'feed' = ANY (targets);

CREATE TABLE report_daily_counts (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- In the business's time zone.
  date date NOT NULL,
  views integer NOT NULL DEFAULT 0,
  shares integer NOT NULL DEFAULT 0,
  PRIMARY KEY (report_id, date)
);
CREATE INDEX ON report_daily_counts (business_id, date);

-- Does for reports.photo_ids what ON DELETE does for a foreign key.
CREATE FUNCTION remove_photo_from_reports() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reports SET photo_ids = array_remove(photo_ids, OLD.id)
  WHERE business_id = OLD.business_id AND OLD.id = ANY (photo_ids)
    -- While a business is being deleted, its reports can no longer be updated.
    AND EXISTS (SELECT FROM businesses WHERE id = OLD.business_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER remove_photo_from_reports AFTER DELETE ON photos
  FOR EACH ROW EXECUTE FUNCTION remove_photo_from_reports();
