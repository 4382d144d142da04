-- Up Migration

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  uploaded_by uuid REFERENCES users,
  -- A directory below the media directory, with one file per size.
  storage_path text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  trip_id uuid REFERENCES trips ON DELETE SET NULL,
  lat double precision,
  lng double precision,
  taken_at timestamptz(3),
  in_gallery boolean NOT NULL GENERATED ALWAYS AS (gallery_order IS NOT NULL) STORED,
  gallery_order integer,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Orders and filters the list.
  dated_at timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(taken_at, created_at)) STORED,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON photos (business_id, dated_at, id);
CREATE INDEX ON photos (trip_id, dated_at, id);
CREATE INDEX ON photos (business_id, gallery_order) WHERE in_gallery;

ALTER TABLE trips
  ADD COLUMN cover_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  -- The photos on the trip's page, in order. Reads skip the ids of deleted photos.
  ADD COLUMN photo_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX ON trips (cover_photo_id);

CREATE TABLE site_pages (
  business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  hero_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  headline text NOT NULL DEFAULT '',
  about text NOT NULL DEFAULT '',
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON site_pages (hero_photo_id);
