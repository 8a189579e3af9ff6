-- The member has marked every comment that arrived before read_at as read.
CREATE TABLE read_all_markers (
    membership_id uuid PRIMARY KEY REFERENCES memberships,
    read_at timestamptz NOT NULL
);
