CREATE TABLE customers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text COLLATE natural_order NOT NULL,
    tax_id text,
    email text,
    phone text,
    address text,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    -- Holds the phone number as typed and as bare digits, so that either spelling matches.
    search_text text GENERATED ALWAYS AS (normalize_text(
        name || ' ' || coalesce(tax_id, '') || ' ' || coalesce(email, '') || ' ' || coalesce(address, '')
        || ' ' || coalesce(phone || ' ' || regexp_replace(phone, '\D', '', 'g'), '')
    )) STORED,
    UNIQUE (company_id, id)
);
CREATE INDEX ON customers (company_id, name, id) WHERE NOT deleted;
CREATE INDEX ON customers USING gin (search_text gin_trgm_ops) WHERE NOT deleted;
