CREATE TABLE idempotency_records (
    user_id uuid NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    record_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- Has no foreign keys: each would take a row lock on the company and the user for every write.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid,
    entity text NOT NULL,
    entity_id uuid NOT NULL,
    label text NOT NULL,
    action text NOT NULL,
    diff jsonb NOT NULL,
    at timestamptz NOT NULL,
    occurred_at timestamptz NOT NULL,
    made_offline boolean NOT NULL
);
CREATE INDEX ON audit_entries (company_id, at, id);
CREATE INDEX ON audit_entries (company_id, entity, at, id);
CREATE INDEX ON audit_entries (company_id, user_id, at, id);
CREATE INDEX ON audit_entries (company_id, entity_id, at, id);

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_entries is append-only: % is refused', TG_OP;
END $$;
CREATE TRIGGER refuse_audit_change BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();

CREATE TABLE queued_mails (
    id uuid PRIMARY KEY,
    recipient text NOT NULL,
    subject text NOT NULL,
    text_body text NOT NULL,
    html_body text NOT NULL,
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON queued_mails (next_attempt_at);
