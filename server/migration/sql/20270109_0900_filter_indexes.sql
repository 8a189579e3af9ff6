-- Each index serves a filter that keeps few rows, which the list's own index would have to skip.
CREATE INDEX ON audit_entries (company_id, at, id) WHERE action = 'delete';
CREATE INDEX ON customers (company_id, name, id) WHERE deleted;
CREATE INDEX ON tasks (company_id, status, due_date, id) WHERE NOT deleted;
CREATE INDEX ON tasks USING gin (search_text gin_trgm_ops);
CREATE INDEX ON trips (company_id, sort_time, id) WHERE status IN ('planned', 'in_progress');

-- The order of the directory.
CREATE INDEX ON memberships (company_id, created_at, id) WHERE NOT deleted;
