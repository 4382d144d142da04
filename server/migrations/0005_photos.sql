-- Up Migration

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  uploaded_by uuid REFERENCES users,
  storage_path text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  trip_id uuid REFERENCES trips ON DELETE SET NULL,
  lat double precision,
  lng double precision,
  taken_at timestamptz(3),
  in_gallery boolean NOT NULL DEFAULT false,
  gallery_order integer,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

ALTER TABLE trips ADD COLUMN cover_photo_id uuid REFERENCES photos ON DELETE SET NULL;

CREATE TABLE site_pages (
  business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
  hero_photo_id uuid REFERENCES photos ON DELETE SET NULL,
  headline text NOT NULL DEFAULT '',
  about text NOT NULL DEFAULT '',
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
