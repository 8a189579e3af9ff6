-- The moderate and high risks of each plot, replaced together with its outlook.
CREATE TABLE plot_risks (
    plot_id uuid NOT NULL,
    company_id uuid NOT NULL,
    risk jsonb NOT NULL,
    kind text GENERATED ALWAYS AS (risk ->> 'kind') STORED,
    level text GENERATED ALWAYS AS (risk ->> 'level') STORED,
    PRIMARY KEY (plot_id, kind),
    FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id)
);
CREATE INDEX ON plot_risks (company_id, kind, level, plot_id);

-- The frost nights that have been raised, so that a refresh does not raise them again.
CREATE TABLE frost_warnings (
    plot_id uuid NOT NULL REFERENCES plots,
    date date NOT NULL,
    is_high boolean NOT NULL,
    PRIMARY KEY (plot_id, date)
);
