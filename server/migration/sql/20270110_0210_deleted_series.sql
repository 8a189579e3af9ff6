-- Deleted series whose readings a job has yet to erase.
CREATE TABLE deleted_series (
    id bigint PRIMARY KEY
);
