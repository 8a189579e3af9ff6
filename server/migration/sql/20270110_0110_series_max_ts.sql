-- The greatest ts among the series' readings. It is in no index, so its updates are heap-only.
ALTER TABLE series ADD max_ts timestamptz NOT NULL DEFAULT 'epoch';
UPDATE series SET max_ts = coalesce((SELECT max(ts) FROM readings WHERE series_id = series.id), 'epoch');

CREATE INDEX ON series (company_id, id);
