-- The positions that a pending stop report carries. Resolving the report deletes its row.
CREATE TABLE stop_report_tracks (
    stop_report_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    positions jsonb NOT NULL,
    FOREIGN KEY (company_id, stop_report_id) REFERENCES stop_reports (company_id, id)
);
