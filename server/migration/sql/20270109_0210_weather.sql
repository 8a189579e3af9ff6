CREATE TABLE weather_caches (
    plot_id uuid PRIMARY KEY REFERENCES plots,
    time_zone text,
    utc_offset_seconds integer,
    fetched_at timestamptz,
    expires_at timestamptz,
    failed_at timestamptz,
    archive_start date,
    archive_end date,
    -- When the scheduled job next visits the plot.
    due_at timestamptz NOT NULL,
    -- Held during a fetch, so that all instances together make one. Uses the database's clock.
    leased_until timestamptz
);
CREATE INDEX ON weather_caches (due_at);

-- The delay lets the records that accompany a new plot arrive before its first scheduled fetch.
CREATE FUNCTION insert_weather_cache() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO weather_caches (plot_id, due_at) VALUES (NEW.id, NEW.created_at + interval '5 seconds');
    RETURN NULL;
END $$;
CREATE TRIGGER insert_weather_cache AFTER INSERT ON plots
    FOR EACH ROW EXECUTE FUNCTION insert_weather_cache();
INSERT INTO weather_caches (plot_id, due_at) SELECT id, created_at FROM plots;

CREATE TABLE weather_days (
    plot_id uuid NOT NULL REFERENCES plots,
    date date NOT NULL,
    weather_code smallint,
    powdery_mildew_hours smallint,
    t_max double precision NOT NULL,
    t_min double precision NOT NULL,
    precip_mm double precision,
    humidity double precision,
    et0_mm double precision,
    fetched_at timestamptz NOT NULL,
    source text NOT NULL,
    PRIMARY KEY (plot_id, date)
);

CREATE TABLE hourly_forecasts (
    plot_id uuid PRIMARY KEY REFERENCES plots,
    hours jsonb NOT NULL
);

-- Derived from a plot's weather and records, so that lists and the dashboard compute nothing.
CREATE TABLE plot_outlooks (
    plot_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    season_end date NOT NULL,
    gdd double precision,
    gdd_difference double precision,
    days_ahead integer,
    rain_mm double precision,
    missing_day_count integer NOT NULL,
    winkler_index double precision,
    huglin_index double precision,
    gdd_curve double precision[] NOT NULL,
    previous_gdd_curve double precision[] NOT NULL,
    FOREIGN KEY (company_id, plot_id) REFERENCES plots (company_id, id)
);
CREATE INDEX ON plot_outlooks (company_id);
