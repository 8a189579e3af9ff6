CREATE TABLE products (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text COLLATE natural_order NOT NULL,
    authorisation_number text,
    active_substance text,
    usual_dose double precision,
    dose_unit text NOT NULL,
    copper_percent double precision NOT NULL,
    re_entry_hours integer NOT NULL,
    pre_harvest_days integer NOT NULL,
    archived boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(
        name || ' ' || coalesce(authorisation_number, '') || ' ' || coalesce(active_substance, '')
    )) STORED,
    UNIQUE (company_id, id)
);
CREATE INDEX ON products (company_id, name, id);

-- plots and products hold copies of the values that applied when the spray was recorded.
CREATE TABLE sprays (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    started_at timestamptz,
    sprayed_at timestamptz NOT NULL,
    date date NOT NULL,
    plots jsonb NOT NULL,
    products jsonb NOT NULL,
    plot_ids uuid[] NOT NULL,
    product_ids uuid[] NOT NULL,
    operator_name text NOT NULL,
    target text,
    note text,
    no_entry_until timestamptz NOT NULL,
    harvest_from date NOT NULL,
    copper_kg_per_ha double precision NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(
        jsonb_path_query_array(products, '$[*].name')::text
        || jsonb_path_query_array(plots, '$[*].plotName')::text
        || operator_name || ' ' || coalesce(target, '')
    )) STORED,
    UNIQUE (company_id, id),
    CONSTRAINT sprays__started_at__after_end CHECK (started_at <= sprayed_at)
);
CREATE INDEX ON sprays (company_id, sprayed_at, id) WHERE NOT deleted;
CREATE INDEX ON sprays (company_id, harvest_from) WHERE NOT deleted;
CREATE INDEX ON sprays (company_id, no_entry_until) WHERE NOT deleted;
CREATE INDEX ON sprays USING gin (plot_ids) WHERE NOT deleted;
CREATE INDEX ON sprays USING gin (product_ids) WHERE NOT deleted;

ALTER TABLE tasks
    ADD planned_products jsonb NOT NULL DEFAULT '[]',
    ADD spray_id uuid,
    ADD interrupted_at timestamptz,
    ADD harvest_allowed_from date,
    ADD early_harvest_reason text,
    ADD flagged boolean NOT NULL DEFAULT false,
    ADD FOREIGN KEY (company_id, spray_id) REFERENCES sprays (company_id, id);
CREATE INDEX tasks_unrecorded_sprays ON tasks (company_id, coalesce(done_at, interrupted_at) DESC, id)
    WHERE type = 'spraying' AND NOT deleted
      AND (status = 'in_progress' OR (spray_id IS NULL AND coalesce(done_at, interrupted_at) IS NOT NULL));
CREATE INDEX ON tasks (company_id, due_date, id) WHERE flagged AND NOT deleted;

CREATE TABLE sugar_settings (
    company_id uuid PRIMARY KEY REFERENCES companies,
    sugar_unit text NOT NULL
);

CREATE TABLE ripeness_targets (
    plot_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    target_sugar double precision,
    sugar_unit text NOT NULL,
    FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id)
);

CREATE TABLE samples (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    plot_id uuid NOT NULL,
    date date NOT NULL,
    sugar double precision,
    sugar_unit text NOT NULL,
    ph double precision,
    acidity double precision,
    note text,
    user_id uuid NOT NULL REFERENCES users,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(note)) STORED,
    CONSTRAINT samples__sugar__required CHECK (num_nonnulls(sugar, ph, acidity) > 0),
    CONSTRAINT samples__plot_id__not_found FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id)
);
CREATE INDEX ON samples (company_id, date, id) WHERE NOT deleted;
CREATE INDEX ON samples (plot_id, date, id) WHERE NOT deleted;

CREATE TABLE lots (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    plot_id uuid NOT NULL,
    code text NOT NULL,
    date date NOT NULL,
    weight_kg double precision NOT NULL,
    sugar double precision,
    sugar_unit text NOT NULL,
    note text,
    harvest_allowed_from date,
    early_harvest_reason text,
    flagged boolean NOT NULL,
    published_facts jsonb,
    user_id uuid NOT NULL REFERENCES users,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(code || ' ' || coalesce(note, ''))) STORED,
    UNIQUE (company_id, id),
    -- Covers deleted lots too, because a code may already be printed.
    CONSTRAINT lots__code__duplicate_code UNIQUE (company_id, code),
    CONSTRAINT lots__plot_id__not_found FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id)
);
CREATE INDEX ON lots (company_id, date, id) WHERE NOT deleted;
CREATE INDEX ON lots (plot_id, date, id) WHERE NOT deleted;
CREATE INDEX ON lots (company_id, date, id) WHERE flagged AND NOT deleted;

CREATE TABLE lot_allocations (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    lot_id uuid NOT NULL,
    stop_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    weight_kg double precision NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, lot_id) REFERENCES lots (company_id, id),
    FOREIGN KEY (company_id, stop_id) REFERENCES stops (company_id, id),
    FOREIGN KEY (company_id, trip_id) REFERENCES trips (company_id, id)
);
CREATE UNIQUE INDEX lot_allocations__lot_id__already_allocated ON lot_allocations (lot_id, stop_id) WHERE NOT deleted;
CREATE INDEX ON lot_allocations (stop_id) WHERE NOT deleted;
CREATE INDEX ON lot_allocations (trip_id) WHERE NOT deleted;
CREATE INDEX ON lot_allocations (company_id, created_at, id) WHERE NOT deleted;
