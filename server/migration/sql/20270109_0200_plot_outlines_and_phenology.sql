ALTER TABLE plots ADD geometry jsonb, ADD outline_area_ha double precision;

ALTER TABLE tasks ADD series_id uuid;
CREATE INDEX ON tasks (series_id) WHERE series_id IS NOT NULL;

CREATE TABLE phenology_records (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    plot_id uuid NOT NULL,
    bbch smallint NOT NULL,
    date date NOT NULL,
    percent smallint NOT NULL,
    note text,
    user_id uuid NOT NULL REFERENCES users,
    recorded_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(note)) STORED,
    UNIQUE (company_id, id),
    CONSTRAINT phenology_records__plot_id__not_found FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id)
);
CREATE INDEX ON phenology_records (company_id, date, id) WHERE NOT deleted;
CREATE INDEX ON phenology_records (plot_id, date, recorded_at, id) WHERE NOT deleted;
