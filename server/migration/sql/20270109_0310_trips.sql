-- The free space in each page lets the frequent updates of the track columns skip the indexes.
CREATE TABLE trips (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    customer_id uuid,
    vehicle_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    driver_membership_id uuid NOT NULL,
    former_driver_ids uuid[] NOT NULL,
    planned_date date NOT NULL,
    planned_start_time text,
    planned_end_time text,
    sort_time timestamp NOT NULL,
    label text NOT NULL,
    note text,
    status text NOT NULL,
    started_at timestamptz,
    ended_at timestamptz,
    abort_reason text,
    location_available boolean,
    last_position jsonb,
    distance_m double precision NOT NULL,
    position_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    CHECK ((started_at IS NOT NULL) = (status IN ('in_progress', 'completed'))),
    CHECK ((ended_at IS NOT NULL) = (status = 'completed')),
    CONSTRAINT trips__customer_id__not_found FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id),
    CONSTRAINT trips__vehicle_id__not_found FOREIGN KEY (company_id, vehicle_id) REFERENCES vehicles (company_id, id),
    CONSTRAINT trips__driver_id__not_found FOREIGN KEY (company_id, driver_membership_id, driver_id)
        REFERENCES drivers (company_id, membership_id, id) ON UPDATE CASCADE
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX trips__vehicle_id__vehicle_on_trip ON trips (company_id, vehicle_id) WHERE status = 'in_progress';
CREATE UNIQUE INDEX trips__driver_id__driver_on_trip ON trips (company_id, driver_id) WHERE status = 'in_progress';
CREATE INDEX ON trips (company_id, sort_time, id);
CREATE INDEX ON trips (company_id, status, sort_time, id);
CREATE INDEX ON trips (customer_id, sort_time, id);
CREATE INDEX ON trips (vehicle_id, sort_time, id);
CREATE INDEX ON trips (vehicle_id, ended_at) WHERE started_at IS NOT NULL;
CREATE INDEX ON trips (driver_id, sort_time, id);
CREATE INDEX ON trips (driver_membership_id, sort_time, id);

CREATE TABLE stops (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    seq integer NOT NULL,
    kind text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    customer_id uuid,
    plot_id uuid,
    window_start_time text,
    window_end_time text,
    note text,
    load_kg double precision,
    retry_of_stop_id uuid,
    status text NOT NULL,
    fail_reason text,
    failure_dismissed boolean NOT NULL,
    recipient_name text,
    arrived_at timestamptz,
    completed_at timestamptz,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(address)) STORED,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, trip_id) REFERENCES trips (company_id, id),
    CONSTRAINT stops__fail_reason__required CHECK ((fail_reason IS NOT NULL) = (status = 'failed')),
    CONSTRAINT stops__customer_id__not_found FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id),
    CONSTRAINT stops__plot_id__not_found FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id),
    CONSTRAINT stops__retry_of_stop_id__not_found FOREIGN KEY (company_id, retry_of_stop_id) REFERENCES stops (company_id, id)
);
CREATE INDEX ON stops (trip_id);
CREATE INDEX ON stops (company_id, created_at) WHERE NOT deleted;
CREATE INDEX ON stops (company_id, completed_at) WHERE status = 'failed';
CREATE INDEX ON stops (customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON stops (plot_id) WHERE plot_id IS NOT NULL;
CREATE INDEX ON stops (retry_of_stop_id) WHERE retry_of_stop_id IS NOT NULL;
CREATE INDEX ON stops USING gin (search_text gin_trgm_ops) WHERE NOT deleted;

CREATE TABLE stop_reports (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    trip_label text NOT NULL,
    driver_id uuid NOT NULL,
    driver_name text NOT NULL,
    membership_id uuid NOT NULL,
    refusal_code text,
    note text,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    results jsonb NOT NULL,
    status text NOT NULL,
    resolved_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, trip_id) REFERENCES trips (company_id, id),
    FOREIGN KEY (company_id, driver_id) REFERENCES drivers (company_id, id),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships (company_id, id)
);
CREATE INDEX ON stop_reports (company_id, created_at, id);
CREATE INDEX ON stop_reports (trip_id);

CREATE TABLE positions (
    trip_id uuid NOT NULL REFERENCES trips,
    ts timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    speed double precision,
    is_outlier boolean NOT NULL,
    PRIMARY KEY (trip_id, ts)
);
