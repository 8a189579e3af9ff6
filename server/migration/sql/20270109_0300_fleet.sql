-- Plates are compared without case, spaces or hyphens. Accents count: German "TÜ" and "TU" differ.
CREATE FUNCTION normalize_plate(text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN regexp_replace(upper($1 COLLATE "und-x-icu"), '[\s\u00A0\u202F\u2010-\u2015\u2212-]', '', 'g') COLLATE "default";

CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    plate text COLLATE natural_order NOT NULL,
    kind text NOT NULL,
    capacity_kg double precision NOT NULL,
    inspection_expiry_date date,
    active boolean NOT NULL,
    archived boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(plate || ' ' || normalize_plate(plate) || ' ' || kind)) STORED,
    UNIQUE (company_id, id),
    CONSTRAINT vehicles__plate__invalid CHECK (normalize_plate(plate) <> '')
);
CREATE UNIQUE INDEX vehicles__plate__duplicate_plate ON vehicles (company_id, normalize_plate(plate)) WHERE NOT archived;
CREATE INDEX ON vehicles (company_id, plate, id);

CREATE TABLE drivers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    membership_id uuid NOT NULL,
    name text COLLATE natural_order NOT NULL,
    phone text,
    licence_no text NOT NULL,
    licence_expiry_date date,
    active boolean NOT NULL,
    archived boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(name || ' ' || licence_no)) STORED,
    UNIQUE (company_id, id),
    UNIQUE (company_id, membership_id, id),
    CONSTRAINT drivers__membership_id__not_found FOREIGN KEY (company_id, membership_id) REFERENCES memberships (company_id, id)
);
CREATE UNIQUE INDEX drivers__membership_id__already_driver ON drivers (membership_id) WHERE NOT archived;
CREATE INDEX ON drivers (company_id, name, id);
