-- One row for each task, trip or device that has a comment. Its row lock orders the comments.
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    target_module text NOT NULL,
    last_seq integer NOT NULL,
    last_comment_at timestamptz NOT NULL,
    UNIQUE (company_id, target_type, target_id)
);
CREATE INDEX ON threads (company_id, last_comment_at, id);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    thread_id uuid NOT NULL REFERENCES threads,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    seq integer NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    membership_id uuid NOT NULL,
    text text NOT NULL,
    mention_ids uuid[] NOT NULL,
    photo_count integer NOT NULL,
    at timestamptz NOT NULL,
    edited_at timestamptz,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    search_text text GENERATED ALWAYS AS (normalize_text(text)) STORED,
    UNIQUE (thread_id, seq),
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships (company_id, id),
    CONSTRAINT comments__text__required CHECK (text <> '' OR photo_count > 0)
);
CREATE INDEX ON comments (company_id, target_type, target_id, seq, id);
CREATE INDEX ON comments USING gin (search_text gin_trgm_ops) WHERE NOT deleted;

CREATE TABLE read_markers (
    membership_id uuid NOT NULL REFERENCES memberships,
    thread_id uuid NOT NULL REFERENCES threads,
    read_seq integer NOT NULL,
    PRIMARY KEY (membership_id, thread_id)
);

CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    trip_id uuid,
    kind text NOT NULL,
    membership_id uuid NOT NULL,
    requires_report boolean NOT NULL,
    storage_key text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    byte_count integer NOT NULL,
    at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships (company_id, id),
    FOREIGN KEY (company_id, trip_id) REFERENCES trips (company_id, id),
    CONSTRAINT attachments__kind__invalid CHECK (kind = 'photo' OR target_type = 'stop')
);
CREATE INDEX ON attachments (target_id, at, id);
CREATE INDEX ON attachments (trip_id, at, id) WHERE trip_id IS NOT NULL;

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    membership_id uuid NOT NULL,
    kind text NOT NULL,
    content jsonb NOT NULL,
    target_type text,
    target_id uuid,
    target_module text,
    group_key text,
    group_rank double precision NOT NULL,
    group_target_ids uuid[] NOT NULL,
    in_inbox boolean NOT NULL,
    mail_pending boolean NOT NULL,
    read_at timestamptz,
    at timestamptz NOT NULL,
    FOREIGN KEY (company_id, membership_id) REFERENCES memberships (company_id, id)
);
CREATE INDEX ON notifications (membership_id, at, id);
CREATE INDEX ON notifications (membership_id) WHERE mail_pending;
CREATE UNIQUE INDEX ON notifications (membership_id, kind, group_key) WHERE read_at IS NULL;

CREATE TABLE notification_settings (
    membership_id uuid PRIMARY KEY REFERENCES memberships,
    -- The member's own choices by kind. A kind that is absent has the default of the role.
    preferences jsonb NOT NULL DEFAULT '{}',
    next_mail_at timestamptz
);
