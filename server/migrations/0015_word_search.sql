-- Up Migration

-- Returns the normalized words of `value`, each prefixed with `scope`. With a business id as the
-- scope, a prefix search reads only that business's part of an index. It keeps its
-- search_path, because pg_restore calls it with an empty one.
CREATE FUNCTION to_search_words(value text, scope text DEFAULT '') RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
  RETURN array_to_tsvector(ARRAY(
    SELECT scope || left(word, 50)
    FROM regexp_split_to_table(normalize_search_text(value), '[[:space:][:punct:]]+') AS word
    WHERE word <> ''
  ));
END
$$;

-- Matches a text in which each word of `value` starts a word. NULL if `value` has no word.
CREATE FUNCTION to_search_query(value text, scope text DEFAULT '') RETURNS tsquery
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
    FROM unnest(to_search_words(value, scope))
  );
END
$$;

DROP INDEX messages_business_id_to_tsvector_idx;
ALTER TABLE messages ADD COLUMN search_words tsvector NOT NULL
  GENERATED ALWAYS AS (to_search_words(body, business_id::text)) STORED;
-- Every search would scan the list of pending entries that fastupdate keeps.
CREATE INDEX ON messages USING gin (search_words) WITH (fastupdate = off);

ALTER TABLE businesses ADD COLUMN search_words tsvector NOT NULL
  GENERATED ALWAYS AS (to_search_words(name || ' ' || home_waters)) STORED;
CREATE INDEX ON businesses USING gin (search_words) WITH (fastupdate = off);

-- A generated column cannot call array_to_string, which is immutable only for some element types.
CREATE FUNCTION join_words(words text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_string(words, ' ');

ALTER TABLE trips ADD COLUMN search_words tsvector NOT NULL
  GENERATED ALWAYS AS (to_search_words(join_words(title || species))) STORED;
CREATE INDEX ON trips USING gin (search_words) WITH (fastupdate = off);

-- The words of each report on the feed together with those of its business, so that one index
-- answers a search such as "tarpon boca grande". The triggers below keep it current.
CREATE TABLE feed_entries (
  report_id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
  published_at timestamptz(3) NOT NULL,
  search_words tsvector NOT NULL
);
CREATE INDEX ON feed_entries (published_at, report_id);
CREATE INDEX ON feed_entries USING gin (search_words) WITH (fastupdate = off);

CREATE FUNCTION refresh_feed_entry(changed_report_id uuid) RETURNS void LANGUAGE sql
BEGIN ATOMIC
  DELETE FROM feed_entries WHERE report_id = changed_report_id;
  INSERT INTO feed_entries (report_id, published_at, search_words)
  SELECT report.id, report.published_at, to_search_words(report.search_text) || business.search_words
  FROM reports report JOIN businesses business ON business.id = report.business_id
  WHERE report.id = changed_report_id AND report.status = 'published'
    AND 'feed' = ANY (report.targets)
  ON CONFLICT (report_id) DO UPDATE SET search_words = excluded.search_words;
END;

CREATE FUNCTION refresh_feed_entry_of_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_feed_entry(NEW.id);
  RETURN NULL;
END
$$;
CREATE TRIGGER refresh_feed_entry AFTER INSERT OR UPDATE OF status, targets, search_text ON reports
  FOR EACH ROW EXECUTE FUNCTION refresh_feed_entry_of_report();

CREATE FUNCTION refresh_feed_entries_of_business() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_feed_entry(id) FROM reports WHERE business_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER refresh_feed_entries AFTER UPDATE ON businesses
  FOR EACH ROW WHEN (NEW.search_words <> OLD.search_words)
  EXECUTE FUNCTION refresh_feed_entries_of_business();

SELECT refresh_feed_entry(id) FROM reports;
