CREATE EXTENSION IF NOT EXISTS pg_trgm SCHEMA public;
CREATE EXTENSION IF NOT EXISTS unaccent SCHEMA public;

-- Sorts names linguistically and numbers by value: "Block 2" precedes "block 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

-- unaccent() is only STABLE; this wrapper fixes the dictionary so that the result can be indexed.
CREATE FUNCTION normalize_text(text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN lower(public.unaccent('public.unaccent'::regdictionary, $1) COLLATE "und-x-icu") COLLATE "default";

-- Escapes after normalizing, because unaccent() maps full-width characters onto wildcards.
CREATE FUNCTION build_search_pattern(text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN '%' || regexp_replace(normalize_text($1), '([\\%_])', '\\\1', 'g') || '%';
