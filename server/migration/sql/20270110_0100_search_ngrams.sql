-- The substrings of four characters of each word, and the shorter ones at its end. Any substring
-- of up to four characters is a prefix of one of them. The cost keeps the planner from calling
-- this for each row where it can use an index.
CREATE FUNCTION build_ngrams(text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 10000 AS $$
BEGIN
    RETURN array_to_tsvector(ARRAY(
        SELECT substr(word, generate_series(1, length(word)), 4) FROM string_to_table($1, ' ') AS word));
END $$;

-- Matches the n-grams of every text that contains all words of $1, and of a few others. It has only
-- the longest n-grams, because a prefix is looked up by reading all rows that have it.
CREATE FUNCTION build_ngram_query(text[]) RETURNS tsquery
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
    RETURN (
        SELECT string_agg(array_to_tsvector(ARRAY[ngram])::text || CASE length(ngram) WHEN 4 THEN '' ELSE ':*' END, ' & ')::tsquery
        FROM unnest($1) AS word, unnest(tsvector_to_array(build_ngrams(normalize_text(word)))) AS ngram
        GROUP BY length(ngram) ORDER BY length(ngram) DESC LIMIT 1);
END $$;

ALTER TABLE audit_entries ADD search_text text GENERATED ALWAYS AS (normalize_text(label)) STORED;

-- Trigram indexes serve no word of fewer than three letters, and these span all companies.
DROP INDEX comments_search_text_idx, customers_search_text_idx, stops_search_text_idx, tasks_search_text_idx;

CREATE EXTENSION IF NOT EXISTS btree_gin SCHEMA public;

-- Every lookup reads the whole pending list of an index, which by default grows to 4 MB.
DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY[
        'audit_entries', 'comments', 'customers', 'devices', 'drivers', 'lots', 'phenology_records',
        'plots', 'products', 'samples', 'sprays', 'stops', 'tasks', 'vehicles'
    ] LOOP
        EXECUTE format(
            'CREATE INDEX ON %I USING gin (company_id, build_ngrams(search_text)) WITH (gin_pending_list_limit = 256)',
            table_name);
    END LOOP;
END $$;
