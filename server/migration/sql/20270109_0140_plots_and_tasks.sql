CREATE TABLE plots (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text COLLATE natural_order NOT NULL,
    variety text NOT NULL,
    area_ha double precision NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    season_start date NOT NULL,
    archived boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(name || ' ' || variety)) STORED,
    UNIQUE (company_id, id)
);
CREATE INDEX ON plots (company_id, name, id);

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    plot_id uuid,
    device_id uuid,
    type text NOT NULL,
    title text NOT NULL,
    note text,
    due_date date NOT NULL,
    assignee_id uuid,
    status text NOT NULL,
    done_at timestamptz,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(title)) STORED,
    UNIQUE (company_id, id),
    CONSTRAINT tasks__plot_id__not_found FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id),
    CONSTRAINT tasks__assignee_id__not_found FOREIGN KEY (company_id, assignee_id) REFERENCES memberships (company_id, id)
);
CREATE INDEX ON tasks (company_id, due_date, id) WHERE NOT deleted;
CREATE INDEX ON tasks (company_id, due_date, id) INCLUDE (device_id) WHERE NOT deleted AND status IN ('planned', 'in_progress');
CREATE INDEX ON tasks (plot_id, due_date, id) WHERE NOT deleted;
CREATE INDEX ON tasks (assignee_id, due_date, id) WHERE NOT deleted;
